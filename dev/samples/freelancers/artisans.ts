import {
  drawBalloons,
  drawCake,
  drawDish,
  drawDress,
  drawFlowerArch,
  drawMandala,
  drawPortrait,
  drawProductShot,
  drawShelf,
  PALETTES,
} from "../pictures/index.ts"
import type { SampleFreelancer } from "./sampleFreelancer.ts"

const { charcoal, clay, forest, lilac, mustard, olive, rose, sand, sea, teal } = PALETTES

export const ARTISANS: SampleFreelancer[] = [
  {
    identifier: "samar.elbanna@sekka.example",
    name: "سمر البنا",
    city: "gharbia",
    headline: "خياطة فساتين",
    bio: "أتيليه صغير في المحلة. بفصّل من صورة، ببروفتين قبل التسليم.",
    skills: ["tailor", "dressmaking", "clothing-alterations", "embroidery"],
    rate: [1200, "job"],
    services: [
      ["تفصيل فستان سواريه", 2800, 14],
      ["تظبيط مقاس", 150, 2],
    ],
    work: [
      ["تفصيل فستان خطوبة", drawDress(rose, "gown")],
      ["تفصيل فستان سواريه", drawDress(charcoal, "mermaid")],
      ["فستان صيفي", drawDress(sea, "midi")],
    ],
    reviews: { count: 6, average: 4.8 },
  },
  {
    identifier: "rawya.saleh@sekka.example",
    name: "راوية صالح",
    city: "faiyum",
    headline: "فخار وهدايا هاند ميد",
    bio: "من قرية تونس في الفيوم. كل قطعة معمولة ومرسومة بالإيد، وينفع تتكتب عليها أسامي.",
    skills: ["handicraft-maker", "handmade-gifts", "leatherwork"],
    rate: [400, "job"],
    services: [["هدايا هاند ميد، 10 قطع", 1500, 10]],
    work: [
      ["طقم فازات", drawShelf(sand, "vase")],
      ["فازة مرسومة بالإيد", drawProductShot(teal, "vase")],
      ["شنطة جلد طبيعي", drawProductShot(clay, "bag")],
    ],
  },
  {
    identifier: "sara.naguib@sekka.example",
    name: "Sara Naguib",
    city: "alexandria",
    headline: "Pastry chef",
    bio: "Birthday and wedding cakes baked to order with real butter, and dessert trays for cafés.",
    skills: ["pastry-chef", "cakes", "desserts"],
    rate: [850, "job"],
    services: [
      ["Birthday cake for 15", 850, 2],
      ["Wedding cake, three tiers", 4200, 7],
      ["Desserts tray", 500, 1],
    ],
    work: [
      ["Wedding cake", drawCake(rose, 3)],
      ["Chocolate birthday cake", drawCake(mustard, 1)],
      ["Pistachio kunafa", drawDish(sea, "kunafa")],
      ["Engagement cake", drawCake(lilac, 2)],
    ],
    reviews: { count: 9, average: 4.9 },
  },
  {
    identifier: "shaimaa.nour@sekka.example",
    name: "شيماء نور",
    city: "cairo",
    headline: "ميكب أرتست ورسامة حنة",
    bio: "ميكب هادي يفضل طول الليلة، وحنة طبيعي. باجي لحد البيت.",
    skills: ["makeup-artist", "bridal-makeup", "henna"],
    rate: [1500, "job"],
    services: [
      ["ميكب عروسة", 3500],
      ["رسم حنة", 600],
    ],
    work: [
      ["ميكب خطوبة", drawPortrait(lilac)],
      ["رسم حنة سوداني", drawMandala(clay, 8)],
      ["رسم حنة هندي", drawMandala(forest, 10)],
    ],
    reviews: { count: 5, average: 4.6 },
  },
  {
    identifier: "malak.rostom@sekka.example",
    name: "Malak Rostom",
    city: "giza",
    headline: "Wedding and party planner",
    bio: "Small weddings and birthdays, planned to a budget we agree on the first day.",
    skills: ["event-planner", "wedding-planning", "party-planning", "event-decoration"],
    rate: [5000, "job"],
    services: [
      ["Wedding planning", 15000, 45],
      ["Birthday party planning", 3000, 7],
    ],
    work: [
      ["Engagement decoration", drawFlowerArch(rose, "bench")],
      ["Birthday party", drawBalloons(sea)],
      ["Dessert table", drawCake(olive, 2)],
    ],
    reviews: { count: 3, average: 5 },
  },
]

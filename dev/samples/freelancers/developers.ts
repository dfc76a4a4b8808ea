import {
  drawAppScreens,
  drawDashboard,
  drawLandingPage,
  drawOnlineStore,
  drawSpreadsheet,
  PALETTES,
} from "../pictures/index.ts"
import type { SampleFreelancer } from "./sampleFreelancer.ts"

const { charcoal, forest, night, olive, rose, sand, sea, teal, tomato } = PALETTES

export const DEVELOPERS: SampleFreelancer[] = [
  {
    identifier: "mahmoud.saad@sekka.example",
    name: "محمود سعد",
    city: "dakahlia",
    headline: "مطور مواقع ووردبريس",
    bio: "بعمل مواقع سريعة على الموبايل بالعربي والإنجليزي، وبعلّمك تعدّل فيها بنفسك.",
    skills: ["wordpress-developer", "website", "landing-page", "wordpress"],
    rate: [5000, "job"],
    services: [
      ["موقع إلكتروني، 5 صفحات", 5000, 10],
      ["صفحة هبوط", 1800, 3],
    ],
    work: [
      ["موقع إلكتروني لمكتب محاماة", drawLandingPage(charcoal, "scales", "حقك في أمان")],
      ["صفحة هبوط لجيم", drawLandingPage(tomato, "dumbbell", "ابدأ النهارده")],
      ["متجر إلكتروني لفخار", drawOnlineStore(sand, ["vase", "lantern", "bag"], "حرفة")],
    ],
    reviews: { count: 7, average: 4.7 },
  },
  {
    identifier: "youssef.kamel@sekka.example",
    name: "Youssef Kamel",
    city: "cairo",
    headline: "Flutter developer",
    bio: "Android and iPhone apps from one code base. You get a build to try every week, and the source is yours.",
    skills: ["flutter-developer", "mobile-app", "app-publishing", "flutter", "firebase"],
    rate: [500, "hour"],
    services: [
      ["Mobile app, first version", 35000, 45],
      ["App publishing", 2000, 7],
    ],
    work: [
      ["Mobile app for grocery delivery", drawAppScreens(olive, "citrus", "Taza")],
      ["Mobile app for ordering coffee", drawAppScreens(forest, "cup", "BONN")],
      ["Mobile app for a gym", drawAppScreens(tomato, "dumbbell", "Forma")],
    ],
    reviews: { count: 5, average: 4.8 },
  },
  {
    identifier: "nourhan.ezzat@sekka.example",
    name: "Nourhan Ezzat",
    city: "giza",
    headline: "Shopify developer",
    bio: "I move shops from direct messages to a real store, with cash on delivery, cards and shipping set up.",
    skills: ["ecommerce-developer", "online-store", "payment-integration", "shopify"],
    rate: [7000, "job"],
    services: [
      ["Online store, up to 50 products", 7000, 12],
      ["Payment integration", 1500, 3],
    ],
    work: [
      ["Online store for accessories", drawOnlineStore(rose, ["bag", "watch", "bottle"], "LAYLA")],
      ["Online store for plants", drawOnlineStore(olive, ["leaf", "palm", "flower"], "Zar3a")],
      ["Launch page for a perfume", drawLandingPage(night, "bottle", "Meet Amber")],
    ],
    reviews: { count: 4, average: 5 },
  },
  {
    identifier: "mohamed.abdelaal@sekka.example",
    name: "محمد عبد العال",
    city: "sohag",
    headline: "مبرمج Full stack",
    bio: "ببني برامج كاشير ومخازن ومواقع للمحلات والعيادات، وبتشتغل حتى لو النت قطع.",
    skills: ["full-stack-developer", "business-software", "website", "laravel", "react"],
    rate: [280, "hour"],
    services: [["موقع إلكتروني بلوحة تحكم", 8000, 20]],
    work: [
      ["برنامج مخازن", drawDashboard(night, ["860", "42", "97%"])],
      ["موقع إلكتروني لسنتر دروس", drawLandingPage(sea, "book", "احجز حصتك")],
      ["تقرير مبيعات", drawSpreadsheet(teal, "مبيعات اليوم")],
    ],
  },
]

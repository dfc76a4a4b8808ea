import {
  drawCalendar,
  drawChalkboard,
  drawDocument,
  drawGrowthChart,
  drawPoster,
  drawQuote,
  drawSlides,
  drawSpreadsheet,
  drawTranslation,
  PALETTES,
} from "../pictures/index.ts"
import type { SampleFreelancer } from "./sampleFreelancer.ts"

const { charcoal, clay, lilac, mustard, olive, rose, sand, sea, tomato } = PALETTES

export const ADVISERS: SampleFreelancer[] = [
  {
    identifier: "reem.anwar@sekka.example",
    name: "Reem Anwar",
    city: "monufia",
    headline: "English teacher",
    bio: "Online conversation and IELTS lessons for adults. You do most of the talking from the first lesson.",
    skills: ["english-teacher", "language-lessons", "exam-preparation", "private-lessons"],
    rate: [200, "hour"],
    services: [["Private lessons, 8 sessions", 1400, 30]],
    work: [
      [
        "A lesson on job interviews",
        drawChalkboard(mustard, "dialogue", ["Tell me about", "yourself", "in 60 seconds"]),
      ],
      ["IELTS study plan", drawCalendar(sea, "book", "IELTS in 4 weeks")],
      ["Our class motto", drawQuote(lilac, "Speak first,", "fix it later")],
    ],
    reviews: { count: 7, average: 4.9 },
  },
  {
    identifier: "adel.shenouda@sekka.example",
    name: "عادل شنودة",
    city: "dakahlia",
    headline: "مدرس رياضيات",
    bio: "إعدادي وثانوي، عربي ولغات. بشرح الفكرة قبل القانون، وفيه امتحان قصير كل أسبوع.",
    skills: ["maths-teacher", "tutor", "private-lessons"],
    rate: [150, "hour"],
    services: [["دروس خصوصية، 8 حصص", 1000, 30]],
    work: [
      ["حصة هندسة", drawChalkboard(olive, "triangle", ["فيثاغورس", "a² + b² = c²", "3, 4, 5"])],
      ["حصة جبر", drawChalkboard(sea, "parabola", ["الدالة التربيعية", "y = x² − 4", "x = ±2"])],
      ["جدول المراجعة", drawCalendar(clay, "book", "مراجعة الترم")],
    ],
    reviews: { count: 4, average: 4.8 },
  },
  {
    identifier: "hesham.kandil@sekka.example",
    name: "هشام قنديل",
    city: "alexandria",
    headline: "محاسب",
    bio: "بمسك دفاتر الكافيهات والمحلات، وبقدّم الإقرارات في ميعادها، وبتعرف مكسبك كل شهر.",
    skills: ["accountant", "bookkeeping", "tax-return", "feasibility-study"],
    rate: [1500, "job"],
    services: [
      ["مسك دفاتر لمدة شهر", 1500, 30],
      ["إقرار ضريبي", 1200, 5],
      ["دراسة جدوى", 4000, 14],
    ],
    work: [
      ["مسك دفاتر كافيه", drawSpreadsheet(olive, "مصاريف الشهر")],
      ["دراسة جدوى مخبز", drawSlides(sea, "wheat", "دراسة جدوى")],
      ["إقرار ضريبي", drawDocument(mustard, "scales", "إقرار ضريبي")],
    ],
    reviews: { count: 6, average: 4.7 },
  },
  {
    identifier: "noha.elmasry@sekka.example",
    name: "نهى المصري",
    city: "cairo",
    headline: "محامية شركات",
    bio: "تأسيس شركات وعقود وعلامات تجارية، وبشرحلك كل بند بكلام مفهوم.",
    skills: ["lawyer", "company-formation", "contract-drafting", "trademark-registration"],
    rate: [600, "hour"],
    services: [
      ["تأسيس شركة", 6000, 14],
      ["صياغة عقد", 1200, 3],
    ],
    work: [
      ["صياغة عقد شراكة", drawDocument(charcoal, "scales", "عقد شراكة")],
      ["تسجيل علامة تجارية", drawDocument(rose, "lotus", "علامة تجارية")],
      ["عقد بلغتين", drawTranslation(sand, "Agreement", "اتفاقية")],
    ],
    reviews: { count: 3, average: 4.7 },
  },
  {
    identifier: "seif.allam@sekka.example",
    name: "Seif Allam",
    city: "red-sea",
    headline: "Personal trainer",
    bio: "Strength training at home or at the gym in Hurghada, with a plan that fits Egyptian food.",
    skills: ["fitness-trainer", "personal-training"],
    rate: [300, "hour"],
    services: [["Personal training, 12 sessions", 3000, 30]],
    work: [
      ["Beach bootcamp", drawPoster(mustard, "dumbbell", "Beach bootcamp")],
      ["A beginner's first month", drawCalendar(tomato, "dumbbell", "Your first month")],
      ["A client's progress", drawGrowthChart(charcoal, "+40 kg", "squat in six months")],
    ],
  },
]

import { formatNumber, type LocalizedText } from "@sekka/contract"

export const TOP_RATING = 4.7

const DAY_FORMAT = { day: "numeric", month: "long", timeZone: "UTC" } as const
const englishDayFormat = new Intl.DateTimeFormat("en-GB", DAY_FORMAT)
const arabicDayFormat = new Intl.DateTimeFormat("ar-EG-u-nu-latn", DAY_FORMAT)

export const replies = {
  greeting: {
    en: "Hello! Tell me what you need done, and your budget and deadline if you have them. I'll find people and show their work and prices.",
    ar: "أهلًا! قولّي إيه الشغل اللي عندك، ولو فيه ميزانية أو ميعاد يبقى أحسن. هجيب لك ناس وأورّيك شغلهم وأسعارهم.",
  },
  thanks: {
    en: "Any time. Tell me when you need someone else.",
    ar: "العفو! أنا هنا لأي شغلانة تانية.",
  },
  help: {
    en: "Message a freelancer or post a job, both for free. You agree the price in chat, then you see each other's contacts and you pay them directly. Sekka takes no fee.",
    ar: "الرسايل والإعلانات ببلاش. بتتفقوا على السعر في المحادثة، وبعدها بيانات التواصل بتظهر والدفع بينكم مباشرة. سِكّة مش بتاخد عمولة.",
  },
  details: {
    en: "The closest match comes first, and each card has a starting price. Tap a card for their work, delivery time and reviews. For an exact quote or anything else, message them.",
    ar: "الأنسب لطلبك في الأول، وكل كارت عليه السعر اللي بيبدأ منه. دوس على الكارت تشوف الشغل ومدة التسليم والتقييمات، وابعت رسالة للسعر النهائي أو أي سؤال تاني.",
  },
  delegation: {
    en: "I never message or hire anyone for you. Tap Message on the card of the person you like, and agree the deal together.",
    ar: "أنا مش ببعت ولا بتفق مع حد بدالك. دوس «ابعت» على كارت اللي يعجبك، واتفقوا مع بعض.",
  },
  draft: {
    en: "I can write the draft. You check it and post it yourself, for free.",
    ar: "أقدر أجهّز لك الإعلان، وانت تراجعه وتنشره ببلاش.",
  },
  unclear: {
    en: "What work do you need done? For example: a logo for a café, a plumber in Maadi, or a maths tutor.",
    ar: "إيه الشغل المطلوب بالظبط؟ مثلًا: لوجو لكافيه، سباك في المعادي، أو مدرس رياضيات.",
  },
  unclearFollowUp: {
    en: "I didn't catch that. You can give a budget, a place or a deadline, ask for cheaper or top rated, or name other work.",
    ar: "معلش، ما فهمتش. قولّي ميزانية أو مكان أو ميعاد، أو اكتب «أرخص» أو «الأعلى تقييم»، أو اطلب شغلانة تانية.",
  },
  bestFits: { en: "These fit what you need best:", ar: "دول أنسب ناس لطلبك:" },
  onlyFit: { en: "I found one person for this:", ar: "لقيت لك شخص واحد مناسب:" },
  closestFits: { en: "This is the closest I found:", ar: "دي أقرب حاجة لقيتها:" },
  severalNeeds: {
    en: "These are separate jobs, so I searched for each one:",
    ar: "طلبك فيه أكتر من شغلانة، فدوّرت لكل واحدة لوحدها:",
  },
  cheapestFirst: { en: "Lowest prices first:", ar: "من الأرخص للأغلى:" },
  nothingCheaper: { en: "Nobody lists a lower price than this:", ar: "مفيش سعر أقل من كده:" },
  topRated: {
    en: `Only people rated ${TOP_RATING} or higher:`,
    ar: `دول اللي تقييمهم ${TOP_RATING} أو أعلى:`,
  },
  nobody: {
    en: "I found nobody who fits yet. Post the job for free, and freelancers will send you their prices.",
    ar: "ما لقيتش حد مناسب دلوقتي. انشر إعلان ببلاش، والفريلانسرز يبعتوا لك أسعارهم.",
  },
  unknownWork: {
    en: "I'm not sure who does that. Name the trade, such as a plumber or a designer, or post the job in your own words for free.",
    ar: "مش متأكد دي شغلانة مين. قولّي الصنعة، زي سبّاك أو مصمم، أو انشر إعلان بكلامك ببلاش.",
  },
  nobodyElse: {
    en: "That was everyone who fits. Post the job for free to reach more people.",
    ar: "دول كانوا كل المناسبين. انشر إعلان ببلاش عشان توصل لناس أكتر.",
  },
}

export const notes = {
  guess: {
    en: "This is my best guess at what you mean. If it's wrong, say it another way.",
    ar: "ده اللي فهمته من طلبك. لو فهمت غلط، قوله بطريقة تانية.",
  },
  remote: {
    en: "This can be done remotely, so I looked across Egypt.",
    ar: "الشغل ده ينفع من أي مكان، فدوّرت في مصر كلها.",
  },
  local: (city: LocalizedText) => ({
    en: `I looked in and around ${city.en}.`,
    ar: `دوّرت في ${city.ar} واللي جنبها.`,
  }),
  inPerson: (city: LocalizedText) => ({
    en: `This is done in person, so I looked in and around ${city.en}.`,
    ar: `الشغل ده محتاج حد قريب، فدوّرت في ${city.ar} واللي جنبها.`,
  }),
  nearbyOnly: (city: LocalizedText) => ({
    en: `Nobody in ${city.en} yet, so I looked in the governorates next to it.`,
    ar: `لسه مفيش حد في ${city.ar}، فدوّرت في المحافظات اللي جنبها.`,
  }),
  nobodyNear: (city: LocalizedText) => ({
    en: `Nobody fits in or around ${city.en} yet.`,
    ar: `لسه مفيش حد مناسب في ${city.ar} ولا جنبها.`,
  }),
  nobody: { en: "Nobody fits this yet.", ar: "لسه مفيش حد مناسب للشغل ده." },
  overBudget: (budgetEgp: number) => ({
    en: `Nobody lists this for EGP ${formatNumber(budgetEgp)} or less. A post may bring lower offers.`,
    ar: `مفيش سعر في حدود ${formatNumber(budgetEgp)} ج.م. لو نشرت إعلان، ممكن تجيلك أسعار أقل.`,
  }),
  approximate: {
    en: "Nobody lists exactly this, so ask before you agree.",
    ar: "محدش كاتب الشغل ده بالظبط في بروفايله، فاسأل قبل ما تتفق.",
  },
}

/** Each is understood when it is sent back as a message. */
export const suggestions = {
  cheaper: { en: "Cheaper", ar: "أرخص" },
  topRated: { en: "Only top rated", ar: "الأعلى تقييم بس" },
  local: { en: "Near me", ar: "قريب مني" },
  anywhere: { en: "Anywhere in Egypt", ar: "في أي محافظة" },
  others: { en: "Show others", ar: "ورّيني غيرهم" },
}

export const EXAMPLE_NEEDS = [
  { en: "A logo for my café", ar: "لوجو لكافيه" },
  { en: "Photos of my products", ar: "تصوير منتجات" },
  { en: "A plumber near me", ar: "سباك قريب مني" },
]

export const filterLabels = {
  topRated: { en: "Top rated", ar: "الأعلى تقييم" },
  cheapest: { en: "Cheapest first", ar: "الأرخص الأول" },
  budget: (amountEgp: number) => ({
    en: `Up to EGP ${formatNumber(amountEgp)}`,
    ar: `لحد ${formatNumber(amountEgp)} ج.م`,
  }),
  deadline: (date: string) => ({
    en: `By ${englishDayFormat.format(new Date(date))}`,
    ar: `لحد ${arabicDayFormat.format(new Date(date))}`,
  }),
}

import type { LocalizedText } from "@sekka/contract"
import { formatCount } from "#platform/plurals.ts"

const formatOpenJobs = (count: number) =>
  formatCount(count, {
    en: { one: "1 open job", other: "# open jobs" },
    ar: {
      one: "وظيفة واحدة مفتوحة",
      two: "وظيفتين مفتوحين",
      few: "# وظايف مفتوحة",
      other: "# وظيفة مفتوحة",
    },
  })

const formatAds = (count: number) =>
  formatCount(count, {
    en: { one: "1 ad", other: "# ads" },
    ar: { one: "إعلان واحد", two: "إعلانين", few: "# إعلانات", other: "# إعلان" },
  })

export const searchMessages = {
  askForWork: {
    en: "What kind of work are you after? A job title, or what you studied, is enough.",
    ar: "إيه نوع الشغل اللي في بالك؟ اسم الوظيفة أو مجال دراستك كفاية.",
  },
  workNotRecognized: {
    en: "No open job has those words, so let's start from you: what did you study, or what have you done before?",
    ar: "مفيش وظيفة مفتوحة بالكلام ده، فنبدأ من عندك: دراستك إيه، أو إيه اللي اشتغلته قبل كده؟",
  },
  keywordsDropped: {
    en: "I left out the words that no ad has.",
    ar: "شلت من البحث الكلام اللي مش موجود في أي إعلان.",
  },
  foundMany: (count: number): LocalizedText => ({
    en: `I found ${formatOpenJobs(count).en}. These fit you best:`,
    ar: `لقيت لك ${formatOpenJobs(count).ar}. دول أنسبهم ليك:`,
  }),
  foundCountless: {
    en: "I found plenty of open jobs. These fit you best:",
    ar: "لقيت لك وظايف مفتوحة كتير. دول أنسبهم ليك:",
  },
  foundNewest: {
    en: "These are the newest. Tell me the kind of work and I'll narrow them down.",
    ar: "دول أحدث الوظايف. قولّي نوع الشغل وأنا أنقّي لك منهم.",
  },
  foundFew: (count: number): LocalizedText => ({
    en: `I found only ${formatOpenJobs(count).en} for exactly that.`,
    ar: `لقيت ${formatOpenJobs(count).ar} بس بالمواصفات دي.`,
  }),
  foundNone: {
    en: "I found no open jobs for exactly that right now.",
    ar: "ما لقيتش وظايف مفتوحة بالمواصفات دي دلوقتي.",
  },
  relatedFollows: { en: "I added related work below.", ar: "ضفت لك تحت وظايف قريبة من طلبك." },
  canWiden: {
    en: "A wider search finds more: pick one below.",
    ar: "لو وسّعنا البحث هنلاقي أكتر. اختار من اللي تحت.",
  },
  canFollow: { en: "I can tell you when new ones appear.", ar: "أقدر أبلّغك لما ينزل جديد." },
  offerToFollow: {
    en: "Tap below and I'll send you new matches for this search, once a day at most.",
    ar: "دوس على الزرار اللي تحت، وهبعت لك الجديد في البحث ده مرة واحدة في اليوم بالكتير.",
  },
  moreResults: { en: "Here are the next ones:", ar: "ودول اللي بعدهم:" },
  noMoreResults: {
    en: "That's every match for now.",
    ar: "كده دي كل الوظايف المناسبة لحد دلوقتي.",
  },

  skillsInDemand: (work: LocalizedText, adCount: number): LocalizedText => ({
    en: `${work.en}: this is what ${formatAds(adCount).en} open now ask for most:`,
    ar: `${work.ar}: دي أكتر حاجات مطلوبة في ${formatAds(adCount).ar} دلوقتي:`,
  }),
  typicalSkills: (work: LocalizedText): LocalizedText => ({
    en: `${work.en}: employers usually look for:`,
    ar: `${work.ar}: الشركات عادةً بتدوّر على:`,
  }),
  learnOneSkill: {
    en: "Learn the first one you lack, and make a small sample with it to show.",
    ar: "اتعلّم أول حاجة ناقصاك منهم، واعمل بيها نموذج صغير تورّيه لهم.",
  },

  adStatesPay: {
    en: "This ad states its pay: it's on the card below.",
    ar: "الإعلان ده كاتب بيدفعوا كام، وهتلاقيه في الكارت اللي تحت.",
  },
  adOmitsPay: {
    en: "This ad doesn't state its pay, so ask in the first call.",
    ar: "الإعلان ده مش كاتب المرتب، فاسأل عنه في أول مكالمة.",
  },
  askForPaySubject: {
    en: "Which job's pay would you like to know?",
    ar: "تحب تعرف مرتب أنهي شغلانة؟",
  },
  payRange: (
    work: LocalizedText,
    adCount: number,
    [low, median, high]: string[],
  ): LocalizedText => ({
    en: `${work.en}: the middle of the market is EGP ${low}–${high} a month, and the median is ${median}. That's from ${formatAds(adCount).en} that state their pay.`,
    ar: `${work.ar}: المرتبات في الغالب من ${low} لحد ${high} ج.م في الشهر، والرقم اللي في النص ${median}. ده من ${formatAds(adCount).ar} مكتوب فيهم المرتب.`,
  }),
  payIsNationwide: {
    en: "Too few ads fit your filters, so this covers all of Egypt and every level.",
    ar: "الإعلانات اللي بمواصفاتك قليلة، فدي أرقام مصر كلها وكل المستويات.",
  },
  payIsUnknown: (work: LocalizedText, minimumCount: number): LocalizedText => ({
    en: `${work.en}: fewer than ${minimumCount} open ads state a monthly salary, so any figure from me would be a guess. Ask the employer for their range, and someone who does the job.`,
    ar: `${work.ar}: الإعلانات اللي مكتوب فيها مرتب شهري أقل من ${minimumCount}، وأي رقم أقوله هيبقى تخمين. الأضمن تسأل الشركة عن الرينج، وتسأل حد شغال في المجال.`,
  }),
}

export const widenLabels = {
  nearby: { en: "Nearby", ar: "محافظات قريبة" },
  remote: { en: "Remote", ar: "من البيت" },
  anywhere: { en: "All of Egypt", ar: "مصر كلها" },
  anyWork: { en: "Any kind of work", ar: "أي نوع شغل" },
  anyTerms: { en: "Any level, type or pay", ar: "أي خبرة أو دوام أو مرتب" },
}

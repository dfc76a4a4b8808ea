import type { LocalizedText } from "@sekka/contract"
import { formatCount } from "#platform/plurals.ts"

const formatSteps = (count: number) =>
  formatCount(count, {
    en: { one: "1 step", other: "# steps" },
    ar: { one: "خطوة واحدة", two: "خطوتين", few: "# خطوات", other: "# خطوة" },
  })

export const jobMessages = {
  missingJob: {
    en: "Which job do you mean? Search for one or paste its ad, then ask me again.",
    ar: "أنهي وظيفة بالظبط؟ دوّر عليها الأول أو الزق إعلانها، وبعدين اسألني تاني.",
  },
  saved: (job: LocalizedText): LocalizedText => ({
    en: `Saved ${job.en} to My jobs.`,
    ar: `حفظت لك ${job.ar} في «وظايفي».`,
  }),
  planReady: (job: LocalizedText, stepCount: number): LocalizedText => ({
    en: `Your plan for ${job.en} has ${formatSteps(stepCount).en}, and it's in My jobs.`,
    ar: `خطتك ل${job.ar} فيها ${formatSteps(stepCount).ar}، وهتلاقيها في «وظايفي».`,
  }),
  nextStep: (step: string): LocalizedText => ({
    en: `Next step: ${step}.`,
    ar: `الخطوة الجاية: ${step}.`,
  }),
  asksFor: (job: LocalizedText): LocalizedText => ({
    en: `${job.en} asks for:`,
    ar: `اللي مطلوب ل${job.ar}:`,
  }),
  hasNoRequirements: (job: LocalizedText): LocalizedText => ({
    en: `The ad for ${job.en} lists no specific requirements. If the work suits you, it's worth applying.`,
    ar: `إعلان ${job.ar} مفيهوش شروط محددة. لو الشغل عاجبك يبقى يستاهل تقدّم.`,
  }),
  adSays: (job: LocalizedText): LocalizedText => ({
    en: `The ad for ${job.en} says:`,
    ar: `إعلان ${job.ar} بيقول:`,
  }),
  adOmits: (job: LocalizedText): LocalizedText => ({
    en: `The ad for ${job.en} doesn't say. It's a good question for the first call.`,
    ar: `إعلان ${job.ar} مش موضّح ده. اسألهم عنه في أول مكالمة.`,
  }),
  isRemote: (job: LocalizedText): LocalizedText => ({
    en: `${job.en} is remote.`,
    ar: `${job.ar} شغلها من البيت.`,
  }),
  isLocatedIn: (job: LocalizedText, place: LocalizedText): LocalizedText => ({
    en: `${job.en} is on site, in ${place.en}.`,
    ar: `${job.ar} من المقر، ومكانها ${place.ar}.`,
  }),
  noScamSigns: {
    en: "I see none of the scam signs I know in this ad. That's no guarantee: look the firm up, and never pay to get a job.",
    ar: "مش شايف في الإعلان ده أي علامة نصب أعرفها. بس ده مش ضمان: اسأل عن الشركة الأول، وما تدفعش أبدًا عشان وظيفة.",
  },
  bestFit: { en: "Of these, I'd start with this one.", ar: "لو أنا مكانك، أبدأ بالوظيفة دي." },
  askForBackground: {
    en: "To compare, tell me what you studied, your years of experience and your skills, or paste your CV.",
    ar: "عشان أقارن، محتاج أعرف دراستك وسنين خبرتك ومهاراتك، أو الزق الـCV هنا.",
  },
  fitSummary: (job: LocalizedText, metCount: number, totalCount: number): LocalizedText => ({
    en: `${job.en}: from what you've told me, you meet ${metCount} of ${totalCount} requirements.`,
    ar: `من اللي أعرفه عنك، عندك ${metCount} من ${totalCount} من شروط ${job.ar}.`,
  }),
  fitHeadings: {
    met: { en: "Met:", ar: "ينطبق عليك:" },
    missing: { en: "Missing:", ar: "ناقصك:" },
    unknown: { en: "Check for yourself:", ar: "راجع دول بنفسك:" },
  },
  strongFit: {
    en: "That's enough to apply. Lead with what you have.",
    ar: "ده كفاية عشان تقدّم. حط اللي عندك في أول الـCV.",
  },
  weakFit: {
    en: "It's a stretch, but ads ask for more than they get. A plan shows which gap to close first.",
    ar: "محتاجة شوية شغل، بس الإعلانات دايمًا بتطلب زيادة. الخطة هتقول لك تبدأ بإيه.",
  },
  tapIsYours: {
    en: "I never apply or send anything in your name: that tap is yours. I can write the note and the plan, so applying takes you two minutes.",
    ar: "أنا مش بقدّم ولا ببعت حاجة باسمك، دي بإيدك انت. بس أقدر أجهّز لك الرسالة والخطة، والتقديم ياخد منك دقيقتين.",
  },
  practiceOffer: {
    en: "Let's practise. I ask one question at a time, then tell you what worked and what to improve.",
    ar: "يلا نتمرّن. هسألك سؤال بسؤال، وفي الآخر أقول لك إيه اللي كان حلو وإيه اللي محتاج يتحسّن.",
  },
  pastedJobs: (count: number) =>
    formatCount(count, {
      en: {
        one: "I read the ad. Only you can see it. Check the details, then let's plan it:",
        other: "That ad has # jobs. Only you can see them:",
      },
      ar: {
        one: "قريت الإعلان، ومحدش هيشوفه غيرك. بصّ على التفاصيل ونعمل له خطة:",
        two: "الإعلان ده فيه وظيفتين، ومحدش هيشوفهم غيرك:",
        few: "الإعلان ده فيه # وظايف، ومحدش هيشوفهم غيرك:",
        other: "الإعلان ده فيه # وظيفة، ومحدش هيشوفهم غيرك:",
      },
    }),
  scamWarning: (quote: string): LocalizedText => ({
    en: `Careful: “${quote}” is a known sign of a scam. Don't pay or hand over any papers.`,
    ar: `خلّي بالك: «${quote}» من علامات النصب المعروفة. ما تدفعش فلوس وما تسلّمش أي ورق.`,
  }),
  cvRead: {
    en: "I read your CV. Save what's right, and I'll use it in your plans and drafts.",
    ar: "قريت الـCV. لو الكلام ده مظبوط احفظه، وهستخدمه في خططك ورسايلك.",
  },
}

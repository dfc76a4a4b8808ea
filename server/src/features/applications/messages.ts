import { formatNumber, type LocalizedText } from "@sekka/contract"

export const messages = {
  notPostedInApp: {
    en: "This job is from another site. Open the original to apply",
    ar: "الوظيفة دي من موقع تاني. افتح الإعلان وقدّم من هناك",
  },
  ownJob: { en: "You can't apply to your own post", ar: "ده إعلانك، مينفعش تقدّم عليه" },
  jobClosed: { en: "This job no longer takes applications", ar: "التقديم على الشغلانة دي خلص" },
  alreadyApplied: {
    en: "You already applied to this job",
    ar: "قدّمت على الشغلانة دي قبل كده",
  },
  questionsChanged: {
    en: "The hirer changed the questions. Check your answers and send again",
    ar: "الأسئلة اتغيّرت. راجع إجاباتك وابعت تاني",
  },
  answerCount: { en: "Give one answer to each question", ar: "كل سؤال محتاج إجابة واحدة" },
  hirerOnly: {
    en: "Only the hirer can decide on an application",
    ar: "صاحب الشغل بس اللي يقدر يرد على التقديم",
  },
  applicantOnly: {
    en: "Only the applicant can withdraw an application",
    ar: "محدش يقدر يسحب التقديم غير اللي قدّمه",
  },
  withdrawn: { en: "This application was withdrawn", ar: "التقديم ده اتسحب" },
  dealAgreed: {
    en: "You already agreed a deal on this application",
    ar: "فيه اتفاق بينكم على التقديم ده خلاص",
  },
}

const UNNAMED_APPLICANT: LocalizedText = { en: "A freelancer", ar: "فريلانسر" }

interface NotificationFacts {
  jobTitle: string
  applicantName: string | null
  priceEgp: number
}

export const notificationTexts = {
  created: ({ jobTitle, applicantName, priceEgp }: NotificationFacts) => ({
    title: {
      en: `${applicantName ?? UNNAMED_APPLICANT.en} applied`,
      ar: `تقديم جديد من ${applicantName ?? UNNAMED_APPLICANT.ar}`,
    },
    body: {
      en: `EGP ${formatNumber(priceEgp)} for “${jobTitle}”`,
      ar: `${formatNumber(priceEgp)} ج.م على «${jobTitle}»`,
    },
  }),
  shortlisted: ({ jobTitle }: NotificationFacts) => ({
    title: { en: "You're on the shortlist", ar: "اسمك بقى في الترشيحات" },
    body: {
      en: `The hirer for “${jobTitle}” wants to talk.`,
      ar: `تقدروا تتكلموا دلوقتي في تفاصيل «${jobTitle}».`,
    },
  }),
  rejected: ({ jobTitle }: NotificationFacts) => ({
    title: { en: "Not this time", ar: "محصلش نصيب المرة دي" },
    body: {
      en: `Your application for “${jobTitle}” wasn't chosen.`,
      ar: `تقديمك على «${jobTitle}» ما اتقبلش.`,
    },
  }),
  submitted: ({ jobTitle }: NotificationFacts) => ({
    title: { en: "Your application is under review again", ar: "تقديمك رجع للمراجعة" },
    body: {
      en: `The hirer for “${jobTitle}” is taking another look.`,
      ar: `لسه فيه فرصة في «${jobTitle}».`,
    },
  }),
  withdrawn: ({ jobTitle, applicantName }: NotificationFacts) => ({
    title: {
      en: `${applicantName ?? UNNAMED_APPLICANT.en} withdrew`,
      ar: `تقديم ${applicantName ?? UNNAMED_APPLICANT.ar} اتسحب`,
    },
    body: { en: `From “${jobTitle}”`, ar: `من «${jobTitle}»` },
  }),
}

import { composeLetter, referToJob } from "./letter.ts"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { describeStatedPay, joinSentences } from "./sentences.ts"

export const writeReviewOfferStep = (brief: PlanBrief): StepContent => {
  const job = referToJob(brief)
  return {
    kind: "review_offer",
    text: { en: "Get the offer in writing", ar: "خد العرض مكتوب" },
    detail: {
      en: "Check net pay, hours, probation and insurance. Never sign a blank paper or an undated resignation.",
      ar: "راجع الصافي والمواعيد وفترة الاختبار والتأمينات. وما تمضيش أبدًا على ورقة فاضية أو استقالة من غير تاريخ.",
    },
    draft: composeLetter(brief, [
      {
        en: `I was very glad to get your offer for ${job.en}. Could you send it in writing, with the net pay, hours, insurance and start date?`,
        ar: `فرحت جدًا بعرضكم بخصوص ${job.ar}. ممكن تبعتوه مكتوب، وفيه صافي المرتب والمواعيد والتأمينات وتاريخ البداية؟`,
      },
    ]),
  }
}

export const writeNegotiateStep = (brief: PlanBrief): StepContent => ({
  kind: "negotiate",
  text: { en: "Decide your number, then give your answer", ar: "حدّد رقمك وبعدين رد عليهم" },
  detail: joinSentences(
    describeStatedPay(brief.job),
    brief.job.remote
      ? {
          en: "Work out what is left after internet and transfer fees.",
          ar: "احسب هيفضل كام بعد النت ومصاريف التحويل.",
        }
      : {
          en: "Work out what is left after transport and meals.",
          ar: "احسب هيفضل كام بعد المواصلات والأكل.",
        },
    {
      en: "If it falls short, ask once, politely.",
      ar: "لو مش كفاية، اطلب زيادة مرة واحدة وبذوق.",
    },
  ),
  draft: composeLetter(brief, [
    {
      en: "I appreciate the offer and I'd like to join you. Before I confirm, is there room to improve the pay, or to review it after probation?",
      ar: "شكرًا على العرض، ويسعدني أنضم لكم. قبل ما أأكد، فيه مجال لتحسين المرتب أو مراجعته بعد فترة الاختبار؟",
    },
  ]),
})

export const writePapersStep = (): StepContent => ({
  kind: "papers",
  text: { en: "Start on your hiring papers", ar: "ابدأ جهّز ورق التعيين" },
  detail: {
    en: "Ask for their list. It is usually your ID, birth and degree certificates, criminal record, labour office slip, insurance printout, photos and, for men, military status.",
    ar: "اطلب منهم القايمة. غالبًا: البطاقة، شهادة الميلاد، المؤهل، الفيش، كعب العمل، برنت التأمينات، صور شخصية، وشهادة الجيش للرجالة.",
  },
})

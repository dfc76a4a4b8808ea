import type { PlanBrief, StepContent } from "./planBrief.ts"
import { describeStatedPay, isolateText, joinSentences } from "./sentences.ts"

export const writePriceStep = ({ job }: PlanBrief): StepContent => ({
  kind: "negotiate",
  text: { en: "Work out your price and delivery time", ar: "احسب سعرك ومدة التسليم" },
  detail: joinSentences(describeStatedPay(job), {
    en: "Count your hours, add two rounds of changes, and name one figure.",
    ar: "احسب ساعات شغلك، اعمل حساب تعديلين، وقول رقم واحد.",
  }),
})

export const writeScreeningStep = ({ job }: PlanBrief): StepContent | null => {
  if (job.questions.length === 0) return null
  const questions = job.questions.map(isolateText).join("\n")
  return {
    kind: "research",
    text: { en: "Prepare answers to the client's questions", ar: "جهّز ردك على أسئلة العميل" },
    detail: { en: questions, ar: questions },
  }
}

export const writeBriefingStep = (): StepContent => ({
  kind: "research",
  text: { en: "Ask the client exactly what they need", ar: "اسأل العميل محتاج إيه بالظبط" },
  detail: {
    en: "What you will hand over, by when, who approves it, and an example they like.",
    ar: "هتسلّم إيه، وإمتى، ومين اللي بيوافق، ومثال عاجبهم.",
  },
})

export const writeScopeStep = ({ job }: PlanBrief): StepContent => ({
  kind: "review_offer",
  text: { en: "Agree the price and scope in writing", ar: "اتفقوا على السعر والمطلوب واكتبوهم" },
  detail: joinSentences(
    {
      en: "Include the delivery date and the number of changes.",
      ar: "اكتبوا ميعاد التسليم وعدد التعديلات.",
    },
    job.source === "app" && {
      en: "Use “Agree deal” in your chat.",
      ar: "دوس «اعمل اتفاق» في المحادثة.",
    },
  ),
})

export const writeDepositStep = (): StepContent => ({
  kind: "negotiate",
  text: { en: "Settle how you will be paid", ar: "اتفقوا الدفع هيبقى إزاي" },
  detail: {
    en: "With a new client, ask for part at the start and the rest before you hand over the final work.",
    ar: "مع عميل جديد، اطلب عربون في الأول والباقي قبل التسليم النهائي.",
  },
})

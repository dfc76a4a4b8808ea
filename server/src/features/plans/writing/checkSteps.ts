import { lowerFirst } from "es-toolkit"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { joinSentences, quoteAd } from "./sentences.ts"
import { joinFirstNames } from "./skillNames.ts"

const NAMED_CONDITION_COUNT = 2

/** A check to make before investing in a doubtful job, or null for an ordinary one. */
export const writeVerifyStep = ({ job }: PlanBrief): StepContent | null => {
  const [scamSign] = job.scam_signs
  if (scamSign) {
    return {
      kind: "verify",
      text: {
        en: "Check that this employer is real, and pay nothing",
        ar: "اتأكد إن الجهة حقيقية، وما تدفعش حاجة",
      },
      detail: joinSentences(quoteAd(scamSign.quote), {
        en: "Scams often say this. Look up their address and landline before you send any papers.",
        ar: "الكلام ده بيتكرر في إعلانات النصب. دوّر على عنوانهم ورقمهم الأرضي قبل ما تبعت أي ورق.",
      }),
    }
  }
  if (job.eligibility === "eligible") return null
  return {
    kind: "verify",
    text: { en: "Check that they hire people in Egypt", ar: "اتأكد إنهم بيعيّنوا ناس من مصر" },
    detail: {
      en: "The ad doesn't say that they do. Look for countries or time zones on the original page, or ask them.",
      ar: "الإعلان مش بيأكد ده. دوّر على البلاد أو فرق التوقيت في الصفحة الأصلية، أو اسألهم.",
    },
  }
}

/** The ad's practical conditions, such as military status, or null if it sets none. */
export const writeConditionsStep = ({ requirements }: PlanBrief): StepContent | null => {
  const conditions = requirements
    .filter(({ kind }) => kind === "condition")
    .slice(0, NAMED_CONDITION_COUNT)
  const names = joinFirstNames(
    conditions.map(({ label }) => ({ ...label, en: lowerFirst(label.en) })),
    NAMED_CONDITION_COUNT,
  )
  if (!names) return null
  return {
    kind: "verify",
    text: { en: `Check their conditions: ${names.en}`, ar: `راجع شروطهم: ${names.ar}` },
    detail: joinSentences(quoteAd([...new Set(conditions.map(({ quote }) => quote))].join(" … ")), {
      en: "Expect it to come up in the first call.",
      ar: "غالبًا هيسألوا عن ده من أول مكالمة.",
    }),
  }
}

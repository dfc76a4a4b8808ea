import { PLAN_LIMITS } from "@sekka/contract"

export const messages = {
  tooManySteps: {
    en: `A plan holds up to ${PLAN_LIMITS.stepCount} steps. Remove one first.`,
    ar: `الخطة آخرها ${PLAN_LIMITS.stepCount} خطوة. شيل واحدة الأول.`,
  },
  draftNotImproved: {
    en: "Coach couldn't improve this without adding things you haven't said",
    ar: "الكوتش معرفش يحسّنها من غير ما يزوّد حاجة من عنده",
  },
}

import type { LocalizedText } from "@sekka/contract"
import { formatCount } from "#platform/plurals.ts"

export const messages = {
  dealNotFinished: {
    en: "You can leave a review once the deal is marked finished",
    ar: "التقييم بيتفتح بعد تأكيد التسليم",
  },
  alreadyReviewed: {
    en: "You've already reviewed this deal",
    ar: "قيّمت الشغلانة دي قبل كده",
  },
  reviewReceived: (stars: number): LocalizedText =>
    formatCount(stars, {
      en: { one: "You got a 1-star review", other: "You got a #-star review" },
      ar: {
        one: "جالك تقييم بنجمة واحدة",
        two: "جالك تقييم بنجمتين",
        few: "جالك تقييم بـ# نجوم",
        other: "جالك تقييم بـ# نجمة",
      },
    }),
}

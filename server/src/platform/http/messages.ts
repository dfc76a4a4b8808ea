import { LIMITS, type LocalizedText } from "@sekka/contract"
import { secondsInHour, secondsInMinute } from "date-fns/constants"
import { formatCount } from "../plurals.ts"

const MAX_BODY_KILOBYTES = LIMITS.jsonBodyBytes / 1024
const MAX_IMAGE_MEGABYTES = LIMITS.imageBytes / 1024 ** 2

const formatDelay = (seconds: number) =>
  seconds <= secondsInHour
    ? formatCount(Math.ceil(seconds / secondsInMinute), {
        en: { one: "a minute", other: "# minutes" },
        ar: { one: "دقيقة", two: "دقيقتين", few: "# دقايق", other: "# دقيقة" },
      })
    : formatCount(Math.ceil(seconds / secondsInHour), {
        en: { one: "an hour", other: "# hours" },
        ar: { one: "ساعة", two: "ساعتين", few: "# ساعات", other: "# ساعة" },
      })

export const messages = {
  notFound: { en: "We couldn't find that", ar: "مش لاقيين اللي بتدوّر عليه" },
  malformedRequest: { en: "We couldn't read that request", ar: "معرفناش نقرا الطلب ده" },
  invalidCursor: {
    en: "This list is out of date. Refresh it",
    ar: "القايمة دي بقت قديمة. حدّثها",
  },
  bodyTooLarge: {
    en: `That's too much to send at once. The limit is ${MAX_BODY_KILOBYTES} kB`,
    ar: `الكلام ده كتير على مرة واحدة. الحد الأقصى ${MAX_BODY_KILOBYTES} كيلوبايت`,
  },
  fileTooLarge: {
    en: `That picture is too large. The limit is ${MAX_IMAGE_MEGABYTES} MB`,
    ar: `الصورة دي كبيرة. الحد الأقصى ${MAX_IMAGE_MEGABYTES} ميجا`,
  },
  fileMissing: { en: "Choose a picture", ar: "اختار صورة" },
  serverError: {
    en: "Something went wrong on our side. Try again",
    ar: "حصلت مشكلة عندنا. جرّب تاني",
  },
  rateLimited: (retryAfterSeconds: number): LocalizedText => {
    const delay = formatDelay(retryAfterSeconds)
    return {
      en: `You've reached the limit for now. Try again in ${delay.en}`,
      ar: `وصلت للحد المسموح دلوقتي. جرّب تاني بعد ${delay.ar}`,
    }
  },
}

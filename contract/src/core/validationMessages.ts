import type { z } from "zod"
import { localizedTextSchema, type Language, type LocalizedText } from "./language.ts"
import { formatNumber } from "./numbers.ts"

const REQUIRED: LocalizedText = { en: "This is required", ar: "الخانة دي مطلوبة" }
const INVALID: LocalizedText = { en: "This doesn't look right", ar: "المكتوب هنا مش مظبوط" }

/** Options for `refine` or `addIssue` that attach a rule's own message in both languages. */
export const withMessage = (message: LocalizedText) => ({ params: { message } })

const describeMinimum = (origin: string, minimum: number): LocalizedText => {
  const limit = formatNumber(minimum)
  if (origin === "array") return { en: `Choose at least ${limit}`, ar: `اختار ${limit} على الأقل` }
  if (origin !== "string") return { en: `The minimum is ${limit}`, ar: `أقل رقم مسموح ${limit}` }
  if (minimum === 1) return REQUIRED
  return { en: `Write at least ${limit} characters`, ar: `الكلام قصير. أقل عدد حروف ${limit}` }
}

const describeMaximum = (origin: string, maximum: number): LocalizedText => {
  const limit = formatNumber(maximum)
  if (origin !== "string") return { en: `The limit is ${limit}`, ar: `الحد الأقصى ${limit}` }
  return { en: `The limit is ${limit} characters`, ar: `الكلام طويل. الحد الأقصى ${limit} حرف` }
}

const describeIssue = (issue: z.core.$ZodRawIssue): LocalizedText => {
  switch (issue.code) {
    case "custom":
      return localizedTextSchema.safeParse(issue.params?.message).data ?? INVALID
    case "too_small":
      return issue.input === "" ? REQUIRED : describeMinimum(issue.origin, Number(issue.minimum))
    case "too_big":
      return describeMaximum(issue.origin, Number(issue.maximum))
    default:
      return (issue.input ?? "") === "" ? REQUIRED : INVALID
  }
}

/** The zod error map that forms and the server share, so both word a problem the same way. */
export const createErrorMap =
  (language: Language): z.core.$ZodErrorMap =>
  (issue) =>
    describeIssue(issue)[language]

import type { LocalizedText } from "@sekka/contract"
import { excerptClause } from "#features/requirements/clauses.ts"
import type { PlanBrief } from "./planBrief.ts"

const MAX_TITLE_LENGTH = 80
const UNNAMED_EMPLOYER = /^(?:confidential|سري|غير معلن|شركة (?:كبرى|رائدة))/i
const TITLE_PREFIX = /^(?:مطلوبة?|wanted:?|hiring:?)\s+/i
const TITLE_SUFFIX =
  /\s*(?:\(.*\)|[-–|] ?(?:remote|hybrid|urgent|(?:full|part)[ -]time|work(?:ing)? from home).*)$/i

/** The employer's name, or null where the ad hides it. */
export const getEmployerName = ({ job }: PlanBrief) =>
  job.company && !UNNAMED_EMPLOYER.test(job.company) ? job.company : null

/** "the Junior Accountant role", or for a gig "your request “…”". */
export const referToJob = ({ job, isGig }: PlanBrief): LocalizedText => {
  const title = excerptClause(job.title, 0, MAX_TITLE_LENGTH)
  if (isGig) return { en: `your request “${title}”`, ar: `طلبكم «${title}»` }
  const role = title.replace(TITLE_PREFIX, "").replace(TITLE_SUFFIX, "") || title
  return { en: `the ${role} role`, ar: `وظيفة ${role}` }
}

/** Lays out a message in the posting's language, between a greeting and the person's name. */
export const composeLetter = (
  { postingLanguage, name }: PlanBrief,
  paragraphs: LocalizedText[],
) => {
  const greeting = { en: "Hello,", ar: "السلام عليكم،" }
  const thanks = { en: "Thank you", ar: "شكرًا لوقتكم" }[postingLanguage]
  const comma = postingLanguage === "ar" ? "،" : ","
  return [
    ...[greeting, ...paragraphs].map((paragraph) => paragraph[postingLanguage]),
    name ? `${thanks}${comma}\n${name}` : `${thanks}.`,
  ]
    .filter((paragraph) => paragraph !== "")
    .join("\n\n")
}

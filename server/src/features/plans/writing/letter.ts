import type { LocalizedText } from "@sekka/contract"
import { excerptClause } from "#features/requirements/clauses.ts"
import { findConcepts } from "#language/index.ts"
import type { PlanBrief } from "./planBrief.ts"

const MAX_TITLE_LENGTH = 80
const UNNAMED_EMPLOYER = /^(?:confidential|سري|غير معلن|شركة (?:كبرى|رائدة))/i
const TITLE_PREFIX = /^(?:مطلوبة?|wanted:?|hiring:?)\s+/i
const TITLE_QUALIFIER = /\s+(?:[-–|](?:\s|$)|\()/

/** The employer's name, or null where the ad hides it. */
export const getEmployerName = ({ job }: PlanBrief) =>
  job.company && !UNNAMED_EMPLOYER.test(job.company) ? job.company : null

/** Cuts "Cashier - Maadi (urgent)" to "Cashier", provided that what is left names the work. */
const getRoleName = (title: string) => {
  const fullName = excerptClause(title.replace(TITLE_PREFIX, ""), 0, MAX_TITLE_LENGTH)
  const [head = ""] = fullName.split(TITLE_QUALIFIER)
  return findConcepts(head, "title").some(({ kind }) => kind === "occupation") ? head : fullName
}

/** "the Junior Accountant role", or for a gig "your request “…”". */
export const referToJob = ({ job, isGig }: PlanBrief): LocalizedText => {
  const title = excerptClause(job.title, 0, MAX_TITLE_LENGTH)
  if (isGig) return { en: `your request “${title}”`, ar: `طلبكم «${title}»` }
  const role = getRoleName(job.title)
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

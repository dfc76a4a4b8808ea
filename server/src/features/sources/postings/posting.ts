import { readJobTypes } from "#features/jobs/tagging/readJobTypes.ts"
import type { Workplace } from "#features/jobs/workplace/readWorkplace.ts"
import type { Pay } from "#language/pay.ts"
import { SOURCE_LIMITS } from "../limits.ts"

export type Arrangement = "remote" | "hybrid" | "on_site"

/** A record from any format, as plain text. What the source does not state is null. */
export interface Posting {
  ref: string | null
  title: string
  company: string | null
  location: string | null
  description: string
  url: string | null
  pay: Pay | null
  employmentType: string | null
  arrangement: Arrangement | null
  skills: string[]
  postedText: string | null
  expiresText: string | null
  isClosed: boolean
}

/** Returns why a posting cannot become a job, or null if it can. */
export const findDefect = ({ title, description }: Posting) => {
  if (title === "") return "no title"
  if (title.includes("\uFFFD") || description.includes("\uFFFD\uFFFD\uFFFD"))
    return "not UTF-8 text"
  if (title.length > SOURCE_LIMITS.titleLength) {
    return `the title is longer than ${SOURCE_LIMITS.titleLength} characters`
  }
  if (!/\p{L}/u.test(description)) return "no description"
  return description.length > SOURCE_LIMITS.descriptionLength
    ? `the description is longer than ${SOURCE_LIMITS.descriptionLength} characters`
    : null
}

export const toJobFields = ({ pay, ...posting }: Posting, workplace: Workplace) => ({
  ...workplace,
  title: posting.title,
  company: posting.company,
  description: posting.description,
  listedSkills: posting.skills,
  jobTypes: readJobTypes(posting.title, posting.employmentType),
  budgetMin: pay?.min ?? null,
  budgetMax: pay?.max ?? null,
  // A workplace in Egypt pays in pounds unless it says otherwise.
  currency: pay ? (pay.currency ?? (workplace.city && "EGP")) : null,
  payPeriod: pay?.period ?? null,
  originalUrl: posting.url,
})

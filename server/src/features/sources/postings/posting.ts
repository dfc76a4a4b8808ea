import type { Pay } from "#language/pay.ts"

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

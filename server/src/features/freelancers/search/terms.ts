import { listContentStems } from "#language/index.ts"
import { listNameKeys } from "./nameKey.ts"

/** Every published profile has this term. */
export const EVERYONE_TERM = "everyone"

/** Profiles whose main work needs no visit have this term. */
export const REMOTE_TERM = "remote"

export const toConceptTerm = (conceptId: string) => `c:${conceptId}`

export const listNameTerms = (name: string) => listNameKeys(name).map((key) => `n:${key}`)

/** Like `listNameTerms`, but the first word matches only a given name. */
export const listFullNameTerms = (name: string) =>
  listNameTerms(name).map((term, index) => (index === 0 ? `g${term}` : term))

export const listWordTerms = (text: string) => listContentStems(text).map((stem) => `w:${stem}`)

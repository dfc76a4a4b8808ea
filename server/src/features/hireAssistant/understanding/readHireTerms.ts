import { createTermReader, type Term } from "#language/index.ts"
import { HIRE_CUE_PHRASES, type HireCue } from "./cues.ts"
import { WORK_PHRASES } from "./workPhrases.ts"

export type HireTerm = Term<HireCue>
type WorkMeaning = (typeof WORK_PHRASES)[number]["value"]

/** The pronoun that Egyptians attach to a verb: «يترجملي», «يصورنا», "ysawarly". */
const PRONOUN_SUFFIX =
  /(?<=(?:^|\s)و?ي\p{L}{3,8})(?:ل?(?:نا|ها|هم)|ل[يىه]|ن[يى])(?!\p{L})|(?<=\by\w{4,10})(?:l[yio]|l?e?[nh]a|n[yi])\b/giu

const readTerms = createTermReader<HireCue | WorkMeaning>([...HIRE_CUE_PHRASES, ...WORK_PHRASES])

export const blankMatches = (text: string, pattern: RegExp) =>
  text.replace(pattern, (match) => " ".repeat(match.length))

export const readHireTerms = (text: string): HireTerm[] =>
  readTerms(blankMatches(text, PRONOUN_SUFFIX))

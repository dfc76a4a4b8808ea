import type { PhraseMatch } from "../matching/phraseMatcher.ts"
import type { Token } from "../text/tokenize.ts"
import type { ConceptSense } from "./conceptPhrases.ts"

export type TitleMatch = PhraseMatch<ConceptSense>

export type Finding = [conceptId: string, confidence: number]

export const CONFIDENCE = { certain: 1, likely: 0.88, secondary: 0.68, setting: 0.55 }

export const hasClauseBreak = (tokens: Token[], firstIndex: number, lastIndex: number) =>
  tokens.slice(firstIndex + 1, lastIndex + 1).some((token) => token.startsClause)

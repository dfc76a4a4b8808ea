import { detectMainScript } from "@sekka/contract"
import { range, uniq } from "es-toolkit"
import { createPhraseMatcher, detectLanguage, isStopWord, tokenize } from "#language/index.ts"
import { COSTS } from "#language/matching/candidates.ts"
import type { PhraseEntry } from "#language/matching/phraseMatcher.ts"

type RewriteRule = [pattern: RegExp, replacement: string]

/** Below `COSTS.typo`: in free speech, a guessed spelling is usually another word. */
const MAX_COST = COSTS.typo - 0.01

/** Attached pronouns and tense endings: «صفحتي», «يرسمها», "leaking", "ysawarly". */
const SUFFIX_RULES: RewriteRule[] = [
  [/(?<=.{2})ت(?:ي|نا|ها|هم|ه|ين)$/, "ه"],
  [/(?<=.{3})(?:ي|نا|ها|هم|ه|وا|و)$/, ""],
  [/(?<=.{3})(?:ها|هو|و)?(?:ل(?:ي|نا|ها|هم|ه)|ني)$/, ""],
  [/(?<=.{3})(?:ed|ing)$/, ""],
  [/(?<=.{2})(?:ed|ing)$/, "e"],
  [/(.)\1(?:ed|ing)$/, "$1"],
]
const FRANCO_SUFFIX_RULES: RewriteRule[] = [
  [/(?<=.{3})e?t(?:[yio]|e?[nh]a)?$/, "a"],
  [/(?<=.{4})(?:[yio]|e?[nh]a|hom)$/, ""],
  [/(?<=.{4})(?:l[yio]|le?[nh]a|n[yi])$/, ""],
]

/** Person, tense and passive markers, rewritten to the «يفعل» form: «بتنقط», «هصور», «تتدهن». */
const VERB_RULES: RewriteRule[] = [
  [/^و?(?:[به]?[يتنا]|[به])(?=.{3})/, "ي"],
  [/^و?[به]?[يتا]ت(?=.{3})/, "ي"],
  [/^و?(.{2,4}[^ا])ت$/, "ي$1"],
]
const FRANCO_VERB_RULES: RewriteRule[] = [[/^(?:(?:b[ei]?|ha)?[ytn][ei]?|[bh]?a)(?=.{4})/, "ye"]]

const applyRules = (word: string, rules: RewriteRule[]) => [
  word,
  ...rules.flatMap(([pattern, replacement]) =>
    pattern.test(word) ? word.replace(pattern, replacement) : [],
  ),
]

const listBaseForms = (word: string, isFrancoText: boolean) =>
  applyRules(word, isFrancoText ? FRANCO_SUFFIX_RULES : SUFFIX_RULES).flatMap((form) =>
    applyRules(form, isFrancoText ? FRANCO_VERB_RULES : VERB_RULES),
  )

export const isFranco = (text: string) =>
  detectMainScript(text) === "en" && detectLanguage(text) === "ar"

/**
 * Creates a function that finds phrases in free speech, whatever their conjugation or attached
 * pronouns. In `entries`, nouns are singular and Arabic verbs have the «يفعل» form. A phrase
 * may be returned more than once for the same words.
 */
export const createColloquialMatcher = <Value>(entries: PhraseEntry<Value>[]) => {
  const { findMatches, lexicon } = createPhraseMatcher(entries)

  return (text: string, isFrancoText = isFranco(text)) => {
    const mode = isFrancoText ? "query" : "prose"
    const isListed = (word: string) =>
      lexicon.findCandidates(word, mode).some(({ cost, isLoose }) => cost <= MAX_COST && !isLoose)
    const tokens = tokenize(text).map((token) => {
      const baseForms = isStopWord(token.text) ? [] : listBaseForms(token.text, isFrancoText)
      return { ...token, forms: uniq(baseForms).filter(isListed) }
    })

    // A word can be a form of several listed words, so each pass reads the next form of every word.
    const passCount = Math.max(1, ...tokens.map(({ forms }) => forms.length))
    return range(passCount)
      .flatMap((pass) =>
        findMatches(
          tokens.map(({ forms, ...token }) => ({
            ...token,
            text: forms[pass] ?? forms[0] ?? token.text,
          })),
          mode,
        ),
      )
      .filter(({ cost, startIndex, endIndex }) => cost <= MAX_COST * (endIndex - startIndex))
  }
}

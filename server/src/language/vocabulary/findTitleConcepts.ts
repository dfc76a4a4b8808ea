import { once, range } from "es-toolkit"
import { createMultiIndex } from "../matching/multiIndex.ts"
import { splitPhraseWords, type PhraseMatch } from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { stemWord } from "../text/stem.ts"
import { tokenize, type Token } from "../text/tokenize.ts"
import { CONCEPT_PHRASES, type ConceptSense } from "./conceptPhrases.ts"
import { getConceptMatcher } from "./findConcepts.ts"
import { getAncestorIds } from "./vocabulary.ts"

type Match = PhraseMatch<ConceptSense>

const CONFIDENCE = { certain: 1, reordered: 0.95, doubtful: 0.65 }

const getScatteredPhraseIndex = once(() => {
  const phrases = CONCEPT_PHRASES.filter(({ value }) => value.entry.kind === "occupation")
    .map(({ phrase, value }) => ({
      id: value.entry.id,
      stems: splitPhraseWords(phrase).map(stemWord),
    }))
    .filter(({ stems }) => stems.length > 1)
  return createMultiIndex(phrases, ({ stems }) => stems.slice(0, 1))
})

/** Finds occupations whose words are apart or out of order: "Accountant (Cost)". */
const findScatteredOccupations = (tokens: Token[], matches: Match[]) => {
  const stems = tokens.map((token) => stemWord(token.text))
  const claimedStems = matches
    .filter((match) => match.endIndex - match.startIndex > 1)
    .flatMap((match) => range(match.startIndex, match.endIndex).map((index) => stems[index]))
  return stems
    .flatMap(getScatteredPhraseIndex())
    .filter((phrase) => phrase.stems.every((stem) => stems.includes(stem)))
    .map((phrase) => {
      const isContested = phrase.stems.some((stem) => claimedStems.includes(stem))
      return { id: phrase.id, confidence: isContested ? CONFIDENCE.doubtful : CONFIDENCE.reordered }
    })
}

/** Returns what a job title names, each concept with a confidence from 0 to 1. */
export const findTitleConcepts = (title: string) => {
  const tokens = tokenize(title)
  const matches = selectBestMatches(getConceptMatcher().findMatches(tokens, "title"))
  const hasPlainOccupation = matches.some(
    ({ value }) => value.entry.kind === "occupation" && !value.isAmbiguous,
  )
  const findings = [
    ...matches.map(({ value }) => ({
      id: value.entry.id,
      confidence:
        value.isAmbiguous && hasPlainOccupation ? CONFIDENCE.doubtful : CONFIDENCE.certain,
    })),
    ...findScatteredOccupations(tokens, matches),
  ]
  const impliedIds = findings
    .filter(({ confidence }) => confidence > CONFIDENCE.doubtful)
    .flatMap(({ id }) => getAncestorIds(id))

  const confidenceById = new Map<string, number>()
  for (const { id, confidence } of findings.filter(({ id }) => !impliedIds.includes(id))) {
    confidenceById.set(id, Math.max(confidence, confidenceById.get(id) ?? 0))
  }
  return confidenceById
}

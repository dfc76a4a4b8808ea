import {
  countBy,
  groupBy,
  maxBy,
  once,
  orderBy,
  partition,
  sortBy,
  sumBy,
  uniqBy,
} from "es-toolkit"
import { min } from "es-toolkit/compat"
import { createColloquialMatcher } from "#features/coach/understanding/colloquialMatcher.ts"
import { areOverlapping } from "#features/coach/understanding/findCues.ts"
import { splitPhrases, type PhraseMatch } from "#language/index.ts"
import { blankMatches } from "../readHireTerms.ts"
import { BUSINESS_SITUATIONS } from "./business.ts"
import { CREATIVE_SITUATIONS } from "./creative.ts"
import { HOME_SITUATIONS } from "./home.ts"
import { PERSONAL_SITUATIONS } from "./personal.ts"
import { REQUEST } from "./situation.ts"

/** Subtracted from a score for each word between the nearest subject and sign. */
const DISTANCE_PENALTY = 0.04
/** A guess takes several words, or a subject that at most three situations share. */
const MIN_GUESS_WEIGHT = 1.25
const MIN_GUESS_SUBJECT_WEIGHT = 0.55
/** These complete a situation but, being in most messages, add nothing to its weight. */
const REQUEST_PHRASES = splitPhrases(REQUEST)

/** What the hirer deals in is not the work: «محل موبايلات», "furniture shop". */
const MERCHANDISE =
  /(?<=(?:محل|براند|شرك[ةه]|مصنع|معرض|ورش[ةه]|ma7al|sherket|masna3) )(?<!ال\S+ )(?!و|we? |عا[يو]ز|محتاج)\S+|\b\w+(?<!online|my|our|\ba|the)(?= (?:shop|brand|company|factory|showroom|business)\b)/gi

export const SITUATIONS = [
  ...HOME_SITUATIONS,
  ...BUSINESS_SITUATIONS,
  ...CREATIVE_SITUATIONS,
  ...PERSONAL_SITUATIONS,
]

export type SituationWord = PhraseMatch<{ situationIndex: number; isSubject: boolean }>

export interface SituationMatch {
  conceptId: string
  words: SituationWord[]
}

const getMatcher = once(() =>
  createColloquialMatcher(
    SITUATIONS.flatMap(([, subjects, signs], situationIndex) =>
      [subjects, signs].flatMap((phrases) =>
        splitPhrases(phrases).map((phrase) => ({
          phrase,
          value: { situationIndex, isSubject: phrases === subjects },
        })),
      ),
    ),
  ),
)

export const findSituationWords = (text: string, isFrancoText: boolean): SituationWord[] =>
  getMatcher()(blankMatches(text, MERCHANDISE), isFrancoText)

export const isSubject = ({ value }: SituationWord) => value.isSubject

/** Returns the number of words from a subject to the nearest sign, or Infinity without both. */
const measureDistance = (words: SituationWord[]) => {
  const [subjects, signs] = partition(words, isSubject)
  const distances = subjects.flatMap((subject) =>
    signs
      .filter((sign) => !areOverlapping(subject, sign))
      .map((sign) => Math.abs(sign.startIndex - subject.startIndex)),
  )
  return min(distances) ?? Infinity
}

/** Keeps the longest phrase that a situation has at each position. */
const listDistinctWords = (words: SituationWord[]) =>
  uniqBy(
    orderBy(words, ["end"], ["desc"]),
    ({ start, value }) => `${start} ${value.situationIndex}`,
  )

/** A word that several situations share weighs less in each. */
const weighSituations = (words: SituationWord[]) => {
  const situationCounts = countBy(listDistinctWords(words), ({ start }) => start)
  const getWeight = ({ phrase, start, startIndex, endIndex }: SituationWord) =>
    REQUEST_PHRASES.includes(phrase)
      ? 0
      : (endIndex - startIndex) / Math.sqrt(situationCounts[start] ?? 1)

  const wordsBySituation = groupBy(words, ({ value }) => value.situationIndex)
  return SITUATIONS.map(([conceptId], index) => {
    const ownWords = wordsBySituation[index] ?? []
    const weight = sumBy(listDistinctWords(ownWords), getWeight)
    const subjectWeight = sumBy(listDistinctWords(ownWords.filter(isSubject)), getWeight)
    return {
      conceptId,
      words: ownWords,
      weight,
      subjectWeight,
      distance: measureDistance(ownWords),
    }
  })
}

/** Returns the situations of which `words` hold both a subject and a sign, likeliest first. */
export const rankSituations = (words: SituationWord[]): SituationMatch[] =>
  sortBy(
    weighSituations(words).filter(({ distance }) => distance < Infinity),
    [({ weight, distance }) => distance * DISTANCE_PENALTY - weight],
  )

/** Returns the concept of a situation that has only its subjects or only its signs in `words`. */
export const guessConceptId = (words: SituationWord[]) =>
  maxBy(
    weighSituations(words).filter(
      ({ weight, subjectWeight }) =>
        weight >= MIN_GUESS_WEIGHT || subjectWeight >= MIN_GUESS_SUBJECT_WEIGHT,
    ),
    ({ weight, subjectWeight }) => weight + subjectWeight,
  )?.conceptId

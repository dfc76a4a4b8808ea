import { crc32 } from "node:zlib"
import { intersection } from "es-toolkit"
import { readWorkplace, type Workplace } from "#features/jobs/workplace/readWorkplace.ts"
import { normalizeText } from "#language/patterns.ts"
import type { Posting } from "../postings/posting.ts"
import { toCompanyKey } from "./vacancyKey.ts"

/** What tells apart two postings with the same title and employer. */
export interface VacancyTraits {
  site: string
  isAnonymous: boolean
  workplace: Workplace
  maxPay: number | null
  /** The smallest hashes of the description's words: a bottom-k MinHash. */
  sketch: number[]
}

const SKETCH_SIZE = 32
const MIN_SIMILARITY = 0.5
const MIN_ANONYMOUS_SIMILARITY = 0.8
const MIN_ANONYMOUS_WORD_COUNT = 15

const takeSmallest = (hashes: Iterable<number>) => [
  ...Uint32Array.from(new Set(hashes)).sort().subarray(0, SKETCH_SIZE),
]

const toSketch = (description: string) => {
  const words = new Set(normalizeText(description).text.match(/[\p{L}\d]+/gu))
  return takeSmallest([...words].map((word) => crc32(word)))
}

/** Estimates the Jaccard similarity of the two descriptions' words. */
const estimateSimilarity = (left: number[], right: number[]) => {
  const sample = takeSmallest([...left, ...right])
  return intersection(intersection(left, right), sample).length / sample.length
}

export const toVacancyTraits = (posting: Posting, sourceId: string | null): VacancyTraits => ({
  site: sourceId ?? (posting.url ? new URL(posting.url).host : ""),
  isAnonymous: toCompanyKey(posting.company) === "",
  workplace: readWorkplace(posting),
  maxPay: posting.pay?.max ?? null,
  sketch: toSketch(posting.description),
})

export const listCities = ({ city, otherCities }: Workplace) => (city ? [city, ...otherCities] : [])

const isIneligible = ({ workplace }: VacancyTraits) => workplace.eligibility === "ineligible"

/** Compares two postings that have the same vacancy key. */
export const isSameVacancy = (left: VacancyTraits, right: VacancyTraits) => {
  if (isIneligible(left) !== isIneligible(right)) return false
  const isSameSite = left.site === right.site
  if (isSameSite && left.maxPay !== right.maxPay) return false

  const similarity = estimateSimilarity(left.sketch, right.sketch)
  if (left.isAnonymous) {
    return similarity >= MIN_ANONYMOUS_SIMILARITY && left.sketch.length >= MIN_ANONYMOUS_WORD_COUNT
  }
  // Each site may word the same employer's vacancy in its own way.
  const sharedCities = intersection(listCities(left.workplace), listCities(right.workplace))
  const isCrossPosted = !isSameSite && sharedCities.length > 0
  return isCrossPosted || similarity >= MIN_SIMILARITY
}

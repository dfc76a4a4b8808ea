import { groupBy } from "es-toolkit"
import type { PhraseMatch } from "./phraseMatcher.ts"

/** Makes one long phrase worth more than the same words matched as shorter phrases. */
const LENGTH_EXPONENT = 1.4

interface Selection<Value> {
  score: number
  lastMatch?: PhraseMatch<Value>
  previous?: Selection<Value>
}

const scoreMatch = ({ startIndex, endIndex, cost }: PhraseMatch<unknown>) =>
  (endIndex - startIndex) ** LENGTH_EXPONENT - cost

/**
 * Chooses the matches that explain the most text without overlapping, in order of position.
 * Among equally good matches of the same words, the first in `matches` wins.
 */
export const selectBestMatches = <Value>(matches: PhraseMatch<Value>[]) => {
  const matchesByEndIndex = groupBy(matches, (match) => match.endIndex)
  const lastIndex = matches.reduce((max, match) => Math.max(max, match.endIndex), 0)

  let best: Selection<Value> = { score: 0 }
  const bestByEndIndex = [best]
  for (let endIndex = 1; endIndex <= lastIndex; endIndex++) {
    for (const match of matchesByEndIndex[endIndex] ?? []) {
      const previous = bestByEndIndex[match.startIndex]
      const score = (previous?.score ?? 0) + scoreMatch(match)
      if (score > best.score) best = { score, lastMatch: match, previous }
    }
    bestByEndIndex.push(best)
  }

  const selected: PhraseMatch<Value>[] = []
  for (let step: Selection<Value> | undefined = best; step?.lastMatch; step = step.previous) {
    selected.push(step.lastMatch)
  }
  return selected.reverse()
}

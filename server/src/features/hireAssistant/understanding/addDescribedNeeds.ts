import { uniqBy } from "es-toolkit"
import { areOverlapping } from "#features/coach/understanding/findCues.ts"
import { isService } from "#features/freelancers/search/workConcepts.ts"
import { getOccupationIdsUsingSkill, type Span } from "#language/index.ts"
import { MAX_NEED_COUNT } from "../hireRequest.ts"
import { isRequestCue } from "./cues.ts"
import { isConjunction } from "./listMentions.ts"
import type { HireTerm } from "./readHireTerms.ts"
import type { NamedNeed } from "./selectNeeds.ts"
import { isSubject, rankSituations, type SituationWord } from "./situations/findSituations.ts"

type FoundNeed = Pick<NamedNeed, "conceptId"> & Partial<NamedNeed>

const overlapsAny = (span: Span, spans: Span[]) =>
  spans.some((other) => areOverlapping(span, other))

const coversSpan = (words: Span[], { start, end }: Span) =>
  [start, end - 1].every((offset) => overlapsAny({ start: offset, end: offset + 1 }, words))

/** A plumber and a leak repair are one need. */
const isSameWork = (firstId: string, secondId: string) =>
  getOccupationIdsUsingSkill(firstId).includes(secondId) ||
  getOccupationIdsUsingSkill(secondId).includes(firstId)

/** Splits the message at each "and", leaving out what sets the scene before "I need". */
const listConjuncts = (terms: HireTerm[], text: string): Span[] => {
  const requestStart = terms.find(({ type }) => type === "request")?.start ?? 0
  const conjunctions = terms.filter(
    (term) => term.start > requestStart && isConjunction(term, text),
  )
  const starts = [requestStart, ...conjunctions.map(({ start }) => start)]
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? text.length }))
}

/** "A website where customers can order" is an online store. */
const narrowNeed = (need: NamedNeed, words: SituationWord[], conjuncts: Span[]): NamedNeed => {
  // A service is already specific, so only the words next to it can change it.
  const ownConjuncts = conjuncts.filter((conjunct) => areOverlapping(conjunct, need.span))
  const contextWords = isService(need.conceptId)
    ? words.filter((word) => overlapsAny(word, ownConjuncts))
    : words
  const situation = rankSituations(contextWords).find((match) => coversSpan(match.words, need.span))
  return { ...need, conceptId: (situation ?? need).conceptId }
}

/** Combines the work that a message names with the work that it describes, such as a dripping tap. */
export const addDescribedNeeds = (
  namedNeeds: NamedNeed[],
  words: SituationWord[],
  terms: HireTerm[],
  text: string,
) => {
  const situations = rankSituations(words)
  const conjuncts = listConjuncts(terms, text)
  const requestCues = terms.filter(({ type }) => isRequestCue(type))
  const contentWords = words.filter((word) => !overlapsAny(word, requestCues))

  const [likeliest] = situations
  // Work that is only mentioned gives way to a situation, unless another situation bears it out.
  const confirmedNeeds = namedNeeds.some(({ isExplicit }) => isExplicit)
    ? namedNeeds
    : namedNeeds.filter(
        (need) => !likeliest || situations.some(({ conceptId }) => conceptId === need.conceptId),
      )
  const needs: FoundNeed[] =
    likeliest && confirmedNeeds.length === 0
      ? [likeliest]
      : confirmedNeeds.map((need) => narrowNeed(need, contentWords, conjuncts))

  // A conjunct that says nothing of those needs may describe another.
  const usedWords = needs.flatMap(
    (need) => situations.find(({ conceptId }) => conceptId === need.conceptId)?.words ?? [],
  )
  const needSpans = [...needs.flatMap(({ span }) => span ?? []), ...usedWords.filter(isSubject)]
  const unusedWords = words.filter((word) => !isSubject(word) || !overlapsAny(word, usedWords))
  const furtherNeeds: FoundNeed[] = conjuncts
    .filter((conjunct) => !overlapsAny(conjunct, needSpans))
    .flatMap((conjunct) =>
      rankSituations(unusedWords.filter((word) => areOverlapping(word, conjunct))).slice(0, 1),
    )
    .filter(({ conceptId }) => needs.every((need) => !isSameWork(need.conceptId, conceptId)))

  return uniqBy([...needs, ...furtherNeeds], ({ conceptId }) => conceptId)
    .slice(0, MAX_NEED_COUNT)
    .map(({ conceptId, detailIds = [] }) => ({ conceptId, detailIds }))
}

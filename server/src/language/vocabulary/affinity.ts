import { memoize } from "es-toolkit"
import {
  getAncestorIds,
  getConcept,
  getDescendantIds,
  getOccupationIdsUsingSkill,
  getRelatedIds,
  getTradeId,
  type VocabularyEntry,
} from "./vocabulary.ts"

const AFFINITY = {
  same: 1,
  narrower: 0.95,
  occupationOfSkill: 0.8,
  skillOfOccupation: 0.6,
  related: 0.5,
  narrowerThanRelated: 0.42,
  broader: 0.45,
  sibling: 0.33,
  sameTrade: 0.2,
}

const RANK_DECAY = 0.88

/**
 * Returns how strongly a skill points to an occupation, from 0 to 1. It is highest for the
 * occupation's first skill, and falls for one that many trades share, as they do Excel.
 */
export const getSkillTypicality = (skillId: string, occupationId: string) => {
  const rank = getConcept(occupationId)?.skillIds.indexOf(skillId) ?? -1
  if (rank < 0) return 0
  const tradeCount = new Set(getOccupationIdsUsingSkill(skillId).map(getTradeId)).size
  return RANK_DECAY ** rank / Math.cbrt(tradeCount)
}

const listNeighbors = (entry: VocabularyEntry): [string, number][] => {
  const withAffinity = (ids: string[], affinity: number) =>
    ids.map((id): [string, number] => [id, affinity])
  const relatedIds = entry.kind === "trade" ? [] : getRelatedIds(entry.id)
  return [
    [entry.id, AFFINITY.same],
    ...withAffinity(getDescendantIds(entry.id), AFFINITY.narrower),
    ...withAffinity(relatedIds, AFFINITY.related),
    ...withAffinity(relatedIds.flatMap(getDescendantIds), AFFINITY.narrowerThanRelated),
    ...getAncestorIds(entry.id).flatMap((id, depth) =>
      withAffinity([id], AFFINITY.broader / (depth + 1)),
    ),
    ...withAffinity(entry.parentId ? getDescendantIds(entry.parentId) : [], AFFINITY.sibling),
    ...withAffinity(
      entry.kind === "occupation" ? getDescendantIds(entry.tradeId) : [],
      AFFINITY.sameTrade,
    ),
    ...entry.skillIds.flatMap((id) =>
      withAffinity([id], AFFINITY.skillOfOccupation * getSkillTypicality(id, entry.id)),
    ),
    ...getOccupationIdsUsingSkill(entry.id).flatMap((id) =>
      withAffinity([id], AFFINITY.occupationOfSkill * getSkillTypicality(entry.id, id)),
    ),
  ]
}

const getEntryAffinities = memoize((entry: VocabularyEntry): ReadonlyMap<string, number> => {
  const weakestFirst = listNeighbors(entry).sort(([, first], [, second]) => first - second)
  return new Map(weakestFirst)
})

/** Returns how well each other concept answers a request for `id`, from 0 to 1. */
export const getAffinities = (id: string): ReadonlyMap<string, number> => {
  const entry = getConcept(id)
  return entry ? getEntryAffinities(entry) : new Map()
}

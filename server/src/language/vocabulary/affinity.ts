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

type Neighbor = [id: string, affinity: number]

const AFFINITY = {
  narrower: 0.96,
  occupationOfSkill: 0.88,
  serviceOfOccupation: 0.85,
  skillOfOccupation: 0.6,
  mutuallyRelated: 0.56,
  related: 0.48,
  narrowerThanRelated: 0.42,
  broader: 0.5,
  sibling: 0.36,
  sameTrade: 0.2,
}

const RANK_DECAY = 0.9

/** Past this many descendants, as "engineer" has, sharing a parent says little. */
const MAX_CLOSE_FAMILY_SIZE = 20
const LARGE_FAMILY_FACTOR = 0.65

/**
 * Returns how strongly a skill points to an occupation, from 0 to 1. It is highest for the
 * occupation's first skill, and falls for one that many trades share, as they do Excel.
 */
export const getSkillTypicality = (skillId: string, occupationId: string) => {
  const rank = getConcept(occupationId)?.skillIds.indexOf(skillId) ?? -1
  if (rank < 0) return 0
  if (getTradeId(skillId) === getTradeId(occupationId)) return RANK_DECAY ** rank
  const tradeIds = new Set([skillId, ...getOccupationIdsUsingSkill(skillId)].map(getTradeId))
  return RANK_DECAY ** rank / Math.sqrt(tradeIds.size)
}

const withAffinity = (ids: string[], affinity: number) => ids.map((id): Neighbor => [id, affinity])

const scaleNeighbors = (neighbors: Neighbor[], factor: number) =>
  neighbors.map(([id, affinity]): Neighbor => [id, affinity * factor])

const listFamily = ({ id, parentId }: VocabularyEntry): Neighbor[] => {
  const siblingIds = parentId ? getDescendantIds(parentId) : []
  const relatives = [
    ...getAncestorIds(id).map((ancestorId, depth): Neighbor => [
      ancestorId,
      AFFINITY.broader / (depth + 1),
    ]),
    ...withAffinity(siblingIds, AFFINITY.sibling),
  ]
  return [
    [id, 1],
    ...withAffinity(getDescendantIds(id), AFFINITY.narrower),
    ...scaleNeighbors(
      relatives,
      siblingIds.length > MAX_CLOSE_FAMILY_SIZE ? LARGE_FAMILY_FACTOR : 1,
    ),
  ]
}

const listRelated = (entry: VocabularyEntry): Neighbor[] => {
  const relatedIds = getRelatedIds(entry.id)
  const mutualIds = entry.listedRelatedIds.filter((id) =>
    getConcept(id)?.listedRelatedIds.includes(entry.id),
  )
  return [
    ...withAffinity(mutualIds, AFFINITY.mutuallyRelated),
    ...withAffinity(relatedIds, AFFINITY.related),
    ...withAffinity(relatedIds.flatMap(getDescendantIds), AFFINITY.narrowerThanRelated),
  ]
}

const listTypicalSkills = (occupation: VocabularyEntry) =>
  occupation.skillIds.map((skillId): Neighbor => {
    const isService = getConcept(skillId)?.skillType === "service"
    const affinity = isService ? AFFINITY.serviceOfOccupation : AFFINITY.skillOfOccupation
    return [skillId, affinity * getSkillTypicality(skillId, occupation.id)]
  })

/** Asking for a skill is asking for the occupations built on it, and less so for their neighbors. */
const listOccupationsOfSkill = (skillId: string) =>
  getOccupationIdsUsingSkill(skillId)
    .flatMap((id) => getConcept(id) ?? [])
    .flatMap((occupation) => {
      const typicality = getSkillTypicality(skillId, occupation.id)
      const neighbors: Neighbor[] =
        typicality === 1
          ? [...listFamily(occupation), ...listRelated(occupation)]
          : [[occupation.id, 1]]
      return scaleNeighbors(neighbors, AFFINITY.occupationOfSkill * typicality ** 2)
    })

const listNeighbors = (entry: VocabularyEntry): Neighbor[] => {
  switch (entry.kind) {
    case "trade":
      return listFamily(entry)
    case "skill":
      return [...listFamily(entry), ...listRelated(entry), ...listOccupationsOfSkill(entry.id)]
    case "occupation":
      return [
        ...listFamily(entry),
        ...listRelated(entry),
        ...listTypicalSkills(entry),
        ...withAffinity(getDescendantIds(entry.tradeId), AFFINITY.sameTrade),
      ]
  }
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

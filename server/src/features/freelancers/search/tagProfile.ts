import { mapValues, uniq } from "es-toolkit"
import { findConcepts, getAncestorIds, getConcept, getTradeId } from "#language/index.ts"
import type { ProfileRow, WorkTags } from "../tables.ts"
import {
  isDefiningService,
  isInPersonWork,
  listProviderIds,
  listTypicalServiceIds,
} from "./workConcepts.ts"

/** How sure it is that a freelancer does some work. */
export const FIT = {
  /** Named in the skills, the headline or a service. */
  stated: 3,
  /** Named in a caption, or the occupation that sells a stated service. */
  implied: 2,
  /** Named in the bio, or typical of a stated occupation or tool. */
  likely: 1,
} as const

export interface ProfileText extends Pick<ProfileRow, "headline" | "bio" | "skills" | "services"> {
  captionsByImageId: Record<string, string>
}

const findConceptIds = (text: string, mode: "title" | "prose") =>
  uniq(findConcepts(text, mode).map(({ id }) => id))

const getProviderFit = (skillId: string, occupationId: string) => {
  if (isDefiningService(skillId, occupationId)) return FIT.stated
  return getConcept(skillId)?.skillType === "service" ? FIT.implied : FIT.likely
}

const computeFits = (statedIds: string[], captionIds: string[], bioIds: string[]) => {
  const fitByConceptId = new Map<string, number>()
  const raiseFit = (conceptId: string, fit: number) => {
    for (const id of [conceptId, ...getAncestorIds(conceptId)])
      fitByConceptId.set(id, Math.max(fit, fitByConceptId.get(id) ?? 0))
  }

  for (const statedId of statedIds) {
    raiseFit(statedId, FIT.stated)
    for (const id of listProviderIds(statedId)) raiseFit(id, getProviderFit(statedId, id))
    for (const id of listTypicalServiceIds(statedId)) raiseFit(id, FIT.likely)
  }
  for (const id of captionIds) raiseFit(id, FIT.implied)
  for (const id of bioIds) raiseFit(id, FIT.likely)
  return fitByConceptId
}

/** Works out which concepts of the vocabulary a profile offers, and how surely. */
export const tagProfile = ({ headline, bio, skills, services, captionsByImageId }: ProfileText) => {
  // Free text also names clients' businesses: "Logo for a pharmacy" does not make a pharmacist.
  const ownTradeIds = new Set(skills.map(getTradeId))
  const isOwnTrade = (conceptId: string) => ownTradeIds.has(getTradeId(conceptId))
  const findOfferedIds = (title: string) => {
    const conceptIds = findConceptIds(title, "title")
    return conceptIds.some(isOwnTrade) ? conceptIds.filter(isOwnTrade) : conceptIds.slice(0, 1)
  }

  const workTags: WorkTags = {
    services: services.map(({ name }) => findOfferedIds(name)),
    samples: mapValues(captionsByImageId, (caption) =>
      findConceptIds(caption, "title").filter(isOwnTrade),
    ),
  }
  const statedIds = uniq([...findOfferedIds(headline), ...skills, ...workTags.services.flat()])
  const bioIds = findConceptIds(bio, "prose").filter(isOwnTrade)

  return {
    workTags,
    fitByConceptId: computeFits(statedIds, Object.values(workTags.samples).flat(), bioIds),
    worksRemotely: !statedIds.slice(0, 1).some(isInPersonWork),
  }
}

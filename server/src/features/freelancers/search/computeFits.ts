import { getAncestorIds, getOccupationIdsUsingSkill, isKindOf } from "#language/index.ts"
import { isOccupation, isService, listProviderIds, listTypicalServiceIds } from "./workConcepts.ts"

/** How sure it is that a freelancer does some work. */
export const FIT = {
  /** Named in the skills, the headline or a service. */
  stated: 3,
  /** Named in a caption, or the occupation that sells a stated service. */
  implied: 2,
  /** Named in the bio, or typical of a stated occupation or tool. */
  likely: 1,
} as const

interface Mentions {
  statedIds: string[]
  captionIds: string[]
  bioIds: string[]
}

/** Returns the fit of every concept under which a profile can be found. */
export const computeFits = ({ statedIds, captionIds, bioIds }: Mentions) => {
  const fitByConceptId = new Map<string, number>()
  const raiseFit = (conceptIds: string[], fit: number) => {
    for (const id of [...conceptIds, ...conceptIds.flatMap(getAncestorIds)])
      fitByConceptId.set(id, Math.max(fit, fitByConceptId.get(id) ?? 0))
  }
  raiseFit(statedIds, FIT.stated)

  // Language lessons from an English teacher say nothing about other teachers' work.
  const isStated = (id: string) => fitByConceptId.get(id) === FIT.stated
  for (const skillId of statedIds) {
    const providerIds = listProviderIds(skillId)
    if (providerIds.some(isStated)) continue
    if (isService(skillId)) raiseFit(providerIds, FIT.implied)
    else if (providerIds.length === 1) raiseFit(providerIds, FIT.likely)
  }

  const narrowestOccupationIds = statedIds.filter(
    (id) =>
      isOccupation(id) && !statedIds.some((otherId) => otherId !== id && isKindOf(otherId, id)),
  )
  raiseFit(narrowestOccupationIds.flatMap(listTypicalServiceIds), FIT.likely)

  // "Bedroom lighting" under an electrician's photo does not offer bedroom furniture.
  const suitsOccupation = (skillId: string) =>
    getOccupationIdsUsingSkill(skillId).some((id) => fitByConceptId.has(id))
  raiseFit(captionIds.filter(suitsOccupation), FIT.implied)
  raiseFit(bioIds.filter(suitsOccupation), FIT.likely)
  return fitByConceptId
}

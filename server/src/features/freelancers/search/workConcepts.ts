import { getAncestorIds, getConcept, getOccupationIdsUsingSkill } from "#language/index.ts"

export const isOccupation = (conceptId: string) => getConcept(conceptId)?.kind === "occupation"

export const isService = (conceptId: string) => getConcept(conceptId)?.skillType === "service"

/** Returns the services that an occupation typically sells, most characteristic first. */
export const listTypicalServiceIds = (occupationId: string) =>
  getConcept(occupationId)?.skillIds.filter(isService) ?? []

/** Returns the broadest occupations of which a skill is most characteristic: plumber for leak repair. */
export const listProviderIds = (skillId: string) => {
  const getRank = (occupationId: string) => getConcept(occupationId)?.skillIds.indexOf(skillId) ?? 0
  const occupationIds = getOccupationIdsUsingSkill(skillId)
  const bestRank = isService(skillId) ? Math.min(...occupationIds.map(getRank)) : 0
  const bestIds = occupationIds.filter((occupationId) => getRank(occupationId) === bestRank)
  return bestIds.filter(
    (id) => !getAncestorIds(id).some((ancestorId) => bestIds.includes(ancestorId)),
  )
}

/** Whether a service is what an occupation means to a client: logo design for a logo designer. */
export const isDefiningService = (serviceId: string, occupationId: string) =>
  isService(serviceId) && getConcept(occupationId)?.skillIds[0] === serviceId

/** Whether an occupation, or the occupation that sells a service, has to visit the client. */
export const isInPersonWork = (conceptId: string) => {
  const occupationIds = isOccupation(conceptId) ? [conceptId] : listProviderIds(conceptId)
  return occupationIds.length > 0 && occupationIds.every((id) => getConcept(id)?.isInPerson)
}

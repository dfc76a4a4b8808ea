import { addCalendarDays, type FreelancerCard } from "@sekka/contract"
import { foldText, getConcept, isKindOf } from "#language/index.ts"

/** Returns the price of the whole job, or null when only an hourly rate is known. */
export const getJobPrice = (card: FreelancerCard) =>
  card.matching_service?.price_egp ?? (card.rate_unit === "job" ? card.rate_egp : null)

/** Returns null when the deadline or the delivery time is unknown. */
export const meetsDeadline = (card: FreelancerCard, today: string, neededBy: string | null) => {
  const deliveryDays = card.matching_service?.delivery_days ?? null
  if (neededBy === null || deliveryDays === null) return null
  return addCalendarDays(today, deliveryDays) <= neededBy
}

export const findListedSkillId = (card: FreelancerCard, conceptId: string) =>
  card.skills.find((skillId) => isKindOf(skillId, conceptId))

/** Whether the profile itself names the work, as opposed to an occupation that usually does it. */
export const statesWork = (card: FreelancerCard, conceptId: string) =>
  card.matching_service !== null ||
  card.matching_sample_count > 0 ||
  findListedSkillId(card, conceptId) !== undefined

/** Whether the card names a tool or language, or an occupation of which it is typical. */
export const suggestsDetail = (card: FreelancerCard, detailId: string) => {
  const headline = foldText(card.headline)
  const names = Object.values(getConcept(detailId)?.name ?? {})
  return (
    card.skills.some((id) => id === detailId || getConcept(id)?.skillIds.includes(detailId)) ||
    names.some((name) => headline.includes(foldText(name)))
  )
}

import { findTitleConcepts, getAncestorIds, getConcept, getTradeId } from "#language/index.ts"

export const RELEVANCE = { named: 3, typical: 2, other: 1, commonplace: 0, misread: -1 } as const

const COMMONPLACE_SKILL_IDS = [
  "microsoft-office",
  "computer-skills",
  "word",
  "outlook",
  "reporting",
  "ai-tools",
]

/** Returns a function that rates how central a skill is to a job with this title. */
export const createSkillRater = (title: string) => {
  const titleIds = [...findTitleConcepts(title).keys()]
  const tradeIds = titleIds.map(getTradeId)
  const typicalIds = titleIds
    .flatMap((id) => [id, ...getAncestorIds(id)])
    .flatMap((id) => getConcept(id)?.skillIds ?? [])

  return (skillId: string | undefined) => {
    const skill = getConcept(skillId ?? "")
    if (!skill) return RELEVANCE.other
    if (titleIds.includes(skill.id)) return RELEVANCE.named
    if (COMMONPLACE_SKILL_IDS.includes(skill.id)) return RELEVANCE.commonplace
    if (typicalIds.includes(skill.id) || tradeIds.includes(skill.tradeId)) return RELEVANCE.typical
    // A receptionist who hands out brochures is not being asked for print design.
    return skill.skillType === "service" && titleIds.length > 0
      ? RELEVANCE.misread
      : RELEVANCE.other
  }
}

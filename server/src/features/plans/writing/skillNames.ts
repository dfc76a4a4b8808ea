import type { LocalizedText } from "@sekka/contract"
import { lowerFirst } from "es-toolkit"
import { joinNames } from "#features/requirements/joinNames.ts"
import type { LanguageRequirement, SkillRequirement } from "#features/requirements/requirement.ts"
import { getConcept } from "#language/index.ts"

const PROPER_NAME = /^.+[A-Z]|^(?:Arabic|English|Egyptian|Quran|Agile|Montessori)\b/
const GENERIC_TOOL_NAME =
  /^.[^A-Z]*(?:software|systems|tools|skills|servers|queues|licence|diploma|scripting|monitoring|walls| sale| aid)$/

export const getSkillType = ({ conceptIds: [conceptId = ""] }: SkillRequirement) =>
  getConcept(conceptId)?.skillType

/** Returns a skill's name as it reads inside a sentence: "journal entries", but "Excel". */
export const formatSkillName = (conceptId: string): LocalizedText | null => {
  const entry = getConcept(conceptId)
  if (!entry) return null
  const { name, skillType } = entry
  const isCommonNoun =
    skillType === "knowledge" || skillType === "service"
      ? !PROPER_NAME.test(name.en)
      : GENERIC_TOOL_NAME.test(name.en)
  return isCommonNoun ? { ...name, en: lowerFirst(name.en) } : name
}

/** Names the first of a requirement's alternatives, which keeps a step to one line. */
export const nameRequiredSkill = ({
  conceptIds: [conceptId = ""],
  label,
}: SkillRequirement | LanguageRequirement) => formatSkillName(conceptId) ?? label

/** "Excel and journal entries", or null when there are no names. */
export const joinFirstNames = (names: LocalizedText[], count: number) =>
  names.length === 0 ? null : joinNames(names.slice(0, count), "and")

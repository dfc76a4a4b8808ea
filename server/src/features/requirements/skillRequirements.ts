import type { LanguageLevel, LocalizedText } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import { findConcepts, getConcept, type Span, type VocabularyEntry } from "#language/index.ts"
import { isPreferredAt, type AdClause } from "./adSections.ts"
import { excerptClause } from "./clauses.ts"
import { joinNames } from "./joinNames.ts"
import { findLanguageLevel } from "./languageLevel.ts"
import { MAX_QUOTE_LENGTH, type LanguageRequirement, type SkillRequirement } from "./requirement.ts"

const MAX_NAMED_ALTERNATIVE_COUNT = 3
const OR_SEPARATOR = /^[\s,،]*(?:or|and\/or|[اأ]و)\s*$/i
const LIST_SEPARATOR = /^\s*[,،/]\s*$/
const SUBJECT =
  /(?:experience (?:in|with)|knowledge (?:of|in)|background in|understanding of|familiar(?:ity)? with|proficien(?:t|cy) in|خبر[ةه] (?:سابق[ةه] )?في|[إا]جاد[ةه]) (?!an? |the |all |similar|same|this|relevant|related|various|tools|using|working|how|نفس|المجال|القراء)((?:[\p{L}-]+ ){0,3}?[\p{L}-]+)(?=$|[,،(]| (?:and|or|is|are|to|for|in|with|such|including|like) | [و(])/iu

type Mention = Span & { entry: VocabularyEntry }

const findSkillMentions = (text: string) =>
  findConcepts(text, "prose").flatMap(({ id, start, end }): Mention[] => {
    const entry = getConcept(id)
    // Everyone claims the soft skills, so they say nothing about fit.
    return entry?.kind === "skill" && entry.skillType !== "soft" ? [{ entry, start, end }] : []
  })

/** Groups "Tableau, Looker or Power BI" into one choice. Every other mention stands alone. */
const groupAlternatives = (text: string, mentions: Mention[]) => {
  const groups: [Mention, ...Mention[]][] = []
  for (const mention of mentions.toReversed()) {
    const [nextGroup] = groups
    const separator = text.slice(mention.end, nextGroup?.[0].start)
    const continuesChoice = nextGroup && nextGroup.length > 1 && LIST_SEPARATOR.test(separator)
    if (nextGroup && (OR_SEPARATOR.test(separator) || continuesChoice)) nextGroup.unshift(mention)
    else groups.unshift([mention])
  }
  return groups
}

const describeLanguage = (name: LocalizedText, level: LanguageLevel) =>
  level === "fluent" ? { en: `Fluent ${name.en}`, ar: `${name.ar} بطلاقة` } : name

export const readSkillRequirements = (clause: AdClause) =>
  groupAlternatives(clause.text, findSkillMentions(clause.text)).map(
    (group): SkillRequirement | LanguageRequirement => {
      const [{ start, entry: firstEntry }] = group
      const entries = uniqBy(
        group.map(({ entry }) => entry),
        ({ id }) => id,
      )
      const names = entries.slice(0, MAX_NAMED_ALTERNATIVE_COUNT).map(({ name }) => name)
      const requirement = {
        label: joinNames(names, "or"),
        quote: excerptClause(clause.text, start, MAX_QUOTE_LENGTH),
        isPreferred: isPreferredAt(clause, start),
        conceptIds: entries.map(({ id }) => id),
      }
      if (firstEntry.skillType !== "language") return { ...requirement, kind: "skill" }

      const level = findLanguageLevel(clause.text)
      return {
        ...requirement,
        kind: "language",
        level,
        label: describeLanguage(requirement.label, level),
      }
    },
  )

/** Reads "Knowledge of food safety regulations", whose subject the vocabulary does not know. */
export const readUnlistedSkill = (clause: AdClause): SkillRequirement[] => {
  const match = SUBJECT.exec(clause.text)
  const subject = match?.[1]?.replace(/ (?:for|of|in|with|the|and|to|a)$/, "")
  if (!match || !subject || findSkillMentions(clause.text).length > 0) return []
  return [
    {
      kind: "skill",
      label: { en: subject, ar: subject },
      quote: excerptClause(clause.text, match.index, MAX_QUOTE_LENGTH),
      isPreferred: isPreferredAt(clause, match.index),
      conceptIds: [],
    },
  ]
}

import {
  ABOUT_ME_LIMITS,
  isAboutMeEmpty,
  spokenLanguageIdSchema,
  type AboutMe,
  type SpokenLanguage,
} from "@sekka/contract"
import { uniq, uniqBy } from "es-toolkit"
import { excerptClause } from "#features/requirements/clauses.ts"
import { findDegreeLevels, findStudyFields } from "#features/requirements/education.ts"
import { findExperienceYears } from "#features/requirements/experienceYears.ts"
import { findLanguageLevel } from "#features/requirements/languageLevel.ts"
import { findConcepts, getConcept, toConcepts } from "#language/index.ts"
import { compileWords, normalizeText } from "#language/patterns.ts"
import { isCv, readCvLines, type CvSection } from "./cvSections.ts"
import { findSelfStatements } from "./selfStatements.ts"

const STUDY_CUE = compileWords(
  "studied|study|student|graduated?|university|institute|درست|بدرس|دارسه?|طالبه?|متخرجه?|اتخرجت|جامعه|معهد",
)
const WORK_CUE = compileWords("worked (?:as|at|in|for)|work (?:as|at)|internship|اشتغلت|اتدربت")
const LIST_ITEM_BREAK = /[,،|]| and | but | و/

interface Statement {
  text: string
  section: CvSection | null
}

const isAboutEducation = ({ text }: Statement) => {
  const hasField = findStudyFields(text).length > 0
  const hasDegree = findDegreeLevels(text).length > 0
  return hasField
    ? hasDegree || STUDY_CUE.test(normalizeText(text).text)
    : hasDegree && /\s/.test(text)
}

const readSkillIds = ({ text, section }: Statement) =>
  findConcepts(text, section === "skills" ? "title" : "prose")
    .filter(
      ({ id, kind }) =>
        kind === "skill" &&
        getConcept(id)?.skillType !== "soft" &&
        !spokenLanguageIdSchema.safeParse(id).success,
    )
    .map(({ id }) => id)

const readLanguages = ({ text }: Statement) =>
  text.split(LIST_ITEM_BREAK).flatMap((item) => {
    const mentions = findConcepts(item, "prose").filter(
      ({ id }) => getConcept(id)?.skillType === "language",
    )
    return mentions.flatMap(({ id, start }, index): SpokenLanguage[] => {
      const languageId = spokenLanguageIdSchema.safeParse(id).data
      const context = item.slice(index === 0 ? 0 : start, mentions[index + 1]?.start)
      return languageId ? [{ id: languageId, level: findLanguageLevel(context) }] : []
    })
  })

const summarizeStatements = (
  statements: Statement[],
  education: Statement | undefined,
  experience: Statement | undefined,
): AboutMe => {
  const claims = statements.filter(
    ({ section }) => section !== "education" && section !== "objective",
  )
  const yearCounts = statements.flatMap(({ text }) => findExperienceYears(text) ?? [])
  return {
    education: excerptClause(education?.text ?? "", 0, ABOUT_ME_LIMITS.educationLength),
    experience_years: yearCounts.find((count) => count <= ABOUT_ME_LIMITS.experienceYears) ?? null,
    experience: excerptClause(experience?.text ?? "", 0, ABOUT_ME_LIMITS.experienceLength),
    skills: toConcepts(uniq(claims.flatMap(readSkillIds))).slice(0, ABOUT_ME_LIMITS.skillCount),
    languages: uniqBy(
      claims
        .filter((claim) => claim !== education)
        .flatMap(readLanguages)
        .reverse(),
      ({ id }) => id,
    ).reverse(),
  }
}

/** Reads a CV, in which every line is about its author. */
export const extractAboutMeFromCv = (text: string) => {
  const lines = readCvLines(text)
  const educationLines = lines.filter(({ section }) => section === "education")
  const education =
    educationLines.find(isAboutEducation) ?? educationLines[0] ?? lines.find(isAboutEducation)
  return summarizeStatements(
    lines,
    education,
    lines.find(({ section }) => section === "experience"),
  )
}

const extractAboutMeFromMessage = (message: string) => {
  const statements = findSelfStatements(message).map((text): Statement => ({
    text,
    section: "skills",
  }))
  const experience = statements.find(({ text }) => WORK_CUE.test(normalizeText(text).text))
  return summarizeStatements(statements, statements.find(isAboutEducation), experience)
}

/** Reads what a chat message or a pasted CV says about its author, for them to confirm. */
export const extractAboutMe = (text: string) =>
  isCv(text) ? extractAboutMeFromCv(text) : extractAboutMeFromMessage(text)

/** Returns the part of `found` that `current` lacks, or null when there is nothing to add. */
export const findAboutMeAdditions = (current: AboutMe, found: AboutMe) => {
  const additions: AboutMe = {
    education: current.education === "" ? found.education : "",
    experience_years:
      found.experience_years === current.experience_years ? null : found.experience_years,
    experience: current.experience === "" ? found.experience : "",
    skills: found.skills.filter((skill) => !current.skills.some(({ id }) => id === skill.id)),
    languages: found.languages.filter(
      (language) => !current.languages.some(({ id }) => id === language.id),
    ),
  }
  return isAboutMeEmpty(additions) ? null : additions
}

import { detectMainScript, SPOKEN_LANGUAGE_NAMES, type LocalizedText } from "@sekka/contract"
import { upperFirst } from "es-toolkit"
import { findStudyFields, isStillStudying } from "#features/requirements/education.ts"
import { formatYears } from "#features/requirements/experienceYears.ts"
import { detectLanguage } from "#language/index.ts"
import type { PlanBrief } from "./planBrief.ts"
import { joinSentences } from "./sentences.ts"
import { joinFirstNames } from "./skillNames.ts"

const NAMED_SKILL_COUNT = 4
const NAMED_LANGUAGE_COUNT = 2
const DEGREE_NAME = /^(?:bachelor|master|diploma|degree|b\.?(?:com|sc|a)\b)/i
const FIRST_PERSON_OPENING =
  /^(?:i\b|[أا]نا |اشتغلت|اتدربت|تدربت|عملت|بشتغل|[أا]عمل|درست|بدرس|اتخرجت|تخرجت|عندي|معايا)/i

/** Uses the person's own words as a sentence, or null if they are not in the posting's language. */
const quoteOwnWords = (
  { postingLanguage }: PlanBrief,
  words: string,
  introduction: LocalizedText,
): LocalizedText | null => {
  const isFranco = postingLanguage === "en" && detectLanguage(words) === "ar"
  if (isFranco || detectMainScript(words) !== postingLanguage) return null
  const sentence = `${words.replace(/[\s.،,]+$/, "")}.`
  if (FIRST_PERSON_OPENING.test(words)) return { en: upperFirst(sentence), ar: sentence }
  return { en: `${introduction.en} ${sentence}`, ar: `${introduction.ar} ${sentence}` }
}

const describeEducation = (brief: PlanBrief): LocalizedText | null => {
  const { education } = brief.aboutMe
  const isSelfDescription = /^(?:خريج|طالب|حاصل)/.test(education)
  const ownWords = quoteOwnWords(brief, education, {
    en: DEGREE_NAME.test(education) && !isStillStudying(education) ? "I have a" : "My education:",
    ar: isSelfDescription ? "أنا" : "مؤهلي",
  })
  if (ownWords) return ownWords

  // The last field is the most specific: «تجارة شعبة محاسبة».
  const name = findStudyFields(education).at(-1)?.name
  if (!name) return null
  return isStillStudying(education)
    ? { en: `I'm studying ${name.en}.`, ar: `بدرس ${name.ar}.` }
    : { en: `I studied ${name.en}.`, ar: `درست ${name.ar}.` }
}

const describeYears = ({ aboutMe }: PlanBrief): LocalizedText | null => {
  if (!aboutMe.experience_years) return null
  const years = formatYears(aboutMe.experience_years)
  return { en: `I have ${years.en} of work experience.`, ar: `عندي خبرة ${years.ar}.` }
}

const describeSkills = ({ matchingSkills }: PlanBrief): LocalizedText | null => {
  const skills = joinFirstNames(matchingSkills, NAMED_SKILL_COUNT)
  return skills && { en: `My skills include ${skills.en}.`, ar: `من مهاراتي ${skills.ar}.` }
}

const describeLanguages = ({ aboutMe, requirements }: PlanBrief): LocalizedText | null => {
  const askedIds = requirements.flatMap((requirement) =>
    requirement.kind === "language" ? requirement.conceptIds : [],
  )
  const names = aboutMe.languages
    .filter(({ id, level }) => askedIds.includes(id) && level !== "basic")
    .map(({ id, level }) => {
      const { en, ar } = SPOKEN_LANGUAGE_NAMES[id]
      return level === "fluent"
        ? { en: `fluent ${en}`, ar: `${ar} بطلاقة` }
        : { en: `good ${en}`, ar: `${ar} كويس` }
    })
  const languages = joinFirstNames(names, NAMED_LANGUAGE_COUNT)
  return languages && { en: `I speak ${languages.en}.`, ar: `بتكلم ${languages.ar}.` }
}

/** The only sentences of a draft that say something about the person. All come from About me. */
export const describeApplicant = (brief: PlanBrief) =>
  joinSentences(
    !brief.isGig && describeEducation(brief),
    describeYears(brief),
    !brief.isGig &&
      quoteOwnWords(brief, brief.aboutMe.experience, {
        en: "My background:",
        ar: "من خبرتي:",
      }),
    describeSkills(brief),
    describeLanguages(brief),
  )

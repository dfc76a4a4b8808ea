import { detectMainScript, type Job, type Language, type LocalizedText } from "@sekka/contract"
import { extractDuties } from "#features/requirements/extractRequirements.ts"
import { formatSkillName } from "#features/plans/writing/skillNames.ts"
import { getConcept } from "#language/index.ts"
import type { Question } from "./question.ts"

const DUTY_LENGTH = { min: 25, max: 120 }

const SKILL_QUESTION_TEXTS = [
  (skill: LocalizedText) => ({
    en: `This job needs ${skill.en}. Tell me about a real piece of work where you used it.`,
    ar: `الشغل ده محتاج ${skill.ar}. احكيلي عن تجربة حقيقية ليك في الموضوع ده.`,
  }),
  (skill: LocalizedText) => ({
    en: `What is the hardest task you have done that involved ${skill.en}?`,
    ar: `إيه أصعب مهمة قابلتك في ${skill.ar}؟`,
  }),
]

export const listSkillQuestions = (skillId: string): Question[] => {
  const skill = formatSkillName(skillId)
  if (!skill) return []
  const tip = {
    en: `Name exactly what you did with ${skill.en}. A course project counts, if you say that it was one.`,
    ar: `قول عملت إيه بالظبط في ${skill.ar}. مشروع الكورس بيتحسب، بس قول إنه كورس.`,
  }
  return SKILL_QUESTION_TEXTS.map((createText) => ({
    style: "story",
    text: createText(skill),
    tip,
    skillId,
    tradeId: getConcept(skillId)?.tradeId,
  }))
}

/** A duty is quoted, so only those written in the language of the questions are used. */
export const listDutyQuestions = (job: Job, language: Language, tradeId?: string): Question[] =>
  extractDuties(job)
    .map((duty) => duty.replace(/[.،]$/, ""))
    .filter(
      (duty) =>
        duty.length >= DUTY_LENGTH.min &&
        duty.length <= DUTY_LENGTH.max &&
        detectMainScript(duty) === language,
    )
    .map((duty) => ({
      style: "process",
      tradeId,
      text: {
        en: `The ad lists this duty: “${duty}”. How would you go about it?`,
        ar: `من مهام الوظيفة: «${duty}». هتعملها إزاي؟`,
      },
      tip: {
        en: "Name the tools you would use, and how you would know that it was done right.",
        ar: "وضّح الأدوات اللي هتستخدمها، وإزاي تعرف إنها اتعملت صح.",
      },
    }))

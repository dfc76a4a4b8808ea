import type { Job, Language } from "@sekka/contract"
import { partition, shuffle, uniq, uniqBy } from "es-toolkit"
import { extractRequirements } from "#features/requirements/extractRequirements.ts"
import { getConcept } from "#language/index.ts"
import { listDutyQuestions, listSkillQuestions } from "./postingQuestions.ts"
import type { Question } from "./question.ts"
import { GENERAL_QUESTIONS, listTradeQuestions } from "./questionBank.ts"

const MAX_CANDIDATE_SKILLS = 4
const MAX_WORK_QUESTIONS = 3
const PRACTICAL_SKILL_TYPES = ["tool", "knowledge", "service"]

export interface PracticeSubject {
  /** The occupation and skills of the job or role, most defining first. */
  conceptIds: string[]
  job: Job | null
}

/** The posting's own requirements, or else what the occupation typically needs. */
const listSkillIds = ({ conceptIds, job }: PracticeSubject) => {
  const requiredIds = job
    ? extractRequirements(job).flatMap((requirement) =>
        requirement.kind === "skill" ? requirement.conceptIds.slice(0, 1) : [],
      )
    : []
  const typicalIds = conceptIds.flatMap((id) => [id, ...(getConcept(id)?.skillIds ?? [])])
  return uniq(requiredIds.length > 0 ? requiredIds : typicalIds)
    .filter((id) => PRACTICAL_SKILL_TYPES.includes(getConcept(id)?.skillType ?? ""))
    .slice(0, MAX_CANDIDATE_SKILLS)
}

/** Returns five to seven questions in the order of a real interview, avoiding `askedTexts`. */
export const chooseQuestions = (
  subject: PracticeSubject,
  language: Language,
  askedTexts: string[],
) => {
  const sortUnaskedFirst = (pool: Question[]) =>
    partition(shuffle(pool), ({ text }) => !askedTexts.includes(text.en)).flat()
  const takeQuestions = (pool: Question[], count = 1) => sortUnaskedFirst(pool).slice(0, count)

  const skills = uniqBy(
    sortUnaskedFirst(listSkillIds(subject).flatMap(listSkillQuestions)),
    ({ skillId }) => skillId,
  )
  const tradeId = getConcept(subject.conceptIds[0] ?? "")?.tradeId
  const trade = sortUnaskedFirst(listTradeQuestions(tradeId ?? ""))
  const duty = takeQuestions(subject.job ? listDutyQuestions(subject.job, language, tradeId) : [])
  const workQuestions = [
    ...skills.slice(0, 1),
    ...trade.slice(0, 1),
    ...duty,
    ...skills.slice(1, 2),
    ...trade.slice(1),
  ].slice(0, MAX_WORK_QUESTIONS)

  return [
    ...takeQuestions(GENERAL_QUESTIONS.opening),
    ...takeQuestions(GENERAL_QUESTIONS.motivation),
    ...workQuestions,
    ...takeQuestions(GENERAL_QUESTIONS.behavior, workQuestions.length < MAX_WORK_QUESTIONS ? 2 : 1),
    ...takeQuestions(GENERAL_QUESTIONS.closing),
  ]
}

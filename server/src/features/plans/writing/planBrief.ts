import {
  detectMainScript,
  type AboutMe,
  type Job,
  type Language,
  type LocalizedText,
  type StepKind,
} from "@sekka/contract"
import { uniq } from "es-toolkit"
import {
  assessJobFit,
  findMatchingSkillIds,
  type AssessedRequirement,
} from "#features/requirements/assessJobFit.ts"
import { formatSkillName, getSkillType, nameRequiredSkill } from "./skillNames.ts"
import { getTradeAdvice, type TradeAdvice } from "./tradeAdvice.ts"

export interface Applicant {
  name: string | null
  aboutMe: AboutMe
}

/** Everything that the steps and drafts of one plan are written from. */
export interface PlanBrief extends Applicant {
  job: Job
  /** One piece of work for a client, which is won with samples and a price rather than a CV. */
  isGig: boolean
  postingLanguage: Language
  requirements: AssessedRequirement[]
  /** The skills that the ad asks for, certificates aside, worded for use inside a sentence. */
  askedSkills: LocalizedText[]
  /** The person's own skills that meet one of them. */
  matchingSkills: LocalizedText[]
  advice: TradeAdvice
}

/** The YYYY-MM-DD dates that a stage's steps are counted from. */
export interface StageDates {
  start: string
  interview: string | null
}

export interface StepContent {
  kind: StepKind
  text: LocalizedText
  detail: LocalizedText
  draft?: string
}

export const createPlanBrief = (job: Job, applicant: Applicant): PlanBrief => {
  const requirements = assessJobFit(job, applicant.aboutMe)
  const skillRequirements = requirements.filter((requirement) => requirement.kind === "skill")
  const matchingSkillIds = skillRequirements.flatMap((requirement) =>
    findMatchingSkillIds(requirement, applicant.aboutMe),
  )
  const isFreelanceOnly = job.job_types.length === 1 && job.job_types[0] === "freelance"

  return {
    ...applicant,
    job,
    isGig: job.source === "app" || job.pay_period === "job" || isFreelanceOnly,
    postingLanguage: detectMainScript(`${job.title} ${job.description}`) ?? "ar",
    requirements,
    askedSkills: skillRequirements
      .filter((requirement) => getSkillType(requirement) !== "certificate")
      .map(nameRequiredSkill),
    matchingSkills: uniq(matchingSkillIds).flatMap((id) => formatSkillName(id) ?? []),
    advice: getTradeAdvice(job),
  }
}

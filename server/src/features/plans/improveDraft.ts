import { COACH_BUSY_MESSAGE, detectMainScript, toLatinDigits, type AboutMe } from "@sekka/contract"
import { isSubset } from "es-toolkit"
import { z } from "zod"
import { loadBackground } from "#features/aboutMe/loadBackground.ts"
import { extractAboutMe } from "#features/aboutMe/extractAboutMe.ts"
import { findDegreeLevels } from "#features/requirements/education.ts"
import { findExperienceYears } from "#features/requirements/experienceYears.ts"
import { getTracker } from "#features/trackers/loadTrackers.ts"
import type { TrackerKey } from "#features/trackers/ownTracker.ts"
import { findConcepts } from "#language/index.ts"
import type { ServerContext } from "#platform/context.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { askModel } from "#platform/model/askModel.ts"
import { messages } from "./messages.ts"

const INSTRUCTIONS = `You edit a job seeker's message to an employer in Egypt.
Reword "draft" so that it reads naturally, warmly and briefly, in the language it is written in.
Keep its greeting and signature. State nothing about the person that "draft" does not state:
add no skill, degree, employer, number or achievement, and never turn an interest into an ability.
Answer with JSON: {"draft": the reworded message}.`

const outputSchema = z.object({ draft: z.string().min(40).max(1_900) })

/** The checkable facts in a text: numbers, years of experience, degrees and skills. */
const listFacts = (text: string) => [
  ...(toLatinDigits(text).match(/\d+/g) ?? []),
  ...[findExperienceYears(text) ?? []].flat().map(String),
  ...findDegreeLevels(text),
  ...findConcepts(text, "prose")
    .filter(({ kind }) => kind === "skill")
    .map(({ id }) => id),
]

const listClaimedSkillIds = (text: string) =>
  text.split(/[.\n]/).flatMap((sentence) => extractAboutMe(sentence).skills.map(({ id }) => id))

/** Whether `rewording` keeps the language, adds no fact and claims no skill the person lacks. */
const isFaithfulRewording = (rewording: string, draft: string, aboutMe: AboutMe) =>
  detectMainScript(rewording) === detectMainScript(draft) &&
  isSubset(listFacts(draft), listFacts(rewording)) &&
  isSubset(
    [...aboutMe.skills.map(({ id }) => id), ...listClaimedSkillIds(draft)],
    listClaimedSkillIds(rewording),
  )

/** Returns the model's rewording of a step's draft, for the person to accept or discard. */
export const improveDraft = async (context: ServerContext, key: TrackerKey, draft: string) => {
  const { job } = await getTracker(context, key, "en")

  const output = await askModel(context, key.userId, {
    instructions: INSTRUCTIONS,
    data: { draft, job_title: job.title },
    outputSchema,
  })
  if (!output) throw new ApiError(503, "coach_busy", COACH_BUSY_MESSAGE)
  if (!isFaithfulRewording(output.draft, draft, await loadBackground(context, key.userId))) {
    throw new ApiError(422, "draft_not_improved", messages.draftNotImproved)
  }
  return output.draft
}

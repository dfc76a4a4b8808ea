import { endpoints, isAboutMeEmpty, type Language, type RequirementFit } from "@sekka/contract"
import { upperFirst } from "es-toolkit"
import { getVisibleJob } from "#features/jobs/visibleJobs.ts"
import { assessJobFit, type AssessedRequirement } from "#features/requirements/assessJobFit.ts"
import { toConcepts } from "#language/index.ts"
import { defineRoute } from "#platform/http/route.ts"
import { loadAboutMe, resolveAboutMeInput } from "./aboutMeRecords.ts"
import { loadBackground } from "./loadBackground.ts"
import { extractAboutMeFromCv } from "./extractAboutMe.ts"
import { addToAboutMe, replaceAboutMe } from "./saveAboutMe.ts"

const presentRequirement = (
  requirement: AssessedRequirement,
  language: Language,
): RequirementFit => ({
  kind: requirement.kind,
  label: upperFirst(requirement.label[language]),
  quote: requirement.quote,
  is_preferred: requirement.isPreferred,
  status: requirement.status,
  concepts: requirement.kind === "skill" ? toConcepts(requirement.conceptIds) : [],
})

export const aboutMeRoutes = [
  defineRoute(endpoints.getAboutMe, (context, { user }) => loadAboutMe(context, user.id)),

  defineRoute(endpoints.replaceAboutMe, (context, { user, body }) =>
    replaceAboutMe(context, user.id, resolveAboutMeInput(body)),
  ),

  defineRoute(endpoints.addToAboutMe, (context, { user, body }) =>
    addToAboutMe(context, user.id, resolveAboutMeInput(body)),
  ),

  defineRoute(endpoints.extractAboutMe, async (context, { user, body }) => {
    await context.rateLimiter.consume("assistantMessages", user.id)
    return extractAboutMeFromCv(body.text)
  }),

  defineRoute(endpoints.getJobFit, async (context, { user, params, language }) => {
    const job = await getVisibleJob(context, user.id, params.id)
    const aboutMe = await loadBackground(context, user.id)
    return {
      has_about_me: !isAboutMeEmpty(aboutMe),
      requirements: assessJobFit(job, aboutMe).map((requirement) =>
        presentRequirement(requirement, language),
      ),
    }
  }),
]

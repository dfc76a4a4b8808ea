import { addCalendarDays, APPLICATION_LIMITS, toCairoDate } from "@sekka/contract"
import { findUserByIdentifier } from "@sekka/server/features/accounts/identities.ts"
import { changeStatus } from "@sekka/server/features/applications/changeStatus.ts"
import { createApplication } from "@sekka/server/features/applications/createApplication.ts"
import { findProfile } from "@sekka/server/features/freelancers/profiles.ts"
import { closePost } from "@sekka/server/features/jobPosts/postLifecycle.ts"
import { createPost } from "@sekka/server/features/jobPosts/writePosts.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { requireFound } from "@sekka/server/platform/http/apiErrors.ts"
import { CAFE_POSTS } from "../../samples/hiring/cafePosts.ts"
import { SAMPLE_HIRERS } from "../../samples/hiring/sampleHirers.ts"
import type { SampleApplication, SamplePost } from "../../samples/hiring/samplePost.ts"
import { createSampleAccount } from "./sampleAccounts.ts"
import { rewindContext, type Seeder } from "./seeder.ts"

const HOURS_BETWEEN_APPLICATIONS = 5

const seedApplication = async (
  context: ServerContext,
  jobId: string,
  sample: SampleApplication,
) => {
  const applicant = requireFound(await findUserByIdentifier(context, sample.identifier))
  const { portfolioIds } = requireFound(await findProfile(context, applicant.id))
  return createApplication(context, applicant, jobId, {
    price_egp: sample.priceEgp,
    note: sample.note,
    portfolio_ids: portfolioIds.slice(0, APPLICATION_LIMITS.sampleCount),
    answers: sample.answers,
  })
}

const seedPost = async (context: ServerContext, hirerId: string, sample: SamplePost) => {
  const { city = null, budgetEgp, ageHours, neededInDays, applications = [] } = sample
  const today = toCairoDate(context.clock.now())
  const post = await createPost(rewindContext(context, { hours: ageHours }), hirerId, {
    ...sample,
    city,
    remote: city === null,
    budget_min: budgetEgp[0],
    budget_max: budgetEgp[1],
    needed_by: neededInDays ? addCalendarDays(today, neededInDays) : null,
  })

  for (const [index, application] of applications.entries()) {
    const hours = ageHours - (index + 1) * HOURS_BETWEEN_APPLICATIONS
    const pastContext = rewindContext(context, { hours })
    const applicationId = await seedApplication(pastContext, post.id, application)
    if (application.status)
      await changeStatus(pastContext, hirerId, applicationId, application.status)
  }
  if (sample.isClosed) await closePost(context, hirerId, post.id)
}

export const seedHiring: Seeder = async (context, testUsers) => {
  for (const post of CAFE_POSTS) await seedPost(context, testUsers.hirer.id, post)

  for (const { posts, ...account } of SAMPLE_HIRERS) {
    const hirer = await createSampleAccount(context, { ...account, roleFlags: ["hirer"] })
    for (const post of posts) await seedPost(context, hirer.id, post)
  }
}

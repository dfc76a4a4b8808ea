import { detectMainScript, profileInputSchema } from "@sekka/contract"
import { findUserByIdentifier } from "@sekka/server/features/accounts/identities.ts"
import { saveProfile, upsertProfile } from "@sekka/server/features/freelancers/profiles.ts"
import { commitImage, stageImage } from "@sekka/server/features/images/storedImages.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { SAMPLE_FREELANCERS, type SampleFreelancer } from "../../samples/freelancers/index.ts"
import { renderPicture } from "../../samples/pictures/renderPicture.ts"
import { createSampleAccount } from "./sampleAccounts.ts"
import { rewindContext, type Seeder } from "./seeder.ts"

const renderWork = ({ work }: SampleFreelancer) =>
  Promise.all(work.map(async ([caption, svg]) => ({ caption, image: await renderPicture(svg) })))

const findOrCreateAccount = async (context: ServerContext, sample: SampleFreelancer) => {
  const { identifier, name, city, bio } = sample
  return (
    (await findUserByIdentifier(context, identifier)) ??
    createSampleAccount(context, {
      identifier,
      name,
      city,
      lang: detectMainScript(bio) ?? "ar",
      roleFlags: ["seeker"],
      phoneE164: `+201000000${100 + SAMPLE_FREELANCERS.indexOf(sample)}`,
      socials: [`https://social.example/${identifier.replace(/@.*/, "")}`],
    })
  )
}

const toProfileInput = ({ rate: [rateEgp, rateUnit], services, ...sample }: SampleFreelancer) =>
  profileInputSchema.parse({
    ...sample,
    services: services.map(([name, priceEgp, deliveryDays]) => ({
      name,
      price_egp: priceEgp,
      delivery_days: deliveryDays,
    })),
    rate_egp: rateEgp,
    rate_unit: rateUnit,
    published: true,
  })

export const seedFreelancers: Seeder = async (presentContext) => {
  // Pictures render on sharp's threads while the loop writes to the one database connection.
  const entries = SAMPLE_FREELANCERS.map((sample) => ({ sample, pendingWork: renderWork(sample) }))

  for (const { sample, pendingWork } of entries) {
    const context = rewindContext(presentContext, sample.reviews ? { years: 1 } : { days: 3 })
    const { id: userId } = await findOrCreateAccount(context, sample)
    const portfolioIds: string[] = []
    for (const { caption, image } of await pendingWork) {
      const { id } = await commitImage(context, await stageImage(context, userId, image), {
        caption,
      })
      portfolioIds.push(id)
    }
    await upsertProfile(context, userId, { portfolioIds })
    await saveProfile(context, userId, toProfileInput(sample))
  }
}

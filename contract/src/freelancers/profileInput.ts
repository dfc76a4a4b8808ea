import { z } from "zod"
import { createOptionalPublicTextSchema, createPublicTextSchema } from "../contacts/index.ts"
import { createWholeNumberSchema, priceSchema, withMessage } from "../core/index.ts"
import { conceptIdSchema } from "../vocabulary/index.ts"
import { availabilitySchema, rateUnitSchema } from "./profile.ts"

export const PROFILE_LIMITS = {
  headlineLength: 60,
  bioLength: 1_000,
  skillCount: 15,
  serviceCount: 10,
  serviceNameLength: 80,
  deliveryDays: 365,
  portfolioSize: 12,
  captionLength: 120,
} as const

const PUBLISHING_MESSAGES = {
  headline: { en: "Write a headline to publish", ar: "اكتب سطر عن شغلك عشان ننشر البروفايل" },
  skills: {
    en: "Add at least one skill to publish",
    ar: "ضيف مهارة واحدة على الأقل عشان ننشر",
  },
  rate_egp: { en: "Set your rate to publish", ar: "حدّد سعرك عشان ننشر البروفايل" },
}

export const captionSchema = createOptionalPublicTextSchema(PROFILE_LIMITS.captionLength)

export const serviceInputSchema = z.object({
  name: createPublicTextSchema(PROFILE_LIMITS.serviceNameLength),
  price_egp: priceSchema,
  delivery_days: createWholeNumberSchema(1, PROFILE_LIMITS.deliveryDays).nullable().default(null),
})

export const profileInputSchema = z
  .object({
    headline: createOptionalPublicTextSchema(PROFILE_LIMITS.headlineLength).default(""),
    bio: createOptionalPublicTextSchema(PROFILE_LIMITS.bioLength).default(""),
    skills: z.array(conceptIdSchema).max(PROFILE_LIMITS.skillCount).default([]),
    services: z.array(serviceInputSchema).max(PROFILE_LIMITS.serviceCount).default([]),
    rate_egp: priceSchema.nullable().default(null),
    rate_unit: rateUnitSchema.default("job"),
    availability: availabilitySchema.default("available"),
    published: z.boolean().default(false),
  })
  .superRefine((profile, context) => {
    if (!profile.published) return
    const reportMissing = (field: keyof typeof PUBLISHING_MESSAGES) =>
      context.addIssue({
        code: "custom",
        path: [field],
        ...withMessage(PUBLISHING_MESSAGES[field]),
      })
    if (profile.headline === "") reportMissing("headline")
    if (profile.skills.length === 0) reportMissing("skills")
    if (profile.rate_egp === null) reportMissing("rate_egp")
  })
export type ProfileInput = z.infer<typeof profileInputSchema>

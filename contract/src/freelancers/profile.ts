import { z } from "zod"
import { idSchema, timestampSchema } from "../core/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema, conceptSchema } from "../vocabulary/index.ts"
import { imageSchema, portfolioItemSchema } from "./image.ts"

export const rateUnitSchema = z.enum(["hour", "job"])
export type RateUnit = z.infer<typeof rateUnitSchema>

export const availabilitySchema = z.enum(["available", "limited", "booked"])
export type Availability = z.infer<typeof availabilitySchema>

const serviceSchema = z
  .object({ name: z.string(), price_egp: z.int(), delivery_days: z.int().nullable() })
  .meta({ id: "Service" })
export type Service = z.infer<typeof serviceSchema>

const freelancerSummarySchema = z.object({
  user_id: idSchema,
  name: z.string().nullable(),
  photo: imageSchema.nullable(),
  city: governorateIdSchema.nullable(),
  headline: z.string(),
  skills: z.array(conceptIdSchema),
  rate_egp: z.int(),
  rate_unit: rateUnitSchema,
  availability: availabilitySchema,
  /** Null until the first review. Such a freelancer is shown as new. */
  rating_avg: z.number().nullable(),
  review_count: z.int(),
  finished_job_count: z.int(),
  /** Null until a reply has been measured. */
  usual_reply_seconds: z.int().nullable(),
})

export const CARD_SAMPLE_COUNT = 3

export const freelancerCardSchema = freelancerSummarySchema
  .extend({
    /** Up to CARD_SAMPLE_COUNT samples, those that show the work searched for first. */
    portfolio: z.array(portfolioItemSchema),
    matching_sample_count: z.int(),
    /** The service that is the skill searched for. */
    matching_service: serviceSchema.nullable(),
  })
  .meta({ id: "FreelancerCard" })
export type FreelancerCard = z.infer<typeof freelancerCardSchema>

const freelancerDetailsSchema = freelancerSummarySchema.extend({
  bio: z.string(),
  /** `skills` with their names, in the same order. */
  concepts: z.array(conceptSchema),
  services: z.array(serviceSchema),
  /** The first item is the cover. */
  portfolio: z.array(portfolioItemSchema),
})

export const freelancerProfileSchema = freelancerDetailsSchema
  .extend({
    /** Both contact fields are absent until the viewer and the freelancer have agreed a deal. */
    phone_e164: z.string().nullable().optional(),
    socials: z.array(z.string()).optional(),
  })
  .meta({ id: "FreelancerProfile" })
export type FreelancerProfile = z.infer<typeof freelancerProfileSchema>

/** A profile as its owner sees it. It is empty until they first save. */
export const ownProfileSchema = freelancerDetailsSchema
  .extend({
    rate_egp: z.int().nullable(),
    published: z.boolean(),
    first_published_at: timestampSchema.nullable(),
  })
  .meta({ id: "OwnProfile" })
export type OwnProfile = z.infer<typeof ownProfileSchema>

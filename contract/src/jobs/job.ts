import { z } from "zod"
import { dateSchema, idSchema, localizedTextSchema, timestampSchema } from "../core/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema, conceptSchema } from "../vocabulary/index.ts"

const jobSourceSchema = z.enum(["app", "external", "pasted"])
export type JobSource = z.infer<typeof jobSourceSchema>

export const payPeriodSchema = z.enum(["job", "hour", "day", "month", "year"])
export type PayPeriod = z.infer<typeof payPeriodSchema>

export const jobTypeSchema = z.enum(["full_time", "part_time", "freelance", "internship"])
export type JobType = z.infer<typeof jobTypeSchema>

export const jobLevelSchema = z.enum(["entry", "mid", "senior", "manager"])
export type JobLevel = z.infer<typeof jobLevelSchema>

/** Whether someone living in Egypt can take the job. */
const eligibilitySchema = z.enum(["eligible", "unclear", "ineligible"])
export type Eligibility = z.infer<typeof eligibilitySchema>

const scamSignSchema = z.object({
  kind: z.enum([
    "upfront_fee",
    "wallet_transfer",
    "paid_likes",
    "paid_visa",
    "paid_government_post",
    "blank_receipt",
    "card_details",
    "network_marketing",
  ]),
  /** The phrase exactly as the ad has it. */
  quote: z.string(),
})
export type ScamSign = z.infer<typeof scamSignSchema>

export const jobSchema = z
  .object({
    id: idSchema,
    source: jobSourceSchema,
    hirer_id: idSchema.nullable(),
    title: z.string(),
    /** The employer, or the hirer's name on a job posted in the app. */
    company: z.string().nullable(),
    /** Plain text: blank lines separate paragraphs and "• " starts a list item. */
    description: z.string(),
    skills: z.array(conceptIdSchema),
    /** `skills` with their names, in the same order. */
    concepts: z.array(conceptSchema),
    city: governorateIdSchema.nullable(),
    /** Further governorates where the same vacancy is offered. */
    other_cities: z.array(governorateIdSchema),
    town: localizedTextSchema.nullable(),
    remote: z.boolean(),
    job_types: z.array(jobTypeSchema),
    level: jobLevelSchema.nullable(),
    eligibility: eligibilitySchema,
    budget_min: z.number().nullable(),
    budget_max: z.number().nullable(),
    currency: z.string().nullable(),
    pay_period: payPeriodSchema.nullable(),
    fits_rate: z.boolean(),
    scam_signs: z.array(scamSignSchema),
    questions: z.array(z.string()),
    needed_by: dateSchema.nullable(),
    original_url: z.string().nullable(),
    external_ref: z.string().nullable(),
    posted_at: timestampSchema,
    status: z.enum(["open", "closed"]),
  })
  .meta({ id: "Job" })
export type Job = z.infer<typeof jobSchema>

/** A job with one sentence on why it was offered, made of stored facts only. */
export const matchedJobSchema = jobSchema
  .extend({ reason: z.string().nullable() })
  .meta({ id: "MatchedJob" })
export type MatchedJob = z.infer<typeof matchedJobSchema>

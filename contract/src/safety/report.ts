import { z } from "zod"
import { idSchema, timestampSchema } from "../core/index.ts"

export const REPORT_REVIEW_HOURS = 24
export const REPORT_DETAILS_LENGTH = 1_000

export const reportReasonSchema = z.enum([
  "scam",
  "harassment",
  "inappropriate",
  "fake_profile",
  "misleading",
  "spam",
  "other",
])
export type ReportReason = z.infer<typeof reportReasonSchema>

export const reportedItemSchema = z.object({
  type: z.enum(["profile", "chat", "application", "job", "review", "coach_reply"]),
  /** For a profile, the user's id. */
  id: idSchema,
})
export type ReportedItem = z.infer<typeof reportedItemSchema>
export type ReportedItemType = ReportedItem["type"]

export const reportFieldsSchema = z.object({
  reason: reportReasonSchema,
  details: z.string().trim().max(REPORT_DETAILS_LENGTH).default(""),
})
export type ReportFields = z.output<typeof reportFieldsSchema>

export const newReportSchema = reportFieldsSchema.extend({
  /** What is reported. Its author becomes the report's target. */
  item: reportedItemSchema.optional(),
  /** Without `item`, reports this person's profile. */
  target_user_id: idSchema.optional(),
})

export const reportStateSchema = z.enum(["open", "resolved"])
export type ReportState = z.infer<typeof reportStateSchema>

/** A report as its author sees it. */
export const reportSchema = z
  .object({
    id: idSchema,
    reporter_id: idSchema,
    /** Null for an imported job or a coach reply. */
    target_user_id: idSchema.nullable(),
    item: reportedItemSchema,
    reason: reportReasonSchema,
    details: z.string(),
    state: reportStateSchema,
    created_at: timestampSchema,
    due_at: timestampSchema,
  })
  .meta({ id: "Report" })

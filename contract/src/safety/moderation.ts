import { z } from "zod"
import { createTextSchema, idSchema, timestampSchema } from "../core/index.ts"
import { personSchema, portfolioItemSchema } from "../freelancers/index.ts"
import { evidenceSchema } from "./evidence.ts"
import { reportSchema } from "./report.ts"

export const MODERATION_NOTE_LENGTH = 500

/** The actions that resolve an open report. */
export const reportOutcomeSchema = z.enum(["dismiss", "warn", "take_down", "suspend"])
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>

/** `reinstate` ends a suspension, and `restore` brings back an item that was taken down. */
export const moderationActionSchema = z.enum([
  ...reportOutcomeSchema.options,
  "reinstate",
  "restore",
])
export type ModerationAction = z.infer<typeof moderationActionSchema>

/** The actions whose note the reported person reads. */
export const SANCTIONS: ModerationAction[] = ["warn", "take_down", "suspend"]

export const canCombineWithTakeDown = (action: ModerationAction) =>
  action === "warn" || action === "suspend"

export const moderationDecisionSchema = z
  .object({
    action: moderationActionSchema,
    note: createTextSchema(MODERATION_NOTE_LENGTH),
    with_take_down: z.boolean().default(false),
  })
  .refine(({ action, with_take_down }) => !with_take_down || canCombineWithTakeDown(action), {
    path: ["with_take_down"],
  })
export type ModerationDecision = z.output<typeof moderationDecisionSchema>

export const queuedReportSchema = reportSchema
  .extend({
    target: personSchema.nullable(),
    job_title: z.string().nullable(),
    outcome: reportOutcomeSchema.nullable(),
    /** By the server's clock. Negative once `due_at` has passed. */
    minutes_left: z.int(),
    is_overdue: z.boolean(),
  })
  .meta({ id: "QueuedReport" })
export type QueuedReport = z.infer<typeof queuedReportSchema>

const moderationLogEntrySchema = z.object({
  id: idSchema,
  action: moderationActionSchema,
  moderator: personSchema,
  note: z.string(),
  created_at: timestampSchema,
})

export const reportDetailsSchema = queuedReportSchema
  .extend({
    reporter: personSchema,
    evidence: evidenceSchema,
    images: z.array(portfolioItemSchema),
    is_target_suspended: z.boolean(),
    is_item_taken_down: z.boolean(),
    available_actions: z.array(moderationActionSchema),
    log: z.array(moderationLogEntrySchema),
    /** The latest other reports about the same person or, without one, the same item. */
    related_reports: z.array(queuedReportSchema),
  })
  .meta({ id: "ReportDetails" })
export type ReportDetails = z.infer<typeof reportDetailsSchema>

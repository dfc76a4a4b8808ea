import { z } from "zod"
import { idSchema, timestampSchema } from "../core/index.ts"

const notificationKindSchema = z.enum([
  "digest",
  "checkin",
  "reminder",
  "message",
  "deal",
  "review",
  "application",
  "post",
  "report",
  "moderation",
  "warning",
])
export type NotificationKind = z.infer<typeof notificationKindSchema>

/** The record that a tap on a notification opens. */
export const notificationTargetSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("digest"), digest_id: idSchema }),
    z.object({ type: z.literal("checkin"), tracker_id: idSchema }),
    z.object({ type: z.literal("plan"), tracker_id: idSchema }),
    z.object({ type: z.literal("chat"), conversation_id: idSchema }),
    z.object({ type: z.literal("job"), job_id: idSchema }),
    z.object({ type: z.literal("applications"), job_id: idSchema }),
    z.object({ type: z.literal("freelancer"), user_id: idSchema }),
    z.object({ type: z.literal("moderation_report"), report_id: idSchema }),
  ])
  .meta({ id: "NotificationTarget" })
export type NotificationTarget = z.infer<typeof notificationTargetSchema>

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    /** Null when the text is all there is to read. */
    target: notificationTargetSchema.nullable(),
    read: z.boolean(),
    created_at: timestampSchema,
  })
  .meta({ id: "Notification" })
export type InboxNotification = z.infer<typeof notificationSchema>

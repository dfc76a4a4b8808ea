import { z } from "zod"
import { userSchema } from "../accounts/index.ts"
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from "../core/index.ts"
import { notificationSchema } from "../notifications/index.ts"
import { blockEndpoints } from "./blocks.ts"
import { moderationDecisionSchema, queuedReportSchema, reportDetailsSchema } from "./moderation.ts"
import { newReportSchema, reportSchema, reportStateSchema } from "./report.ts"

const moderationEndpoints = {
  createReport: defineEndpoint({
    method: "POST",
    path: "/reports",
    summary: "Report a person or an item. Repeating an open report changes nothing",
    access: "member",
    body: newReportSchema,
    output: reportSchema,
  }),
  getUnreadWarning: defineEndpoint({
    method: "GET",
    path: "/me/warning",
    summary: "Read the oldest warning from a moderator that is not yet marked read",
    access: "member",
    output: z.object({
      warning: notificationSchema.pick({ id: true, title: true, body: true }).nullable(),
    }),
  }),
  listReports: defineEndpoint({
    method: "GET",
    path: "/moderation/reports",
    summary: "List open reports, oldest first, or resolved ones, latest first",
    access: "moderator",
    query: pageQuerySchema.extend({ state: reportStateSchema.default("open") }),
    output: createPageSchema(queuedReportSchema),
  }),
  countOpenReports: defineEndpoint({
    method: "GET",
    path: "/moderation/counts",
    summary: "Count the open reports and the overdue ones among them",
    access: "moderator",
    output: z.object({ open_count: z.int(), overdue_count: z.int() }),
  }),
  getReport: defineEndpoint({
    method: "GET",
    path: "/moderation/reports/:id",
    summary: "Read a report with its evidence, its log and the person's other reports",
    access: "moderator",
    params: idParamsSchema,
    output: reportDetailsSchema,
  }),
  decideReport: defineEndpoint({
    method: "POST",
    path: "/moderation/reports/:id/decisions",
    summary: "Take one of a report's available actions (else 409)",
    access: "moderator",
    params: idParamsSchema,
    body: moderationDecisionSchema,
    output: reportDetailsSchema,
  }),
}

const personalDataEndpoints = {
  exportPersonalData: defineEndpoint({
    method: "GET",
    path: "/me/export",
    summary: "Download everything stored about the signed-in account",
    access: "session",
    output: z.object({ exported_at: timestampSchema, data: z.record(z.string(), z.unknown()) }),
  }),
  requestDeletion: defineEndpoint({
    method: "POST",
    path: "/me/deletion",
    summary: "Hide the account, sign it out everywhere and schedule its erasure",
    access: "session",
    output: userSchema,
  }),
  cancelDeletion: defineEndpoint({
    method: "DELETE",
    path: "/me/deletion",
    summary: "Keep an account that is waiting to be erased",
    access: "session",
    output: userSchema,
  }),
  getSupportContact: defineEndpoint({
    method: "GET",
    path: "/support",
    summary: "Read the address for help, appeals and privacy questions",
    access: "public",
    output: z.object({ email: z.string() }),
  }),
}

export const safetyEndpoints = {
  ...blockEndpoints,
  ...moderationEndpoints,
  ...personalDataEndpoints,
}

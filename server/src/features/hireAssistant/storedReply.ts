import { governorateIdSchema, languageSchema, priceRangeSchema } from "@sekka/contract"
import { z } from "zod"
import { hireRequestSchema } from "./hireRequest.ts"

/** What a thread carries from one turn to the next. */
export const threadStateSchema = z.object({ request: hireRequestSchema, language: languageSchema })

const storedGroupSchema = z.object({
  /** What was searched for. */
  conceptIds: z.array(z.string()),
  /** Only ids are stored. Cards are drawn from the profiles on each read. */
  userIds: z.array(z.string()),
  note: z.string().nullable(),
  usualPrice: priceRangeSchema.nullable(),
})
export type StoredGroup = z.infer<typeof storedGroupSchema>

/** The attachments of an assistant message. */
export const storedReplySchema = threadStateSchema.extend({
  /** The place that the hirer named, or else their own governorate. */
  city: governorateIdSchema.nullable(),
  /** Empty, or one for each of the request's needs, in order. */
  groups: z.array(storedGroupSchema),
  suggestions: z.array(z.string()),
})
export type StoredReply = z.infer<typeof storedReplySchema>

import { timingSafeEqual } from "node:crypto"
import { idSchema, type NotificationTarget } from "@sekka/contract"
import { z } from "zod"
import type { ServerContext } from "#platform/context.ts"
import { computeKeyedHash } from "#platform/hashing.ts"

const mailTopicSchema = z.enum(["digest", "checkins"])
export type MailTopic = z.infer<typeof mailTopicSchema>

/** The account switch that each topic needs, and that unsubscribing turns off. */
export const TOPIC_SWITCHES = { digest: "digestOn", checkins: "checkinsConsent" } as const

const unsubscribeParamsSchema = z.object({
  topic: mailTopicSchema,
  userId: idSchema,
  signature: z.base64url().length(43),
})

const signSubscription = ({ settings }: ServerContext, topic: MailTopic, userId: string) =>
  computeKeyedHash(settings.secret, "unsubscribe", `${topic}:${userId}`)

export const createUnsubscribeUrl = (context: ServerContext, topic: MailTopic, userId: string) =>
  `${context.settings.publicUrl}/unsubscribe/${topic}/${userId}/${signSubscription(context, topic, userId)}`

/** Returns the subscription that an unsubscribe URL's `params` name, or null unless we signed them. */
export const verifyUnsubscribeParams = (context: ServerContext, params: unknown) => {
  const { data } = unsubscribeParamsSchema.safeParse(params)
  if (!data) return null
  const expectedSignature = signSubscription(context, data.topic, data.userId)
  return timingSafeEqual(Buffer.from(data.signature), Buffer.from(expectedSignature)) ? data : null
}

/** Mail readers disable sekka:// links, so mail links to a page of ours that forwards to one. */
export const createOpenUrl = ({ settings }: ServerContext, target: NotificationTarget) =>
  `${settings.publicUrl}/open?${new URLSearchParams(target).toString()}`

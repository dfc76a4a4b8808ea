import type { RequestedService, Service } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { canSeeUser } from "#features/blocks/visibility.ts"
import { listVisibleProfiles } from "#features/freelancers/visibleProfiles.ts"
import type { ServerContext } from "#platform/context.ts"
import { ApiError, InvalidInputError, requireFound } from "#platform/http/apiErrors.ts"
import { getOwnConversation, ReadOnlyError, type ParticipantKey } from "./access.ts"
import { messages } from "./messages.ts"
import { findUnfinishedConversation, openConversation } from "./openConversation.ts"
import { conversations } from "./tables.ts"

interface Inquiry {
  hirerId: string
  freelancerId: string
  serviceName?: string
}

const getRequestedService = (services: Service[], serviceName: string): RequestedService => {
  const service = services.find(({ name }) => name === serviceName)
  if (!service) throw new InvalidInputError({ service_name: messages.serviceUnavailable })
  return { name: service.name, price_egp: service.price_egp }
}

/** Returns the id of the pair's conversation. Opening a new one needs a published profile. */
export const startConversation = async (
  context: ServerContext,
  { hirerId, freelancerId, serviceName }: Inquiry,
) => {
  if (hirerId === freelancerId) throw new InvalidInputError({ user_id: messages.ownProfile })
  const key = { hirerId, freelancerId, jobId: null }
  const existing = await findUnfinishedConversation(context, key)
  const [visibleProfile] = await listVisibleProfiles(context, hirerId, [freelancerId])
  if (!visibleProfile && existing && (await canSeeUser(context, hirerId, freelancerId)))
    return existing.id

  const { services } = requireFound(visibleProfile).profile
  const service = serviceName ? getRequestedService(services, serviceName) : null
  if (!existing) await context.rateLimiter.consume("newConversations", hirerId)
  const conversationId = existing?.id ?? (await openConversation(context, key))

  // Two freelancers share one conversation. Until terms are proposed, asking about a service or
  // being the first to write decides which of them is hiring.
  if (service || existing?.lastSequence === 0) {
    const isRoleChange = existing?.hirerId === freelancerId
    await context.db
      .update(conversations)
      .set({ ...key, service, ...(isRoleChange && { inquiredAt: null, repliedAt: null }) })
      .where(and(eq(conversations.id, conversationId), eq(conversations.dealState, "none")))
  }
  return conversationId
}

/** Opens or finds the conversation for the pair's next deal, in the same roles. */
export const renewConversation = async (context: ServerContext, participant: ParticipantKey) => {
  const { hirerId, freelancerId, dealState, isReadOnly } = await getOwnConversation(
    context,
    participant,
  )
  if (isReadOnly) throw new ReadOnlyError()
  if (dealState !== "finished")
    throw new ApiError(409, "deal_not_finished", messages.dealNotFinished)

  const key = { hirerId, freelancerId, jobId: null }
  const existing = await findUnfinishedConversation(context, key)
  if (existing) return existing.id
  await context.rateLimiter.consume("newConversations", participant.userId)
  return openConversation(context, key)
}

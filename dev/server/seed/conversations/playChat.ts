import { addCalendarDays, toCairoDate } from "@sekka/contract"
import type { ParticipantKey } from "@sekka/server/features/conversations/access.ts"
import { changeDeal } from "@sekka/server/features/conversations/deals.ts"
import { markRead } from "@sekka/server/features/conversations/readMarks.ts"
import { sendMessage } from "@sekka/server/features/conversations/sendMessage.ts"
import { startConversation } from "@sekka/server/features/conversations/startConversation.ts"
import { createReview } from "@sekka/server/features/reviews/reviews.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import type { ChatStep, SampleChat } from "../../../samples/conversations/chats.ts"
import { rewindContext } from "../seeder.ts"

const STEP_INTERVAL_MINUTES = 4

const playStep = (
  context: ServerContext,
  actor: ParticipantKey,
  step: ChatStep,
  version: number,
) => {
  if ("text" in step)
    return sendMessage(context, actor.userId, {
      conversation_id: actor.conversationId,
      body: step.text,
    })
  if ("review" in step) return createReview(context, actor, step.review)
  if ("action" in step) return changeDeal(context, actor, { action: step.action, version })

  const [price_egp, scope, deliveryDays] = step.proposal
  const delivery_date = deliveryDays
    ? addCalendarDays(toCairoDate(context.clock.now()), deliveryDays)
    : null
  return changeDeal(context, actor, {
    action: "propose",
    terms: { price_egp, scope, delivery_date },
  })
}

/** Runs a sample chat through the same functions that requests use. */
export const playChat = async (
  context: ServerContext,
  chat: SampleChat,
  hirerId: string,
  freelancerId: string,
) => {
  const conversationId = await startConversation(context, {
    hirerId,
    freelancerId,
    serviceName: chat.serviceName,
  })
  const actors = {
    hirer: { conversationId, userId: hirerId },
    freelancer: { conversationId, userId: freelancerId },
  }
  const lastVersion = chat.steps.filter((step) => "proposal" in step).length

  for (const [index, step] of chat.steps.entries()) {
    const stepContext = rewindContext(context, {
      hours: chat.startedHoursAgo,
      minutes: -index * STEP_INTERVAL_MINUTES,
    })
    await markRead(stepContext, actors[step.by], index)
    await playStep(stepContext, actors[step.by], step, lastVersion)
  }
  if (chat.isUnread) return
  for (const actor of Object.values(actors)) await markRead(context, actor, chat.steps.length)
}

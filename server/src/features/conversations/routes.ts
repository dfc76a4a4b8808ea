import { endpoints } from "@sekka/contract"
import type { ServerContext } from "#platform/context.ts"
import { defineRoute } from "#platform/http/route.ts"
import { toParticipantKey, type ConversationRequest } from "./access.ts"
import { changeDeal, type DealCommand } from "./deals.ts"
import { countUnreadConversations, listConversations } from "./listConversations.ts"
import { listMessages } from "./listMessages.ts"
import { loadConversation } from "./loadConversations.ts"
import { renewConversation, startConversation } from "./startConversation.ts"

const handleDealCommand = async (
  context: ServerContext,
  request: ConversationRequest,
  command: DealCommand,
) => {
  const participant = toParticipantKey(request)
  const version = await changeDeal(context, participant, command)
  return { ...(await loadConversation(context, participant)), version }
}

export const conversationRoutes = [
  defineRoute(endpoints.startConversation, async (context, { user, body }) => {
    const conversationId = await startConversation(context, {
      hirerId: user.id,
      freelancerId: body.user_id,
      serviceName: body.service_name,
    })
    return loadConversation(context, { conversationId, userId: user.id })
  }),

  defineRoute(endpoints.renewConversation, async (context, request) => {
    const conversationId = await renewConversation(context, toParticipantKey(request))
    return loadConversation(context, { conversationId, userId: request.user.id })
  }),

  defineRoute(endpoints.listConversations, (context, { user, query }) =>
    listConversations(context, user.id, query),
  ),

  defineRoute(endpoints.countUnreadConversations, async (context, { user }) => ({
    count: await countUnreadConversations(context, user.id),
  })),

  defineRoute(endpoints.getConversation, (context, request) =>
    loadConversation(context, toParticipantKey(request)),
  ),

  defineRoute(endpoints.listMessages, (context, request) =>
    listMessages(context, toParticipantKey(request), request.query),
  ),

  defineRoute(endpoints.proposeDeal, (context, request) =>
    handleDealCommand(context, request, { action: "propose", terms: request.body }),
  ),

  defineRoute(endpoints.agreeDeal, (context, request) =>
    handleDealCommand(context, request, { action: "agree", ...request.body }),
  ),

  defineRoute(endpoints.declineDeal, (context, request) =>
    handleDealCommand(context, request, { action: "decline", ...request.body }),
  ),

  defineRoute(endpoints.withdrawDeal, (context, request) =>
    handleDealCommand(context, request, { action: "withdraw", ...request.body }),
  ),

  defineRoute(endpoints.finishDeal, (context, request) =>
    handleDealCommand(context, request, { action: "finish" }),
  ),
]

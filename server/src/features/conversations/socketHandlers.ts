import {
  conversationReferenceSchema,
  outgoingMessageSchema,
  readPositionSchema,
} from "@sekka/contract"
import { throttle } from "es-toolkit"
import { z } from "zod"
import type { ServerContext } from "#platform/context.ts"
import type { UserSocket } from "#platform/realtime/realtime.ts"
import { createListenerFactory } from "#platform/realtime/socketHandler.ts"
import { getConversationRoom, presentState } from "./broadcasts.ts"
import { startViewing, stopViewing } from "./presence.ts"
import { markRead } from "./readMarks.ts"
import { sendMessage } from "./sendMessage.ts"

const TYPING_THROTTLE_MS = 1_000

export const registerConversationHandlers = (context: ServerContext, socket: UserSocket) => {
  const { userId } = socket.data
  const createListener = createListenerFactory(context, socket)
  const joinedIds = new Set<string>()

  const joinConversation = async (conversationId: string) => {
    const participant = { conversationId, userId }
    const { conversation, peerReadSequence } = await startViewing(context, participant, socket.id)
    joinedIds.add(conversationId)
    if (!conversation.isReadOnly) await socket.join(getConversationRoom(conversationId))
    return {
      ...presentState(conversation),
      deal_version: conversation.dealVersion,
      peer_read_sequence: conversation.isReadOnly ? 0 : peerReadSequence,
    }
  }

  const leaveConversation = async (conversationId: string) => {
    if (!joinedIds.delete(conversationId)) return
    await socket.leave(getConversationRoom(conversationId))
    await stopViewing(context, { conversationId, userId }, socket.id)
  }

  const relayTyping = throttle(
    (conversationId: string) => {
      const room = getConversationRoom(conversationId)
      if (socket.rooms.has(room))
        socket
          .to(room)
          .emit("conversation:typing", { conversation_id: conversationId, user_id: userId })
    },
    TYPING_THROTTLE_MS,
    { edges: ["leading"] },
  )

  socket.on(
    "message:send",
    createListener(outgoingMessageSchema, async (outgoing) => ({
      message: await sendMessage(context, userId, outgoing),
    })),
  )
  socket.on(
    "conversation:join",
    createListener(conversationReferenceSchema, (payload) =>
      joinConversation(payload.conversation_id),
    ),
  )
  socket.on(
    "conversation:leave",
    createListener(conversationReferenceSchema, (payload) =>
      leaveConversation(payload.conversation_id),
    ),
  )
  socket.on(
    "conversation:typing",
    createListener(conversationReferenceSchema, (payload) => relayTyping(payload.conversation_id)),
  )
  socket.on(
    "conversation:read",
    createListener(readPositionSchema, ({ conversation_id: conversationId, sequence }) =>
      markRead(context, { conversationId, userId }, sequence),
    ),
  )

  const leaveAllConversations = createListener(z.unknown(), async () => {
    for (const conversationId of joinedIds) await leaveConversation(conversationId)
  })
  socket.on("disconnect", (reason) => {
    // During a shutdown the pool is closing, and clients rejoin through another process.
    if (reason !== "server shutting down") leaveAllConversations(reason)
  })
}

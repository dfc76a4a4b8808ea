import type { DealRole } from "@sekka/contract"
import ChatScreen from "#screens/chat/ChatScreen/ChatScreen.tsx"
import ChatsScreen from "#screens/chat/ChatsScreen/ChatsScreen.tsx"
import ReviewScreen from "#screens/chat/ReviewScreen/ReviewScreen.tsx"
import ReviewsScreen from "#screens/chat/ReviewsScreen/ReviewsScreen.tsx"
import ConversationSync from "#services/chat/ConversationSync.ts"
import { useUnreadConversationCount } from "#services/chat/useConversations.ts"
import type { Area } from "../Area.ts"

export type ChatStackParams = {
  Chat: { conversationId: string }
  Review: { conversationId: string }
  Reviews: { userId: string; role: DealRole }
}

export type ChatTabParams = {
  Chats: undefined
}

export const chatArea: Area = {
  screens: {
    Chat: { component: ChatScreen, path: "chats/:conversationId" },
    Review: { component: ReviewScreen, path: "chats/:conversationId/review" },
    Reviews: { component: ReviewsScreen, path: "reviews/:role/:userId" },
  },
  tabs: { Chats: { component: ChatsScreen, useBadgeCount: useUnreadConversationCount } },
  effects: [ConversationSync],
}

import type { Area } from "#navigation/Area.ts"

export type ChatStackParams = {
  Chat: { conversationId: string }
  Review: { conversationId: string }
}

export type ChatTabParams = {
  Chats: undefined
}

export const chatArea: Area = {
  screens: {},
  tabs: {},
}

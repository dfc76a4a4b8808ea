export type ConversationServerEvents = Record<never, never>
export type ConversationClientEvents = Record<never, never>

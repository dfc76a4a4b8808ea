import type { ConversationClientEvents, ConversationServerEvents } from "./conversations/index.ts"
import type { NotificationServerEvents } from "./notifications/index.ts"

export type ServerEvents = ConversationServerEvents & NotificationServerEvents
export type ClientEvents = ConversationClientEvents

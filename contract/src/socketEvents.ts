import type { ConversationClientEvents, ConversationServerEvents } from "./conversations/index.ts"
import type { NotificationServerEvents } from "./notifications/index.ts"
import type { TrackerServerEvents } from "./trackers/index.ts"

export type ServerEvents = ConversationServerEvents & TrackerServerEvents & NotificationServerEvents
export type ClientEvents = ConversationClientEvents

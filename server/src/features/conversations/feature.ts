import type { Feature } from "#platform/feature.ts"
import { eraseConversations, exportConversations } from "./personalData.ts"
import { expiredPresenceSweep } from "./presence.ts"
import { conversationRoutes } from "./routes.ts"
import { registerConversationHandlers } from "./socketHandlers.ts"

export const conversationsFeature: Feature = {
  routes: conversationRoutes,
  registerSocketHandlers: registerConversationHandlers,
  sweeps: [expiredPresenceSweep],
  exportPersonalData: exportConversations,
  erasePersonalData: eraseConversations,
}

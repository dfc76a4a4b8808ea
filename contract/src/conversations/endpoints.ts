export const conversationEndpoints = {}

export const notificationEndpoints = {}

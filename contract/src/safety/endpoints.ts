export const safetyEndpoints = {}

export const searchEndpoints = {}

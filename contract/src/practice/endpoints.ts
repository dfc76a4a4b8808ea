export const practiceEndpoints = {}

export const trackerEndpoints = {}

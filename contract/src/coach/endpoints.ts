export const coachEndpoints = {}

export const freelancerEndpoints = {}

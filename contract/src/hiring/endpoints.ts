export const hiringEndpoints = {}

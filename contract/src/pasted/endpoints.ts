export const pastedJobEndpoints = {}

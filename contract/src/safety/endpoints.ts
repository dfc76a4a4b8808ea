import { blockEndpoints } from "./blocks.ts"

export const safetyEndpoints = { ...blockEndpoints }

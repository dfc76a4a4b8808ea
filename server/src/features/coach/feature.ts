import type { Feature } from "#platform/feature.ts"
import { coachRoutes } from "./routes.ts"

export const coachFeature: Feature = { routes: coachRoutes }

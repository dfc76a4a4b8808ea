import type { Feature } from "#platform/feature.ts"
import { planRoutes } from "./routes.ts"

/** Plans are exported and erased with their trackers. */
export const plansFeature: Feature = { routes: planRoutes }

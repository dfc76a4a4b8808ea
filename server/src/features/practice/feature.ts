import type { Feature } from "#platform/feature.ts"
import { practiceRoutes } from "./routes.ts"

export const practiceFeature: Feature = { routes: practiceRoutes }

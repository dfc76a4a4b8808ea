import type { Feature } from "#platform/feature.ts"
import { searchRoutes } from "./routes.ts"

export const searchFeature: Feature = { routes: searchRoutes }

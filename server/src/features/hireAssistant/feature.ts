import type { Feature } from "#platform/feature.ts"
import { hireAssistantRoutes } from "./routes.ts"

export const hireAssistantFeature: Feature = { routes: hireAssistantRoutes }

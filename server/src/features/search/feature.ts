import type { Feature } from "#platform/feature.ts"
import { trimDocumentsSweep } from "./retrieval/trimDocuments.ts"
import { searchRoutes } from "./routes.ts"

export const searchFeature: Feature = { routes: searchRoutes, sweeps: [trimDocumentsSweep] }

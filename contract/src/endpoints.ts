import { accountEndpoints } from "./accounts/index.ts"
import { coachEndpoints } from "./coach/index.ts"
import { conversationEndpoints } from "./conversations/index.ts"
import { freelancerEndpoints } from "./freelancers/index.ts"
import { hiringEndpoints } from "./hiring/index.ts"
import { jobEndpoints } from "./jobs/index.ts"
import { notificationEndpoints } from "./notifications/index.ts"
import { pastedJobEndpoints } from "./pasted/index.ts"
import { practiceEndpoints } from "./practice/index.ts"
import { safetyEndpoints } from "./safety/index.ts"
import { searchEndpoints } from "./search/index.ts"
import { trackerEndpoints } from "./trackers/index.ts"
import { vocabularyEndpoints } from "./vocabulary/index.ts"

/** Every endpoint. Server validation, the app's client and the OpenAPI document derive from it. */
export const endpoints = {
  ...accountEndpoints,
  ...coachEndpoints,
  ...conversationEndpoints,
  ...freelancerEndpoints,
  ...hiringEndpoints,
  ...jobEndpoints,
  ...notificationEndpoints,
  ...pastedJobEndpoints,
  ...practiceEndpoints,
  ...safetyEndpoints,
  ...searchEndpoints,
  ...trackerEndpoints,
  ...vocabularyEndpoints,
}

export type Endpoints = typeof endpoints
export type EndpointName = keyof Endpoints

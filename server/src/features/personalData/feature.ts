import type { Feature } from "#platform/feature.ts"
import { eraseAccountTask, queueDueErasures } from "./eraseAccount.ts"
import { eraseHirerMentions } from "./eraseHirerMentions.ts"
import { personalDataRoutes } from "./routes.ts"

export const personalDataFeature: Feature = {
  routes: personalDataRoutes,
  tasks: [eraseAccountTask],
  sweeps: [{ name: "queue_due_erasures", schedule: "47 * * * *", run: queueDueErasures }],
  erasePersonalData: eraseHirerMentions,
}

import type { DevAction } from "./devAction.ts"
import { moveToTomorrowMorning } from "./moveToTomorrowMorning.ts"
import { publishSampleJobs } from "./publishSampleJobs.ts"

export const DEV_ACTIONS: DevAction[] = [publishSampleJobs, moveToTomorrowMorning]

import type { DevAction } from "./devAction.ts"
import { moveToTomorrowMorning } from "./moveToTomorrowMorning.ts"

export const DEV_ACTIONS: DevAction[] = [moveToTomorrowMorning]

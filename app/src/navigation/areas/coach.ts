import CoachHistoryScreen from "#screens/coach/CoachHistoryScreen/CoachHistoryScreen.tsx"
import CoachScreen from "#screens/coach/CoachScreen/CoachScreen.tsx"
import type { Area } from "#navigation/Area.ts"

export type CoachStackParams = {
  CoachHistory: undefined
}

export type CoachTabParams = {
  Coach: { threadId?: string; checkinTrackerId?: string } | undefined
}

export const coachArea: Area = {
  screens: { CoachHistory: { component: CoachHistoryScreen, path: "coach/history" } },
  tabs: { Coach: { component: CoachScreen } },
}

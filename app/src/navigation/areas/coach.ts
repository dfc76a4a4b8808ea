import type { Area } from "#navigation/Area.ts"

export type CoachStackParams = {
  CoachHistory: undefined
}

export type CoachTabParams = {
  Coach: { threadId?: string; checkinTrackerId?: string } | undefined
}

export const coachArea: Area = {
  screens: {},
  tabs: {},
}

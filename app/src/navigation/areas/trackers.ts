import type { Area } from "#navigation/Area.ts"

export type TrackersStackParams = {
  Plan: { trackerId: string }
  AboutMe: undefined
  Celebration: { stage: "applied" | "interview" | "offer" | "hired"; trackerId: string }
}

export type TrackersTabParams = {
  MyJobs: undefined
}

export const trackersArea: Area = {
  screens: {},
  tabs: {},
}

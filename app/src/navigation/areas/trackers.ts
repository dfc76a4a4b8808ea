import type { MilestoneStage } from "@sekka/contract"
import type { Area } from "#navigation/Area.ts"
import AboutMeScreen from "#screens/trackers/AboutMeScreen/AboutMeScreen.tsx"
import CelebrationScreen from "#screens/trackers/CelebrationScreen/CelebrationScreen.tsx"
import MyJobsScreen from "#screens/trackers/MyJobsScreen/MyJobsScreen.tsx"
import PlanScreen from "#screens/trackers/PlanScreen/PlanScreen.tsx"
import CelebrationWatcher from "#services/trackers/CelebrationWatcher.tsx"
import TrackerSync from "#services/trackers/TrackerSync.ts"

export type TrackersStackParams = {
  Plan: { trackerId: string }
  AboutMe: undefined
  Celebration: { stage: MilestoneStage; trackerId: string }
}

export type TrackersTabParams = {
  MyJobs: undefined
}

export const trackersArea: Area = {
  screens: {
    Plan: { component: PlanScreen, path: "plans/:trackerId" },
    AboutMe: { component: AboutMeScreen, path: "about-me" },
    Celebration: { component: CelebrationScreen, options: { animation: "fade" } },
  },
  tabs: { MyJobs: { component: MyJobsScreen } },
  effects: [TrackerSync, CelebrationWatcher],
}

import type { Area } from "#navigation/Area.ts"
import { accountArea } from "./account.ts"
import { chatArea } from "./chat.ts"
import { coachArea } from "./coach.ts"
import { freelancersArea } from "./freelancers.ts"
import { hiringArea } from "./hiring.ts"
import { jobsArea } from "./jobs.ts"
import { notificationsArea } from "./notifications.ts"
import { pastedArea } from "./pasted.ts"
import { practiceArea } from "./practice.ts"
import { searchArea } from "./search.ts"
import { trackersArea } from "./trackers.ts"

export const AREAS: Area[] = [
  accountArea,
  chatArea,
  coachArea,
  freelancersArea,
  hiringArea,
  jobsArea,
  notificationsArea,
  pastedArea,
  practiceArea,
  searchArea,
  trackersArea,
]

import type { Feature } from "#platform/feature.ts"
import { aboutMeFeature } from "./aboutMe/feature.ts"
import { accountsFeature } from "./accounts/feature.ts"
import { applicationsFeature } from "./applications/feature.ts"
import { blocksFeature } from "./blocks/feature.ts"
import { checkinsFeature } from "./checkins/feature.ts"
import { coachFeature } from "./coach/feature.ts"
import { conversationsFeature } from "./conversations/feature.ts"
import { digestsFeature } from "./digests/feature.ts"
import { freelancersFeature } from "./freelancers/feature.ts"
import { hireAssistantFeature } from "./hireAssistant/feature.ts"
import { imagesFeature } from "./images/feature.ts"
import { jobPostsFeature } from "./jobPosts/feature.ts"
import { jobsFeature } from "./jobs/feature.ts"
import { moderationFeature } from "./moderation/feature.ts"
import { notificationsFeature } from "./notifications/feature.ts"
import { pastedJobsFeature } from "./pastedJobs/feature.ts"
import { personalDataFeature } from "./personalData/feature.ts"
import { plansFeature } from "./plans/feature.ts"
import { practiceFeature } from "./practice/feature.ts"
import { reviewsFeature } from "./reviews/feature.ts"
import { searchFeature } from "./search/feature.ts"
import { sourcesFeature } from "./sources/feature.ts"
import { threadsFeature } from "./threads/feature.ts"
import { trackersFeature } from "./trackers/feature.ts"

/** Erasure runs in this order, so features whose rows others refer to come last. */
export const features: Feature[] = [
  sourcesFeature,
  searchFeature,
  pastedJobsFeature,
  aboutMeFeature,
  trackersFeature,
  plansFeature,
  coachFeature,
  practiceFeature,
  threadsFeature,
  freelancersFeature,
  imagesFeature,
  conversationsFeature,
  reviewsFeature,
  hireAssistantFeature,
  jobPostsFeature,
  applicationsFeature,
  digestsFeature,
  checkinsFeature,
  notificationsFeature,
  blocksFeature,
  moderationFeature,
  personalDataFeature,
  jobsFeature,
  accountsFeature,
]

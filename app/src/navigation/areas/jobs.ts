import JobDetailScreen from "#screens/jobs/JobDetailScreen/JobDetailScreen.tsx"
import type { Area } from "#navigation/Area.ts"

export type JobsStackParams = {
  JobDetail: { jobId: string }
}

export const jobsArea: Area = {
  screens: { JobDetail: { component: JobDetailScreen, path: "jobs/:jobId" } },
}

import type { Area } from "#navigation/Area.ts"

export type JobsStackParams = {
  JobDetail: { jobId: string }
}

export const jobsArea: Area = {
  screens: {},
}

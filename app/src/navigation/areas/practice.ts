import type { Area } from "#navigation/Area.ts"

export type PracticeStackParams = {
  PracticeSetup: { jobId?: string; role?: string } | undefined
  Practice: { threadId: string }
}

export const practiceArea: Area = {
  screens: {},
}

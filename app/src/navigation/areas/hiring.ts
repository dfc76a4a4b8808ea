import type { Area } from "#navigation/Area.ts"

export type HiringStackParams = {
  PostJob: { jobId?: string } | undefined
  Apply: { jobId: string }
  Applications: { jobId: string }
}

export type HiringTabParams = {
  Assistant: undefined
  MyPosts: undefined
}

export const hiringArea: Area = {
  screens: {},
  tabs: {},
}

import ApplicationsScreen from "#screens/hiring/ApplicationsScreen/ApplicationsScreen.tsx"
import ApplyScreen from "#screens/hiring/ApplyScreen/ApplyScreen.tsx"
import AssistantHistoryScreen from "#screens/hiring/AssistantHistoryScreen/AssistantHistoryScreen.tsx"
import AssistantScreen from "#screens/hiring/AssistantScreen/AssistantScreen.tsx"
import MyPostsScreen from "#screens/hiring/MyPostsScreen/MyPostsScreen.tsx"
import PostJobScreen from "#screens/hiring/PostJobScreen/PostJobScreen.tsx"
import HiringSync from "#services/hiring/HiringSync.ts"
import { useNewApplicationCount } from "#services/hiring/posts.ts"
import type { Area } from "../Area.ts"

export type HiringStackParams = {
  PostJob: { jobId?: string } | undefined
  Apply: { jobId: string }
  Applications: { jobId: string }
  AssistantHistory: undefined
}

export type HiringTabParams = {
  Assistant: undefined
  MyPosts: undefined
}

export const hiringArea: Area = {
  screens: {
    PostJob: { component: PostJobScreen, path: "post-job" },
    Apply: { component: ApplyScreen, path: "jobs/:jobId/apply" },
    Applications: { component: ApplicationsScreen, path: "jobs/:jobId/applications" },
    AssistantHistory: { component: AssistantHistoryScreen, path: "assistant-history" },
  },
  tabs: {
    Assistant: { component: AssistantScreen },
    MyPosts: { component: MyPostsScreen, useBadgeCount: useNewApplicationCount },
  },
  effects: [HiringSync],
}

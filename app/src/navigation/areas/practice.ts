import PracticeScreen from "#screens/practice/PracticeScreen/PracticeScreen.tsx"
import PracticeSetupScreen from "#screens/practice/PracticeSetupScreen/PracticeSetupScreen.tsx"
import type { Area } from "#navigation/Area.ts"

export type PracticeStackParams = {
  PracticeSetup: { jobId?: string; role?: string } | undefined
  Practice: { threadId: string }
}

export const practiceArea: Area = {
  screens: {
    PracticeSetup: { component: PracticeSetupScreen, path: "practice" },
    Practice: { component: PracticeScreen, path: "practice/:threadId" },
  },
}

import type { Area } from "#navigation/Area.ts"
import EditPastedJobScreen from "#screens/pasted/EditPastedJobScreen/EditPastedJobScreen.tsx"
import PastedJobsScreen from "#screens/pasted/PastedJobsScreen/PastedJobsScreen.tsx"
import PasteJobScreen from "#screens/pasted/PasteJobScreen/PasteJobScreen.tsx"

export type PastedStackParams = {
  PasteJob: undefined
  PastedJobs: { jobIds: string[] }
  EditPastedJob: { jobId: string }
}

export const pastedArea: Area = {
  screens: {
    PasteJob: { component: PasteJobScreen, path: "paste" },
    PastedJobs: { component: PastedJobsScreen },
    EditPastedJob: { component: EditPastedJobScreen, path: "jobs/:jobId/correct" },
  },
}

import type { Area } from "#navigation/Area.ts"
import JobsScreen from "#screens/search/JobsScreen/JobsScreen.tsx"

export type SearchTabParams = {
  Jobs: undefined
}

export const searchArea: Area = {
  tabs: { Jobs: { component: JobsScreen } },
}

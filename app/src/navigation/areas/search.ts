import type { Area } from "#navigation/Area.ts"

export type SearchTabParams = {
  Jobs: undefined
}

export const searchArea: Area = {
  tabs: {},
}

import type { Area } from "#navigation/Area.ts"

export type PastedStackParams = {
  PasteJob: undefined
  EditPastedJob: { jobId: string }
}

export const pastedArea: Area = {
  screens: {},
}

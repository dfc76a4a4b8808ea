import { createRequiredContext } from "#utils/createRequiredContext.ts"

export type DealSheetName = "terms" | "details" | "finish" | "phone"

/** The strip, the cards in the timeline and the details all open the same sheets. */
export const [DealSheetsContext, useOpenDealSheet] =
  createRequiredContext<(name: DealSheetName) => void>("DealSheetsContext")

import { createAction } from "@reduxjs/toolkit"

/** Every slice that holds something of an account resets on this action. */
export const accountDataCleared = createAction("accountDataCleared")

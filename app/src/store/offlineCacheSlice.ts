import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { DehydratedState } from "@tanstack/react-query"
import { accountDataCleared } from "./accountDataCleared.ts"

const initialState: DehydratedState = { queries: [], mutations: [] }

/** The persisted copy of the queries and queued mutations that must survive a restart. */
export const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState,
  reducers: {
    offlineCacheChanged: (_state, { payload }: PayloadAction<DehydratedState>) => payload,
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => initialState),
})

export const { offlineCacheChanged } = offlineCacheSlice.actions

import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { accountDataCleared } from "./accountDataCleared.ts"

const initialState: Record<string, unknown> = {}

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftChanged: (state, { payload }: PayloadAction<{ key: string; value: unknown }>) => {
      state[payload.key] = payload.value
    },
    draftCleared: (state, { payload: key }: PayloadAction<string>) => {
      delete state[key]
    },
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => initialState),
})

export const { draftChanged, draftCleared } = draftsSlice.actions

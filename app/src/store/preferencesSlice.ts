import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Language, SelectableRole } from "@sekka/contract"
import { accountDataCleared } from "./accountDataCleared.ts"

interface Preferences {
  /** Null until the person chooses. It belongs to the device, so it outlasts a sign-out. */
  language: Language | null
  activeRole: SelectableRole | null
}

const initialState: Preferences = { language: null, activeRole: null }

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    languageChanged: (state, { payload }: PayloadAction<Language>) => {
      state.language = payload
    },
    activeRoleChanged: (state, { payload }: PayloadAction<SelectableRole>) => {
      state.activeRole = payload
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDataCleared, ({ language }) => ({ ...initialState, language })),
})

export const { languageChanged, activeRoleChanged } = preferencesSlice.actions

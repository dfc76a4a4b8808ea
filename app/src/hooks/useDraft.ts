import { useMemo } from "react"
import { useServices } from "#services/ServicesContext.ts"
import { draftChanged, draftCleared } from "#store/draftsSlice.ts"
import { useAppSelector } from "#store/hooks.ts"

/** Writes a draft without re-rendering when it changes. Without a `key` it does nothing. */
export const useDraftWriter = <Value>(key: string | undefined) => {
  const { store, isSessionOpen } = useServices()
  return useMemo(
    () => ({
      // A send that fails with a 401 restores its text after the sign-out has wiped the device.
      saveDraft: (value: Value) => {
        if (key && isSessionOpen()) store.dispatch(draftChanged({ key, value }))
      },
      clearDraft: () => {
        if (key && isSessionOpen()) store.dispatch(draftCleared(key))
      },
    }),
    [isSessionOpen, key, store],
  )
}

/**
 * State that outlives its screen and a restart, until it is cleared or the person signs out.
 * Returns `[value, saveDraft, clearDraft]`. The value must survive a JSON round trip.
 */
export const useDraft = <Value>(key: string, initialValue: Value) => {
  const savedValue = useAppSelector((state) => state.drafts[key]) as Value | undefined
  const { saveDraft, clearDraft } = useDraftWriter<Value>(key)
  const value: Value = savedValue === undefined ? initialValue : savedValue
  return [value, saveDraft, clearDraft] as const
}

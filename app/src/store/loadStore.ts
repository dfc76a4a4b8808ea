import { combineReducers, configureStore, type Reducer } from "@reduxjs/toolkit"
import { persistReducer, persistStore } from "redux-persist"
import type { KeyValueStorage } from "#ports/AppPorts.ts"
import { draftsSlice } from "./draftsSlice.ts"
import { offlineCacheSlice } from "./offlineCacheSlice.ts"
import { preferencesSlice } from "./preferencesSlice.ts"

/** Creates the store and resolves once it holds what `storage` had saved. */
export const loadStore = async (storage: KeyValueStorage) => {
  // One storage key per slice, so that a keystroke in a draft does not rewrite the offline cache.
  const persistSlice = <State>({ name, reducer }: { name: string; reducer: Reducer<State> }) =>
    persistReducer({ key: name, storage, timeout: 0 }, reducer)

  const reducer = combineReducers({
    preferences: persistSlice(preferencesSlice),
    drafts: persistSlice(draftsSlice),
    offlineCache: persistSlice(offlineCacheSlice),
  })
  const store = configureStore({
    reducer,
    // Both checks would walk the whole offline cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  })
  await new Promise<void>((resolve) => persistStore(store, null, resolve))
  return store
}

export type AppStore = Awaited<ReturnType<typeof loadStore>>

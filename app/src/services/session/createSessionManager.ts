import type { User } from "@sekka/contract"
import { noop } from "es-toolkit"
import { Image } from "expo-image"
import { hideToast, showToast } from "#components/Toast/toastStore.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { accountDataCleared } from "#store/accountDataCleared.ts"
import { createExternalStore } from "#utils/createExternalStore.ts"
import { openSession, type DeviceServices, type Session } from "./openSession.ts"

/** Holds the current session, and replaces it at sign-in, at sign-out and on a 401. */
export const createSessionManager = (device: DeviceServices, savedToken: string | null) => {
  const { ports, store, i18n } = device

  const replaceSession = (token: string | null, user?: User) => {
    sessionStore.getValue().close()
    store.dispatch(accountDataCleared())
    const session = openSession(device, token, handleUnauthorized)
    session.queryClient.setQueryData(getQueryKey("getMe", {}), user)
    sessionStore.setValue(session)
  }

  const clearAccountData = () => {
    replaceSession(null)
    hideToast()
    Promise.all([
      ports.tokenStore.deleteToken(),
      ports.pushGateway?.cancelAll(),
      Image.clearDiskCache(),
    ]).catch(ports.crashReporter.reportError)
  }

  const handleUnauthorized = () => {
    clearAccountData()
    showToast(i18n.t("shell:session_ended"), { tone: "error" })
  }

  // A sign-out may have been interrupted after the token was deleted.
  if (!savedToken && store.getState().offlineCache.queries.length > 0) {
    store.dispatch(accountDataCleared())
  }
  const sessionStore = createExternalStore<Session>(
    openSession(device, savedToken, handleUnauthorized),
  )

  return {
    getSession: sessionStore.getValue,
    subscribe: sessionStore.subscribe,
    closeSession: () => sessionStore.getValue().close(),
    signIn: async (token: string, user: User) => {
      await ports.tokenStore.saveToken(token)
      replaceSession(token, user)
    },
    /** Works offline too: the token is revoked if the server is reachable, and always deleted. */
    signOut: () => {
      sessionStore.getValue().callApi("deleteSession", {}).catch(noop)
      clearAccountData()
    },
  }
}

export type SessionManager = ReturnType<typeof createSessionManager>

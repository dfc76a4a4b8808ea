import type { User } from "@sekka/contract"
import { noop } from "es-toolkit"
import { Image } from "expo-image"
import { hideToast, showToast } from "#components/Toast/toastStore.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { accountDataCleared } from "#store/accountDataCleared.ts"
import { openSession, type DeviceServices } from "./openSession.ts"

/** Holds the current session, and replaces it at sign-in, at sign-out and on a 401. */
export const createSessionManager = (device: DeviceServices, savedToken: string | null) => {
  const { ports, store, i18n } = device
  const listeners = new Set<() => void>()

  const replaceSession = (token: string | null, user?: User) => {
    session.close()
    store.dispatch(accountDataCleared())
    session = openSession(device, token, handleUnauthorized)
    session.queryClient.setQueryData(getQueryKey("getMe", {}), user)
    for (const listener of listeners) listener()
  }

  const wipeAccount = () => {
    replaceSession(null)
    hideToast()
    Promise.all([
      ports.tokenStore.deleteToken(),
      ports.pushGateway?.cancelAll(),
      Image.clearDiskCache(),
    ]).catch(ports.crashReporter.reportError)
  }

  const handleUnauthorized = () => {
    wipeAccount()
    showToast(i18n.t("shell:session_ended"), { tone: "error" })
  }

  // A sign-out may have been interrupted after the token was deleted.
  if (!savedToken && store.getState().offlineCache.queries.length > 0) {
    store.dispatch(accountDataCleared())
  }
  let session = openSession(device, savedToken, handleUnauthorized)

  return {
    getSession: () => session,
    subscribe: (listener: () => void) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    signIn: async (token: string, user: User) => {
      await ports.tokenStore.saveToken(token)
      replaceSession(token, user)
    },
    /** Works offline too: the token is revoked if the server is reachable, and always deleted. */
    signOut: () => {
      session.callApi("deleteSession", {}).catch(noop)
      wipeAccount()
    },
  }
}

export type SessionManager = ReturnType<typeof createSessionManager>

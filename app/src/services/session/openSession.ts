import type { i18n as I18n } from "i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import type { AppPorts } from "#ports/AppPorts.ts"
import { ApiError } from "#services/api/ApiError.ts"
import { createApiClient } from "#services/api/createApiClient.ts"
import { createQueryClient } from "#services/api/createQueryClient.ts"
import { recheckReachability } from "#services/offline/monitorDeviceState.ts"
import { persistQueryClient } from "#services/offline/persistQueryClient.ts"
import type { AppStore } from "#store/loadStore.ts"

/** What lives as long as the app's process. */
export interface DeviceServices {
  ports: AppPorts
  store: AppStore
  i18n: I18n
}

/**
 * Creates the API client and query cache of one token, or of a signed-out person. Nothing is
 * shared between sessions, so a late response or retry can never reach the next account.
 */
export const openSession = (
  { ports, store, i18n }: DeviceServices,
  token: string | null,
  onUnauthorized: () => void,
) => {
  let isOpen = true

  const callApi = createApiClient({
    apiUrl: ports.apiUrl,
    httpAdapter: ports.httpAdapter,
    i18n,
    token,
    onNetworkError: recheckReachability,
    onUnauthorized: () => {
      if (isOpen) onUnauthorized()
    },
  })

  const queryClient = createQueryClient((error: unknown) => {
    if (!isOpen) return
    if (error instanceof ApiError) return showToast(error.message, { tone: "error" })
    ports.crashReporter.reportError(error)
    showToast(i18n.t("shell:error_unexpected"), { tone: "error" })
  })
  const stopPersisting = persistQueryClient(queryClient, store, callApi)

  const close = () => {
    isOpen = false
    stopPersisting()
    queryClient.clear()
  }

  return { token, callApi, queryClient, isSessionOpen: () => isOpen, close }
}

export type Session = ReturnType<typeof openSession>

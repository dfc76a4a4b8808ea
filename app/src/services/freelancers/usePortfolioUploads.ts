import type { QueryClient } from "@tanstack/react-query"
import { uniqBy } from "es-toolkit"
import { useSyncExternalStore } from "react"
import type { CallApi } from "#services/api/apiTypes.ts"
import { useServices } from "#services/ServicesContext.ts"
import { createUploadQueue, type UploadQueue } from "./createUploadQueue.ts"
import { updateCachedProfile } from "./useOwnProfile.ts"

// Each session has its own API client, so a queue outlives its screen but not a sign-out.
const queuesByClient = new WeakMap<CallApi, UploadQueue>()

const getUploadQueue = (callApi: CallApi, queryClient: QueryClient) => {
  const queue =
    queuesByClient.get(callApi) ??
    createUploadQueue(async ({ clientId, image }, onProgress) => {
      const item = await callApi("addPortfolioItem", {
        body: { client_id: clientId },
        file: image.file,
        onProgress,
      })
      await updateCachedProfile(queryClient, (profile) => ({
        ...profile,
        portfolio: uniqBy([...profile.portfolio, item], ({ id }) => id),
      }))
    })
  queuesByClient.set(callApi, queue)
  return queue
}

export const usePortfolioUploads = () => {
  const { callApi, queryClient } = useServices()
  const { subscribe, getUploads, ...actions } = getUploadQueue(callApi, queryClient)
  return { uploads: useSyncExternalStore(subscribe, getUploads), ...actions }
}

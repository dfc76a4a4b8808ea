import { nanoid } from "@reduxjs/toolkit"
import type { PickedImage } from "#ports/AppPorts.ts"
import { ApiError } from "#services/api/ApiError.ts"
import { createExternalStore } from "#utils/createExternalStore.ts"

export interface QueuedUpload {
  /** Sent with every attempt, so that the server stores the image once. */
  clientId: string
  image: PickedImage
  progress: number
  error: ApiError | null
}

type SendUpload = (upload: QueuedUpload, onProgress: (fraction: number) => void) => Promise<void>

/** Sends uploads one at a time, which keeps their order and suits a slow connection. */
export const createUploadQueue = (sendUpload: SendUpload) => {
  const { getValue: getUploads, setValue, subscribe } = createExternalStore<QueuedUpload[]>([])
  let isSending = false

  const setUploads = (nextUploads: QueuedUpload[]) => {
    setValue(nextUploads)
    void sendNextUpload()
  }
  const updateUpload = (clientId: string, changes: Partial<QueuedUpload>) =>
    setUploads(
      getUploads().map((upload) =>
        upload.clientId === clientId ? { ...upload, ...changes } : upload,
      ),
    )
  const removeUpload = (clientId: string) =>
    setUploads(getUploads().filter((upload) => upload.clientId !== clientId))

  const sendNextUpload = async () => {
    const upload = getUploads().find(({ error }) => error === null)
    if (isSending || !upload) return
    isSending = true
    try {
      await sendUpload(upload, (progress) => updateUpload(upload.clientId, { progress }))
      removeUpload(upload.clientId)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      updateUpload(upload.clientId, { error })
    } finally {
      isSending = false
    }
    await sendNextUpload()
  }

  return {
    getUploads,
    subscribe,
    addImages: (images: PickedImage[]) =>
      setUploads([
        ...getUploads(),
        ...images.map((image) => ({ clientId: nanoid(), image, progress: 0, error: null })),
      ]),
    retryUpload: (clientId: string) => updateUpload(clientId, { progress: 0, error: null }),
    removeUpload,
  }
}

export type UploadQueue = ReturnType<typeof createUploadQueue>

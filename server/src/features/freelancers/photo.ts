import { processImage } from "#features/images/processImage.ts"
import { commitImage, releaseImage, stageImage } from "#features/images/storedImages.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { editProfile } from "./profiles.ts"

const setPhotoId = (context: DataContext, userId: string, photoId: string | null) =>
  editProfile(context, userId, async (transactionContext, profile) => {
    if (profile.photoId) await releaseImage(transactionContext, profile.photoId)
    return { photoId }
  })

export const replacePhoto = async (context: ServerContext, userId: string, bytes: Buffer) => {
  const imageId = await stageImage(context, userId, await processImage(bytes))
  return withTransaction(context, async (transactionContext) => {
    await setPhotoId(transactionContext, userId, imageId)
    return commitImage(transactionContext, imageId)
  })
}

export const deletePhoto = (context: DataContext, userId: string) =>
  setPhotoId(context, userId, null)

import type { Feature } from "#platform/feature.ts"
import { createImageRouter } from "./imageRouter.ts"
import { listOwnedImages } from "./loadImages.ts"
import { deleteExpiredImages, deleteReleasedImagesTask, releaseAllImages } from "./storedImages.ts"

export const imagesFeature: Feature = {
  createRouter: createImageRouter,
  tasks: [deleteReleasedImagesTask],
  sweeps: [{ name: "delete_expired_images", schedule: "23 * * * *", run: deleteExpiredImages }],
  exportPersonalData: async (context, userId) => ({
    images: await listOwnedImages(context, userId),
  }),
  erasePersonalData: releaseAllImages,
}

import { addHours } from "date-fns"
import { and, eq, inArray, lte, not, type SQL } from "drizzle-orm"
import { z } from "zod"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { defineTask, enqueueTask } from "#platform/queue/tasks.ts"
import { getFileKey, IMAGE_CONTENT_TYPE, IMAGE_SIZES } from "./imageFiles.ts"
import type { ProcessedImage } from "./processImage.ts"
import { images, type ImageRow } from "./tables.ts"

const STAGING_HOURS = 1
const DELETION_BATCH_SIZE = 50

/**
 * Stores an image that expires unless `commitImage` follows. The row precedes the files, so a
 * failure at any later point leaves no file that the sweep cannot find.
 */
export const stageImage = async (
  { db, clock, files: storage }: ServerContext,
  ownerId: string,
  { files, ...properties }: ProcessedImage,
) => {
  const expiresAt = addHours(clock.now(), STAGING_HOURS)
  const { id } = getOnlyRow(
    await db
      .insert(images)
      .values({ ...properties, ownerId, expiresAt })
      .returning({ id: images.id }),
  )
  await Promise.all(
    IMAGE_SIZES.map((size) => storage.write(getFileKey(id, size), files[size], IMAGE_CONTENT_TYPE)),
  )
  return id
}

export const commitImage = async (
  { db }: DataContext,
  imageId: string,
  fields: Partial<Pick<ImageRow, "caption" | "clientId">> = {},
) =>
  getOnlyRow(
    await db
      .update(images)
      .set({ ...fields, expiresAt: null })
      .where(eq(images.id, imageId))
      .returning(),
  )

export const deleteImageFiles = ({ files }: ServerContext, imageIds: string[]) =>
  Promise.all(
    imageIds.flatMap((id) => IMAGE_SIZES.map((size) => files.delete(getFileKey(id, size)))),
  )

export const deleteExpiredImages = async (context: ServerContext) => {
  const { db, clock } = context
  for (;;) {
    const expiredImages = await db
      .select({ id: images.id })
      .from(images)
      .where(lte(images.expiresAt, clock.now()))
      .limit(DELETION_BATCH_SIZE)
    if (expiredImages.length === 0) return
    const imageIds = expiredImages.map(({ id }) => id)
    await deleteImageFiles(context, imageIds)
    await db.delete(images).where(inArray(images.id, imageIds))
  }
}

export const deleteReleasedImagesTask = defineTask({
  name: "delete_released_images",
  payloadSchema: z.object({}),
  run: deleteExpiredImages,
})

const expireImages = async (context: DataContext, condition: SQL | undefined) => {
  await context.db
    .update(images)
    .set({ expiresAt: context.clock.now(), caption: "", clientId: null })
    .where(condition)
  await enqueueTask(context, deleteReleasedImagesTask, {})
}

/** Deletes an image once the transaction commits, unless another record retains it. */
export const releaseImage = (context: DataContext, imageId: string) =>
  expireImages(context, and(eq(images.id, imageId), not(images.isRetained)))

/** Deletes every image of a user once the transaction commits, retained ones included. */
export const releaseAllImages = (context: DataContext, ownerId: string) =>
  expireImages(context, eq(images.ownerId, ownerId))

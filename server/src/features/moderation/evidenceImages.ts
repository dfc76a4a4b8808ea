import { inArray } from "drizzle-orm"
import { compact, sortBy } from "es-toolkit"
import { getFileKey } from "#features/images/imageFiles.ts"
import { stageImage } from "#features/images/storedImages.ts"
import { images, type ImageDescription, type ImageRow } from "#features/images/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"

/** Returns null if the image's files were deleted in the meantime. */
const stageCopy = async (
  context: ServerContext,
  { id, ownerId, width, height, blurhash, caption }: ImageRow,
): Promise<ImageDescription | null> => {
  const [large, thumbnail] = await Promise.all([
    context.files.read(getFileKey(id, "large")),
    context.files.read(getFileKey(id, "thumbnail")),
  ])
  if (!large || !thumbnail) return null
  const properties = { width, height, blurhash }
  const files = { large: Buffer.from(large), thumbnail: Buffer.from(thumbnail) }
  const copyId = await stageImage(context, ownerId, { ...properties, files })
  return { ...properties, id: copyId, caption }
}

/** Copies images under new ids. The copies expire unless `detachCopies` follows. */
export const stageCopies = async (context: ServerContext, imageIds: string[]) => {
  const rows = await context.db.select().from(images).where(inArray(images.id, imageIds))
  const copies = []
  for (const row of sortBy(rows, [({ id }) => imageIds.indexOf(id)]))
    copies.push(await stageCopy(context, row))
  return compact(copies)
}

/** Deletes the copies' rows, so that neither expiry nor their owner's erasure deletes the files. */
export const detachCopies = async ({ db }: DataContext, copies: ImageDescription[]) => {
  const copyIds = copies.map(({ id }) => id)
  await db.delete(images).where(inArray(images.id, copyIds))
}

import type { PortfolioItem } from "@sekka/contract"
import { and, eq, isNull, sql } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import type { ServerSettings } from "#platform/settings.ts"
import { getFileKey, IMAGES_PATH, type ImageSize } from "./imageFiles.ts"
import { images, type ImageDescription } from "./tables.ts"

/** What it takes to read records and to give their images' URLs. */
export type ImageContext = DataContext & { settings: Pick<ServerSettings, "publicUrl"> }

export const presentImage = (
  { settings }: ImageContext,
  image: ImageDescription,
): PortfolioItem => {
  const getUrl = (size: ImageSize) =>
    `${settings.publicUrl}${IMAGES_PATH}/${getFileKey(image.id, size)}`
  return {
    id: image.id,
    image_url: getUrl("large"),
    thumbnail_url: getUrl("thumbnail"),
    blurhash: image.blurhash,
    width: image.width,
    height: image.height,
    caption: image.caption,
  }
}

const getImagesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(images)
    .where(and(sql`${images.id} = any(${sql.placeholder("imageIds")})`, isNull(images.expiresAt)))
    .prepare("load_images"),
)

/** Loads images in one query, and returns functions that look them up and omit deleted ones. */
export const loadImages = async (context: ImageContext, imageIds: (string | null)[]) => {
  const rows = imageIds.some(Boolean) ? await getImagesQuery(context.db).execute({ imageIds }) : []
  const imagesById = new Map(rows.map((row) => [row.id, presentImage(context, row)]))
  return {
    findImage: (id: string | null) => (id === null ? null : (imagesById.get(id) ?? null)),
    listImages: (ids: string[]) => ids.flatMap((id) => imagesById.get(id) ?? []),
  }
}

export type ImageLookup = Awaited<ReturnType<typeof loadImages>>

export const listOwnedImages = async (context: ImageContext, ownerId: string) => {
  const rows = await context.db
    .select()
    .from(images)
    .where(and(eq(images.ownerId, ownerId), isNull(images.expiresAt)))
  return rows.map((row) => presentImage(context, row))
}

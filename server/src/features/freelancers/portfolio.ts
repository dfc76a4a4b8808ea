import { PROFILE_LIMITS } from "@sekka/contract"
import { and, eq, inArray } from "drizzle-orm"
import { without } from "es-toolkit"
import { processImage } from "#features/images/processImage.ts"
import { commitImage, releaseImage, stageImage } from "#features/images/storedImages.ts"
import { images } from "#features/images/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { InvalidInputError, NotFoundError } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { editProfile, findProfile, upsertProfile } from "./profiles.ts"

interface Upload {
  bytes: Buffer
  caption: string
  clientId?: string
}

const findEarlierUpload = async ({ db }: DataContext, userId: string, clientId?: string) => {
  if (clientId === undefined) return undefined
  const [image] = await db
    .select()
    .from(images)
    .where(and(eq(images.ownerId, userId), eq(images.clientId, clientId)))
  return image
}

const assertHasCapacity = (portfolioIds: string[] = []) => {
  if (portfolioIds.length >= PROFILE_LIMITS.portfolioSize)
    throw new InvalidInputError({ image: messages.portfolioFull }, "portfolio_full")
}

export const addPortfolioItem = async (
  context: ServerContext,
  userId: string,
  { bytes, caption, clientId }: Upload,
) => {
  // Both checks run again under the lock. Here they only save converting the image.
  const profile = await findProfile(context, userId)
  const earlierUpload = await findEarlierUpload(context, userId, clientId)
  if (earlierUpload) return earlierUpload
  assertHasCapacity(profile?.portfolioIds)

  const imageId = await stageImage(context, userId, await processImage(bytes))
  return withTransaction(context, async (transactionContext) => {
    const { portfolioIds } = await upsertProfile(transactionContext, userId)
    const concurrentUpload = await findEarlierUpload(transactionContext, userId, clientId)
    if (concurrentUpload) return concurrentUpload
    assertHasCapacity(portfolioIds)

    const image = await commitImage(transactionContext, imageId, { caption, clientId })
    await editProfile(transactionContext, userId, () => ({
      portfolioIds: [...portfolioIds, imageId],
    }))
    return image
  })
}

export const updatePortfolioItem = (
  context: DataContext,
  userId: string,
  imageId: string,
  { caption, position }: { caption?: string; position?: number },
) =>
  editProfile(context, userId, async ({ db }, { portfolioIds }) => {
    if (!portfolioIds.includes(imageId)) throw new NotFoundError()
    if (caption !== undefined)
      await db.update(images).set({ caption }).where(eq(images.id, imageId))
    if (position === undefined) return {}
    return { portfolioIds: without(portfolioIds, imageId).toSpliced(position, 0, imageId) }
  })

export const deletePortfolioItem = (context: DataContext, userId: string, imageId: string) =>
  editProfile(context, userId, async (transactionContext, { portfolioIds }) => {
    if (!portfolioIds.includes(imageId)) throw new NotFoundError()
    await releaseImage(transactionContext, imageId)
    return { portfolioIds: without(portfolioIds, imageId) }
  })

/**
 * Keeps samples available to `loadImages` after they leave the portfolio, until the account is
 * erased. Throws InvalidInputError on `portfolio_ids` unless all are in the user's portfolio.
 */
export const retainSamples = (context: DataContext, userId: string, imageIds: string[]) =>
  withTransaction(context, async (transactionContext) => {
    const { portfolioIds } = await upsertProfile(transactionContext, userId)
    if (!imageIds.every((imageId) => portfolioIds.includes(imageId)))
      throw new InvalidInputError({ portfolio_ids: messages.unknownSample })
    await transactionContext.db
      .update(images)
      .set({ isRetained: true })
      .where(inArray(images.id, imageIds))
  })

import { and, eq, inArray, sql } from "drizzle-orm"
import { escapeRegExp } from "es-toolkit"
import { z } from "zod"
import { getUser } from "#features/accounts/users.ts"
import { isPostedBy } from "#features/jobPosts/ownPosts.ts"
import { jobs } from "#features/jobs/tables.ts"
import { notifications } from "#features/notifications/tables.ts"
import { threadMessages, threads } from "#features/threads/tables.ts"
import { trackers } from "#features/trackers/tables.ts"
import type { DataContext } from "#platform/context.ts"

const NAME_PLACEHOLDER = "…"

const labelledAttachmentsSchema = z.looseObject({
  suggestions: z.array(z.looseObject({ label: z.string() })),
})

/** They could never be shown again, since their job stays hidden. Returns their ids. */
const deleteTrackersOfPosts = async ({ db }: DataContext, postIds: string[]) => {
  const deletedTrackers = await db
    .delete(trackers)
    .where(inArray(trackers.jobId, postIds))
    .returning()
  const trackerIds = deletedTrackers.map(({ id }) => id)
  const ownerIds = deletedTrackers.map(({ userId }) => userId)
  await db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, ownerIds),
        inArray(sql`${notifications.target} ->> 'tracker_id'`, trackerIds),
      ),
    )
  return trackerIds
}

/** Removes `name` from what the coach wrote in the threads that cite any of `recordIds`. */
const redactThreads = async ({ db }: DataContext, recordIds: string[], name: string) => {
  const namePattern = new RegExp(`(?<!\\p{L})${escapeRegExp(name)}(?!\\p{L})`, "gu")
  const redactText = (text: string) => text.replace(namePattern, NAME_PLACEHOLDER)
  const redactLabels = (attachments: unknown) => {
    const { data } = labelledAttachmentsSchema.safeParse(attachments)
    if (!data) return attachments
    const suggestions = data.suggestions.map((item) => ({ ...item, label: redactText(item.label) }))
    return { ...data, suggestions }
  }

  const citingThreads = await db
    .selectDistinct({ id: threads.id, title: threads.title })
    .from(threads)
    .innerJoin(threadMessages, eq(threadMessages.threadId, threads.id))
    .where(sql`${threadMessages.attachments}::text ~ ${recordIds.join("|")}`)

  for (const thread of citingThreads) {
    await db
      .update(threads)
      .set({ title: redactText(thread.title) })
      .where(eq(threads.id, thread.id))
    const replies = await db
      .select()
      .from(threadMessages)
      .where(and(eq(threadMessages.threadId, thread.id), eq(threadMessages.role, "assistant")))
    for (const { id, text, attachments } of replies) {
      await db
        .update(threadMessages)
        .set({ text: redactText(text), attachments: redactLabels(attachments) })
        .where(eq(threadMessages.id, id))
    }
  }
}

/** A hirer's name is their posts' company, so other people's plans and coach replies repeat it. */
export const eraseHirerMentions = async (context: DataContext, hirerId: string) => {
  const { name } = await getUser(context, hirerId)
  const posts = await context.db.select({ id: jobs.id }).from(jobs).where(isPostedBy(hirerId))
  if (posts.length === 0) return

  const postIds = posts.map(({ id }) => id)
  const trackerIds = await deleteTrackersOfPosts(context, postIds)
  if (name) await redactThreads(context, [...postIds, ...trackerIds], name)
}

import { idSchema, jobSchema, PAGE_SIZE } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { z } from "zod"
import type { UserRow } from "#features/accounts/tables.ts"
import { loadApplicationSummaries } from "#features/applications/loadApplicationSummaries.ts"
import { presentJob } from "#features/jobs/presentJob.ts"
import { jobs, type JobRow } from "#features/jobs/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { defineKeyset } from "#platform/database/keyset.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { cursorInstantSchema, toPage } from "#platform/http/cursor.ts"

const keyset = defineKeyset(
  [jobs.status, jobs.postedAt, jobs.id],
  z.tuple([jobSchema.shape.status, cursorInstantSchema, idSchema]),
)

export const isPostedBy = (hirerId: string) =>
  and(eq(jobs.source, "app"), eq(jobs.ownerId, hirerId))

const selectOwnPost = ({ db }: DataContext, hirerId: string, jobId: string) =>
  db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), isPostedBy(hirerId)))

/** Throws NotFoundError unless `hirerId` posted the job. */
export const getOwnPost = async (context: DataContext, hirerId: string, jobId: string) => {
  const [post] = await selectOwnPost(context, hirerId, jobId)
  return requireFound(post)
}

/** `getOwnPost` with a row lock that lasts until the transaction ends. */
export const lockOwnPost = async (context: DataContext, hirerId: string, jobId: string) => {
  const [post] = await selectOwnPost(context, hirerId, jobId).for("no key update")
  return requireFound(post)
}

const presentPosts = async (context: ServerContext, hirer: UserRow, posts: JobRow[]) => {
  const jobIds = posts.map((post) => post.id)
  const getSummary = await loadApplicationSummaries(context, hirer.id, jobIds)
  return posts.map((post) => ({
    ...presentJob(post, { ownerName: hirer.name, rateEgp: null }),
    ...getSummary(post.id),
    expires_at: post.expiresAt ?? post.postedAt,
  }))
}

export const presentPost = async (context: ServerContext, hirer: UserRow, post: JobRow) =>
  getOnlyRow(await presentPosts(context, hirer, [post]))

/** Open posts come first, because "open" sorts after "closed"; within each, the newest. */
export const listOwnPosts = async (context: ServerContext, hirer: UserRow, cursor?: string) => {
  const rows = await context.db
    .select()
    .from(jobs)
    .where(and(isPostedBy(hirer.id), keyset.isAfter(cursor)))
    .orderBy(...keyset.ordering)
    .limit(PAGE_SIZE + 1)
  const page = toPage(rows, PAGE_SIZE, (post) => [post.status, post.postedAt, post.id])
  return { ...page, items: await presentPosts(context, hirer, page.items) }
}

import { idSchema, PAGE_SIZE, type ApplicationSort, type ApplicationStatus } from "@sekka/contract"
import { and, eq, sql, type SQL } from "drizzle-orm"
import { z } from "zod"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import { getOwnPost } from "#features/jobPosts/ownPosts.ts"
import { markTargetRead } from "#features/notifications/markRead.ts"
import type { ServerContext } from "#platform/context.ts"
import { decodeCursor, toPage } from "#platform/http/cursor.ts"
import {
  isApplicationVisibleTo,
  presentApplications,
  selectApplications,
  type ApplicationRecord,
} from "./applicationRecords.ts"
import { applications } from "./tables.ts"

const cursorSchema = z.tuple([z.number(), z.number(), idSchema])

/** Two ascending numbers, as SQL and as read from a record, so that one cursor serves every sort. */
interface SortKey {
  expression: SQL
  getValues: (record: ApplicationRecord) => [number, number]
}

const createdAtMilliseconds = sql`extract(epoch from ${applications.createdAt}) * 1000`

const SORT_KEYS: Record<ApplicationSort, SortKey> = {
  newest: {
    expression: sql`-${createdAtMilliseconds}, ${applications.priceEgp}`,
    getValues: ({ application }) => [-application.createdAt.getTime(), application.priceEgp],
  },
  price: {
    expression: sql`${applications.priceEgp}, ${createdAtMilliseconds}`,
    getValues: ({ application }) => [application.priceEgp, application.createdAt.getTime()],
  },
  rating: {
    expression: sql`-coalesce(${freelancerProfiles.ratingAverage}, 0), -${freelancerProfiles.reviewCount}`,
    getValues: ({ profile }) => [-(profile.ratingAverage ?? 0), -profile.reviewCount],
  },
}

interface ListOptions {
  status?: ApplicationStatus
  sort: ApplicationSort
  cursor?: string
}

/** Lists the applications to the hirer's own post, and marks their notifications as read. */
export const listApplications = async (
  context: ServerContext,
  hirerId: string,
  jobId: string,
  { status, sort, cursor }: ListOptions,
) => {
  await getOwnPost(context, hirerId, jobId)
  const { expression, getValues } = SORT_KEYS[sort]
  const position = decodeCursor(cursorSchema, cursor)
  const isAfterCursor = position
    ? sql`(${expression}, ${applications.id}) > (${position[0]}::float8, ${position[1]}::float8, ${position[2]})`
    : undefined

  const records = await selectApplications(
    context,
    and(
      eq(applications.jobId, jobId),
      status && eq(applications.status, status),
      isApplicationVisibleTo(hirerId),
      isAfterCursor,
    ),
  )
    .orderBy(expression, applications.id)
    .limit(PAGE_SIZE + 1)
  await markTargetRead(context, hirerId, { type: "applications", job_id: jobId })

  const page = toPage(records, PAGE_SIZE, (record) => [...getValues(record), record.application.id])
  return { ...page, items: await presentApplications(context, page.items) }
}

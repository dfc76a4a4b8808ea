import { RETENTION_DAYS } from "@sekka/contract"
import { subDays } from "date-fns"
import { and, eq, inArray, isNotNull, isNull, lte, notExists, or } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import { deleteImageFiles } from "#features/images/storedImages.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { reports } from "./tables.ts"

const BATCH_SIZE = 20

/** A report stays while its target is suspended or has a profile down: it is where that is lifted. */
const listExpiredReports = ({ db, clock }: DataContext) => {
  const sanctionedTarget = db
    .select({ id: users.id })
    .from(users)
    .leftJoin(freelancerProfiles, eq(freelancerProfiles.userId, users.id))
    .where(
      and(
        eq(users.id, reports.targetUserId),
        isNull(users.erasedAt),
        or(isNotNull(users.suspendedAt), isNotNull(freelancerProfiles.takenDownAt)),
      ),
    )
  return db
    .select({ id: reports.id, images: reports.images })
    .from(reports)
    .where(
      and(
        lte(reports.resolvedAt, subDays(clock.now(), RETENTION_DAYS.report)),
        notExists(sanctionedTarget),
      ),
    )
    .limit(BATCH_SIZE)
}

/** Files go before rows, so that an interrupted run leaves no file that the next cannot find. */
export const deleteExpiredReports = async (context: ServerContext) => {
  for (;;) {
    const expiredReports = await listExpiredReports(context)
    if (expiredReports.length === 0) return
    const imageIds = expiredReports.flatMap(({ images }) => images.map(({ id }) => id))
    const reportIds = expiredReports.map(({ id }) => id)
    await deleteImageFiles(context, imageIds)
    await context.db.delete(reports).where(inArray(reports.id, reportIds))
  }
}

import { and, eq, getTableColumns, inArray, isNull, sql } from "drizzle-orm"
import { toSnakeCase } from "drizzle-orm/casing"
import { chunk, isUndefined, mapValues, omit, omitBy } from "es-toolkit"
import { queueJobArrivals } from "#features/digests/jobArrivals.ts"
import { findScamSigns } from "#features/scams/findScamSigns.ts"
import { indexJobs, removeFromIndex } from "#features/search/retrieval/indexJobs.ts"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { jobs, type JobRow } from "./tables.ts"
import { deriveJobFields } from "./tagging/deriveJobFields.ts"

// Every change to a job goes through this file, which keeps its tags and the search index true.

/** A job as its source states it. `skills` is read only for jobs posted in the app. */
export type JobInput = Omit<
  typeof jobs.$inferInsert,
  | "tags"
  | "taggingVersion"
  | "level"
  | "requiredYears"
  | "scamSigns"
  | "postedAt"
  | "firstSeenAt"
  | "takenDownAt"
> & {
  /** Without it, a job counts from when it was first saved. */
  postedAt?: Date | null
}

const BATCH_SIZE = 500

const toRow = ({ skills = [], listedSkills = [], ...input }: JobInput, now: Date) => ({
  ...input,
  ...deriveJobFields({ ...input, skills, listedSkills }),
  listedSkills,
  scamSigns: findScamSigns(`${input.title}\n${input.description}`),
  postedAt: input.postedAt && input.postedAt < now ? input.postedAt : now,
  firstSeenAt: now,
  takenDownAt: null,
})

const REPLACED_COLUMNS = {
  ...mapValues(
    omit(getTableColumns(jobs), ["id", "firstSeenAt", "takenDownAt"]),
    (_, name) => sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ),
  status: sql`case when ${jobs.takenDownAt} is null then excluded.status else 'closed' end`,
}

/** Gives each undated input the date of the stored job that it replaces, if there is one. */
const keepStoredDates = async ({ db }: DataContext, inputs: JobInput[]) => {
  const undatedIds = inputs.flatMap(({ id, postedAt }) => (id && !postedAt ? id : []))
  if (undatedIds.length === 0) return inputs
  const rows = await db
    .select({ id: jobs.id, postedAt: jobs.postedAt })
    .from(jobs)
    .where(inArray(jobs.id, undatedIds))
  const datesById = new Map(rows.map(({ id, postedAt }) => [id, postedAt]))
  return inputs.map((input) => ({
    ...input,
    postedAt: input.postedAt ?? datesById.get(input.id ?? ""),
  }))
}

/** Tags, stores and indexes jobs. An input with the `id` of a stored job replaces that job. */
export const saveJobs = (context: DataContext, inputs: JobInput[]) =>
  withTransaction(context, async (transaction) => {
    const now = context.clock.now()
    const savedRows: JobRow[] = []
    for (const batch of chunk(inputs, BATCH_SIZE)) {
      const datedInputs = await keepStoredDates(transaction, batch)
      const rows = await transaction.db
        .insert(jobs)
        .values(datedInputs.map((input) => toRow(input, now)))
        .onConflictDoUpdate({ target: jobs.id, set: REPLACED_COLUMNS })
        .returning()
      await indexJobs(transaction, rows)
      await queueJobArrivals(transaction, rows)
      savedRows.push(...rows)
    }
    return savedRows
  })

export const saveJob = async (context: DataContext, input: JobInput) =>
  getOnlyRow(await saveJobs(context, [input]))

/** Changes some fields of a job that is known to exist. */
export const updateJob = (context: DataContext, jobId: string, changes: Partial<JobInput>) =>
  withTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .select()
      .from(jobs)
      .where(eq(jobs.id, jobId))
      .for("no key update")
    return saveJob(transaction, { ...getOnlyRow(rows), ...omitBy(changes, isUndefined) })
  })

export const closeJobs = (context: DataContext, jobIds: string[]) =>
  withTransaction(context, async (transaction) => {
    for (const batch of chunk(jobIds, BATCH_SIZE)) {
      await transaction.db.update(jobs).set({ status: "closed" }).where(inArray(jobs.id, batch))
      await removeFromIndex(transaction, batch)
    }
  })

export const reopenJobs = (context: DataContext, jobIds: string[]) =>
  withTransaction(context, async (transaction) => {
    for (const batch of chunk(jobIds, BATCH_SIZE)) {
      const rows = await transaction.db
        .update(jobs)
        .set({ status: "open" })
        .where(and(inArray(jobs.id, batch), eq(jobs.status, "closed"), isNull(jobs.takenDownAt)))
        .returning()
      await indexJobs(transaction, rows)
    }
  })

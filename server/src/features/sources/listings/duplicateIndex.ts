import { sql } from "drizzle-orm"
import { groupBy, uniq } from "es-toolkit"
import type { DataContext } from "#platform/context.ts"
import { jobListings, type Listing } from "../tables.ts"
import { isSameVacancy } from "./vacancyTraits.ts"

type Candidate = Pick<Listing, "vacancyKey" | "jobId" | "traits">

// Enough for a vacancy in every governorate, and it keeps the cost of a common title flat.
const MAX_CANDIDATES_PER_KEY = 40

/** Loads the open listings that could be the same vacancy as a posting with one of these keys. */
export const loadDuplicateIndex = async ({ db }: DataContext, vacancyKeys: string[]) => {
  const { rows } = await db.execute<Candidate>(sql`
    select batch.key as "vacancyKey", candidate.*
    from unnest(${sql.param(uniq(vacancyKeys))}::text[]) as batch (key),
      lateral (
        select ${jobListings.jobId} as "jobId", ${jobListings.traits}
        from ${jobListings}
        where ${jobListings.vacancyKey} = batch.key and ${jobListings.isOpen}
        order by ${jobListings.postedAt} desc
        limit ${MAX_CANDIDATES_PER_KEY}
      ) as candidate`)
  const candidatesByKey = groupBy(rows, ({ vacancyKey }) => vacancyKey)

  return {
    findDuplicates: ({ vacancyKey, traits }: Omit<Candidate, "jobId">) =>
      candidatesByKey[vacancyKey]?.filter((candidate) => isSameVacancy(traits, candidate.traits)) ??
      [],
    addCandidate: (candidate: Candidate) =>
      void (candidatesByKey[candidate.vacancyKey] ??= []).push(candidate),
  }
}

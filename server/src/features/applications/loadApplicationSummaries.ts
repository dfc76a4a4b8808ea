import type { ApplicationStatus } from "@sekka/contract"
import { and, count, inArray, sql } from "drizzle-orm"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import type { ServerContext } from "#platform/context.ts"
import { applications } from "./tables.ts"

const SHOWN_APPLICANT_COUNT = 3

/** Counts the applications that a hirer may see, and returns a function that looks up one job's. */
export const loadApplicationSummaries = async (
  context: ServerContext,
  hirerId: string,
  jobIds: string[],
) => {
  const { jobId, status, freelancerId, createdAt } = applications
  const groups = await context.db
    .select({
      jobId,
      status,
      applicationCount: count(),
      latestApplicantIds: sql<string[]>`
        (array_agg(${freelancerId} order by ${createdAt} desc))[1:${SHOWN_APPLICANT_COUNT}]`,
    })
    .from(applications)
    .where(and(inArray(jobId, jobIds), isUserVisibleTo(hirerId, freelancerId)))
    .groupBy(jobId, status)
  const getPerson = await loadPeople(
    context,
    groups.flatMap((group) => (group.status === "submitted" ? group.latestApplicantIds : [])),
  )

  return (postId: string) => {
    const findGroup = (groupStatus: ApplicationStatus) =>
      groups.find((group) => group.jobId === postId && group.status === groupStatus)
    return {
      application_counts: {
        submitted: findGroup("submitted")?.applicationCount ?? 0,
        shortlisted: findGroup("shortlisted")?.applicationCount ?? 0,
        rejected: findGroup("rejected")?.applicationCount ?? 0,
      },
      new_applicants: findGroup("submitted")?.latestApplicantIds.map(getPerson) ?? [],
    }
  }
}

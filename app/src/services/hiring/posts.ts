import { POST_LIMITS, type JobPost } from "@sekka/contract"
import { sumBy } from "es-toolkit"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation, type ApiMutationOptions } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { countDaysFromToday } from "#utils/formatDate.ts"

export const useJobPosts = () =>
  useApiInfiniteQuery("listJobPosts", { query: {} }, { isPersisted: true })

export const useJobPost = (jobId: string) => useApiQuery("getJobPost", { params: { id: jobId } })

export const useNewApplicationCount = () =>
  sumBy(useJobPosts().items, (post) =>
    post.status === "open" ? post.application_counts.submitted : 0,
  )

export const usePostMutation = <
  Name extends "createJobPost" | "updateJobPost" | "closeJobPost" | "renewJobPost",
>(
  name: Name,
  options?: ApiMutationOptions<Name>,
) =>
  useApiMutation(name, {
    ...options,
    invalidates: ["listJobPosts", "getJobPost", "getJob", "searchJobs"],
  })

/** Returns the days until an open post expires, or null until it is time to renew it. */
export const getDaysUntilExpiry = (post: JobPost) => {
  const dayCount = Math.max(countDaysFromToday(post.expires_at), 0)
  return post.status === "open" && dayCount <= POST_LIMITS.renewalNoticeDays ? dayCount : null
}

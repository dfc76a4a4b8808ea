import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useTrackerOfJob } from "#services/trackers/useTrackers.ts"

/** A saved job also opens offline, from its tracker. A job that the server now hides is dropped. */
export const useJob = (jobId: string) => {
  const { data, error, fetchStatus, refetch } = useApiQuery("getJob", { params: { id: jobId } })
  const savedJob = useTrackerOfJob(jobId)?.job
  return {
    data: error?.status === 404 ? undefined : (data ?? savedJob),
    error,
    fetchStatus,
    refetch,
  }
}

/** A card already holds the whole job, so its screen opens filled and refreshes behind. */
export const useOpenJob = () => {
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  return (job: Job) => {
    queryClient.setQueryData(getQueryKey("getJob", { params: { id: job.id } }), job, {
      updatedAt: 0,
    })
    navigation.navigate("JobDetail", { jobId: job.id })
  }
}

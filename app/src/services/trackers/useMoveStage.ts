import type { Job, Stage } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useCreateTracker, useUpdateTracker } from "./trackerMutations.ts"
import { TRACKERS_KEY } from "./useTrackers.ts"

/** Returns a function that puts a job at a stage, adding it to My jobs if it is not there. */
export const useMoveStage = () => {
  const queryClient = useQueryClient()
  const creation = useCreateTracker()
  const update = useUpdateTracker()

  return (job: Pick<Job, "id">, stage: Stage) => {
    const tracker = queryClient
      .getQueryData(TRACKERS_KEY)
      ?.find(({ job_id: jobId }) => jobId === job.id)
    if (tracker) update.mutate({ params: { id: tracker.id }, body: { stage, archived: false } })
    else creation.mutate({ body: { job_id: job.id, stage } })
  }
}

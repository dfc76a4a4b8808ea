import type { Job, Tracker } from "@sekka/contract"
import { useCreateTracker, useDeleteTracker } from "./trackerMutations.ts"
import { useArchiveTracker } from "./useArchiveTracker.ts"
import { useTrackerOfJob } from "./useTrackers.ts"

const hasProgress = ({ stage, plan, note }: Tracker) =>
  stage !== "saved" || plan !== null || note !== ""

/** The Save toggle. Unsaving a job that has a plan, a note or a stage archives it, losing nothing. */
export const useSavedJob = (job: Pick<Job, "id">) => {
  const tracker = useTrackerOfJob(job.id)
  const creation = useCreateTracker()
  const deletion = useDeleteTracker()
  const archiveTracker = useArchiveTracker()
  // A list recycles this hook's component for other jobs while the call is pending.
  const isSaving = creation.isPending && creation.variables.body.job_id === job.id

  const toggleSaved = () => {
    if (isSaving) return
    if (!tracker || tracker.archived) creation.mutate({ body: { job_id: job.id } })
    else if (hasProgress(tracker)) archiveTracker(tracker.id)
    else deletion.mutate({ params: { id: tracker.id } })
  }

  return { isSaved: isSaving || tracker?.archived === false, toggleSaved }
}

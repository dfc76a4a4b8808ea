import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import { useCreatePlan, useCreateTracker } from "./trackerMutations.ts"
import { useTrackerOfJob } from "./useTrackers.ts"

/** "Make a plan": saves the job and makes its plan where needed, then opens it. */
export const useOpenPlan = (job: Pick<Job, "id">) => {
  const navigation = useNavigation()
  const tracker = useTrackerOfJob(job.id)
  const trackerCreation = useCreateTracker()
  const planCreation = useCreatePlan()

  const showPlan = (trackerId: string) => {
    if (navigation.isFocused()) navigation.navigate("Plan", { trackerId }, { pop: true })
  }
  const createPlan = (trackerId: string) =>
    planCreation.mutate({ params: { id: trackerId } }, { onSuccess: () => showPlan(trackerId) })

  const openPlan = () => {
    if (tracker?.plan) showPlan(tracker.id)
    else if (tracker && !tracker.archived) createPlan(tracker.id)
    else
      trackerCreation.mutate(
        { body: { job_id: job.id } },
        { onSuccess: ({ id }) => createPlan(id) },
      )
  }

  const isCreating =
    (trackerCreation.isPending && trackerCreation.variables.body.job_id === job.id) ||
    (planCreation.isPending && planCreation.variables.params.id === tracker?.id)

  return { hasPlan: Boolean(tracker?.plan), isCreating, openPlan }
}

import { StackActions, useNavigation } from "@react-navigation/native"
import type { Milestones } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent } from "react"
import { hideToast } from "#components/Toast/toastStore.ts"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

type PendingCelebration = Milestones["pending_celebrations"][number]

/** Shows each celebration that the server grants to this device, whichever feature earned it. */
const CelebrationWatcher = () => {
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const { data: milestones, dataUpdatedAt } = useApiQuery("getMilestones", {})
  const claim = useApiMutation("claimCelebration", { isErrorHandled: true })

  const claimCelebration = useEffectEvent(
    ({ stage, tracker_id: trackerId }: PendingCelebration) => {
      if (claim.isPending) return
      claim.mutate(
        { params: { stage } },
        {
          onSuccess: ({ is_granted: isGranted }) => {
            invalidateEndpoints(queryClient, ["getMilestones"])
            if (!isGranted) return
            hideToast()
            navigation.dispatch(StackActions.push("Celebration", { stage, trackerId }))
          },
        },
      )
    },
  )

  // `dataUpdatedAt` retries a failed claim after the next fetch.
  const pendingCelebration = milestones?.pending_celebrations[0]
  useEffect(() => {
    if (pendingCelebration) claimCelebration(pendingCelebration)
  }, [pendingCelebration, dataUpdatedAt])

  return null
}

export default CelebrationWatcher

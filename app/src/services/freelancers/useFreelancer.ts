import { useEffect } from "react"
import { useApiPrefetch, useApiQuery } from "#services/api/useApiQuery.ts"

/** A card that scrolls past faster than this costs no request. */
const PREFETCH_DELAY_MS = 300
const PREFETCH_STALE_TIME_MS = 60_000

const toInput = (userId: string) => ({ params: { user_id: userId } })

export const useFreelancer = (userId: string) => useApiQuery("getFreelancer", toInput(userId))

/** Loads a profile while its card is showing, so that it opens at once. */
export const useFreelancerPrefetch = (userId: string) => {
  const prefetch = useApiPrefetch()
  useEffect(() => {
    const timer = setTimeout(
      () => prefetch("getFreelancer", toInput(userId), { staleTime: PREFETCH_STALE_TIME_MS }),
      PREFETCH_DELAY_MS,
    )
    return () => clearTimeout(timer)
  }, [prefetch, userId])
}

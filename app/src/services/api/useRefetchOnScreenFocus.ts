import { NavigationContext } from "@react-navigation/native"
import { useQueryClient, type QueryKey } from "@tanstack/react-query"
import { useContext, useEffect, useEffectEvent } from "react"

/** Screens stay mounted while hidden, so a stale query is refetched when its screen returns. */
export const useRefetchOnScreenFocus = (queryKey: QueryKey) => {
  const queryClient = useQueryClient()
  // Undefined outside a screen, such as in a sheet or an area's effect.
  const navigation = useContext(NavigationContext)
  const refetchIfStale = useEffectEvent(() => {
    void queryClient.refetchQueries(
      { queryKey, exact: true, stale: true, type: "active" },
      { cancelRefetch: false },
    )
  })
  useEffect(() => navigation?.addListener("focus", () => refetchIfStale()), [navigation])
}

import { NavigationContext } from "@react-navigation/native"
import { useQueryClient, type QueryKey } from "@tanstack/react-query"
import { useContext, useEffect, useEffectEvent } from "react"
import { refetchIfStale } from "./queryKeys.ts"

/** Screens stay mounted while hidden, so a stale query is refetched when its screen returns. */
export const useRefetchOnScreenFocus = (queryKey: QueryKey) => {
  const queryClient = useQueryClient()
  // Undefined outside a screen, such as in a sheet or an area's effect.
  const navigation = useContext(NavigationContext)
  const handleFocus = useEffectEvent(() => refetchIfStale(queryClient, queryKey))

  useEffect(() => navigation?.addListener("focus", () => handleFocus()), [navigation])
}

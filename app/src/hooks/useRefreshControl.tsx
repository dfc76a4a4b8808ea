import { onlineManager } from "@tanstack/react-query"
import { useState } from "react"
import { RefreshControl } from "react-native"
import { colors } from "#theme/tokens.ts"

/** A pull-to-refresh control that spins for a pull only, not for background refetches. */
export const useRefreshControl = (onRefresh: (() => Promise<unknown>) | undefined) => {
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined

  const handleRefresh = async () => {
    // An offline refetch is paused, so its promise would keep the spinner up indefinitely.
    if (!onlineManager.isOnline()) return
    setIsRefreshing(true)
    await onRefresh().finally(() => setIsRefreshing(false))
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  )
}

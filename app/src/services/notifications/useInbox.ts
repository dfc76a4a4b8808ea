import { useQueryClient } from "@tanstack/react-query"
import { mapPageItems } from "#services/api/cacheUpdates.ts"
import { getInfiniteQueryKey, getQueryKey } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

export const INBOX_ENDPOINTS = ["listNotifications", "getUnreadNotifications"] as const

export const useInbox = () =>
  useApiInfiniteQuery("listNotifications", { query: {} }, { isPersisted: true })

export const useUnreadSummary = () =>
  useApiQuery("getUnreadNotifications", {}, { isPersisted: true })

export const useUnreadCount = () => useUnreadSummary().data?.count ?? 0

/** Both functions update the inbox and the bell at once, also offline. */
export const useMarkRead = () => {
  const queryClient = useQueryClient()
  const options = { invalidates: INBOX_ENDPOINTS, isQueuedOffline: true }

  /** Without `notificationId`, marks every notification. */
  const markReadInCache = (notificationId?: string) => {
    queryClient.setQueryData(getInfiniteQueryKey("listNotifications", { query: {} }), (inbox) =>
      mapPageItems(inbox, (items) =>
        items.map((item) =>
          !notificationId || item.id === notificationId ? { ...item, read: true } : item,
        ),
      ),
    )
    queryClient.setQueryData(
      getQueryKey("getUnreadNotifications", {}),
      (unread) =>
        unread && { ...unread, count: notificationId ? Math.max(0, unread.count - 1) : 0 },
    )
  }

  const markOne = useApiMutation("markNotificationRead", {
    ...options,
    onMutate: ({ params }) => markReadInCache(params.id),
  })
  const markAll = useApiMutation("markAllNotificationsRead", {
    ...options,
    onMutate: () => markReadInCache(),
  })

  return {
    markRead: (id: string) => markOne.mutate({ params: { id } }),
    markAllRead: () => markAll.mutate({}),
  }
}

import { useLinkTo } from "@react-navigation/native"
import { getTargetPath, type InboxNotification } from "@sekka/contract"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AppState } from "react-native"
import { showToast } from "#components/Toast/toastStore.ts"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useSocketEvent } from "#services/socket/useSocket.ts"
import { INBOX_ENDPOINTS, useUnreadSummary } from "./useInbox.ts"

/** Keeps the inbox live, announces what arrives, and opens the screen of a tapped notification. */
const InboxListener = () => {
  const { t } = useTranslation("notifications")
  const { queryClient, ports } = useServices()
  const { pushGateway, crashReporter } = ports
  const linkTo = useLinkTo()
  const unreadSummary = useUnreadSummary()

  const announceNotification = async ({ id, kind, title, body, target }: InboxNotification) => {
    const path = target ? getTargetPath(target) : "/notifications"
    if (AppState.currentState === "background") {
      // A follow-up has a local reminder of its own.
      if (kind !== "reminder")
        await pushGateway?.schedule({ id, title, body, path, fireAt: new Date() })
    } else if (kind === "digest" || kind === "checkin") {
      showToast(title, {
        tone: "neutral",
        action: { label: t("open"), onPress: () => linkTo(path) },
      })
    }
  }

  const handleNewNotification = async () => {
    invalidateEndpoints(queryClient, ["listNotifications", "listDigests"])
    const { data, isSuccess } = await unreadSummary.refetch()
    const newest = isSuccess ? data.newest : null
    if (newest && newest.id !== unreadSummary.data?.newest?.id) await announceNotification(newest)
  }

  useSocketEvent(
    "notification:new",
    () => void handleNewNotification().catch(crashReporter.reportError),
  )
  useSocketEvent("notification:read", () => invalidateEndpoints(queryClient, INBOX_ENDPOINTS))
  useSocketEvent("connect", () => invalidateEndpoints(queryClient, INBOX_ENDPOINTS))

  useEffect(
    () =>
      pushGateway?.onMessage(({ path }) => {
        if (path) linkTo(path)
      }),
    [pushGateway, linkTo],
  )

  return null
}

export default InboxListener

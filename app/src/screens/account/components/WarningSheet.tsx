import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { INBOX_ENDPOINTS } from "#services/notifications/useInbox.ts"
import { useSocketEvent } from "#services/socket/useSocket.ts"

/** Opens over any screen while a moderator's warning is unread. */
const WarningSheet = () => {
  const { t } = useTranslation("account")
  const queryClient = useQueryClient()
  const { data, refetch } = useApiQuery("getUnreadWarning", {})
  const { mutate: markRead } = useApiMutation("markNotificationRead", {
    invalidates: [...INBOX_ENDPOINTS, "getUnreadWarning"],
    isQueuedOffline: true,
    onMutate: () => {
      queryClient.setQueryData(getQueryKey("getUnreadWarning", {}), { warning: null })
    },
  })
  useSocketEvent("notification:new", () => void refetch())
  useSocketEvent("connect", () => void refetch())

  if (!data?.warning) return null
  const { id, title, body } = data.warning
  const handleClose = () => markRead({ params: { id } })

  return (
    <Sheet key={id} isOpen title={title} onClose={handleClose}>
      <View className="gap-3">
        <Banner tone="warning" message={body} />
        <Text color="muted">{t("warning_consequence")}</Text>
        <Button className="mt-2" label={t("warning_acknowledge")} onPress={handleClose} />
      </View>
    </Sheet>
  )
}

export default WarningSheet

import { useLinkTo } from "@react-navigation/native"
import { getTargetPath, type InboxNotification } from "@sekka/contract"
import Settings from "lucide-react-native/icons/settings"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useInbox, useMarkRead, useUnreadCount } from "#services/notifications/useInbox.ts"
import NotificationRow from "./components/NotificationRow.tsx"

const NotificationsScreen = ({ navigation }: StackScreenProps<"Notifications">) => {
  const { t } = useTranslation("notifications")
  const linkTo = useLinkTo()
  const inbox = useInbox()
  const unreadCount = useUnreadCount()
  const { markRead, markAllRead } = useMarkRead()
  const [expandedNotification, setExpandedNotification] = useState<InboxNotification | null>(null)

  const handleSettingsPress = () => navigation.navigate("NotificationSettings")

  const handleNotificationPress = (notification: InboxNotification) => {
    if (!notification.read) markRead(notification.id)
    if (notification.target) linkTo(getTargetPath(notification.target))
    else setExpandedNotification(notification)
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("inbox_title")}
          trailing={
            <IconButton icon={Settings} label={t("settings_title")} onPress={handleSettingsPress} />
          }
        />
      }
    >
      <PagedList
        variant="row"
        query={inbox}
        keyExtractor={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={handleNotificationPress} />
        )}
        header={
          unreadCount > 0 && (
            <SectionHeader
              title={t("unread_count", { count: unreadCount })}
              action={{ label: t("mark_all_read"), onPress: markAllRead }}
              className="pb-2.5 pt-1"
            />
          )
        }
        empty={
          <EmptyState
            illustration="notifications"
            title={t("inbox_empty_title")}
            message={t("inbox_empty_message")}
            action={{ label: t("inbox_empty_action"), onPress: handleSettingsPress }}
          />
        }
      />
      {expandedNotification && (
        <Sheet
          isOpen
          title={expandedNotification.title}
          onClose={() => setExpandedNotification(null)}
        >
          <Text>{expandedNotification.body}</Text>
        </Sheet>
      )}
    </Screen>
  )
}

export default NotificationsScreen

import { useNavigation } from "@react-navigation/native"
import Bell from "lucide-react-native/icons/bell"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import { useUnreadCount } from "#services/notifications/useInbox.ts"

const NotificationBell = () => {
  const { t } = useTranslation("notifications")
  const navigation = useNavigation()
  const unreadCount = useUnreadCount()
  const hasUnread = unreadCount > 0
  return (
    <IconButton
      icon={Bell}
      hasDot={hasUnread}
      label={hasUnread ? t("bell_unread", { unreadCount }) : t("inbox_title")}
      onPress={() => navigation.navigate("Notifications")}
    />
  )
}

export default NotificationBell

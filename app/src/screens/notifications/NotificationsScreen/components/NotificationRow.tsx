import type { InboxNotification, NotificationKind } from "@sekka/contract"
import { compact } from "es-toolkit"
import type { LucideIcon } from "lucide-react-native"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import FileUser from "lucide-react-native/icons/file-user"
import Flag from "lucide-react-native/icons/flag"
import Handshake from "lucide-react-native/icons/handshake"
import MessageCircle from "lucide-react-native/icons/message-circle"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Sparkles from "lucide-react-native/icons/sparkles"
import Star from "lucide-react-native/icons/star"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { Tone } from "#theme/tokens.ts"

const KIND_TILES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  digest: { icon: BriefcaseBusiness, tone: "brand" },
  checkin: { icon: Sparkles, tone: "brand" },
  reminder: { icon: AlarmClock, tone: "warning" },
  message: { icon: MessageCircle, tone: "neutral" },
  deal: { icon: Handshake, tone: "success" },
  review: { icon: Star, tone: "warning" },
  application: { icon: FileUser, tone: "success" },
  post: { icon: ClipboardList, tone: "neutral" },
  report: { icon: Flag, tone: "neutral" },
  moderation: { icon: ShieldCheck, tone: "neutral" },
  warning: { icon: TriangleAlert, tone: "warning" },
}

interface NotificationRowProps {
  notification: InboxNotification
  onPress: (notification: InboxNotification) => void
}

const NotificationRow = ({ notification, onPress }: NotificationRowProps) => {
  const { t } = useTranslation("notifications")
  const { kind, title, body, read } = notification
  const timeAgo = useFormatters().formatTimeAgo(notification.created_at)

  return (
    <Pressable
      role="button"
      aria-label={compact([!read && t("unread"), title, body, timeAgo]).join(". ")}
      onPress={() => onPress(notification)}
      className="flex-row items-start gap-3 py-3.5 active:opacity-60"
    >
      <IconTile {...KIND_TILES[kind]} size={44} />
      <View className="flex-1 gap-0.5">
        <Text weight={read ? "medium" : "bold"} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color={read ? "muted" : "ink"} numberOfLines={3}>
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {timeAgo}
        </Text>
      </View>
      <View className="w-2.5 pt-1.5">
        {!read && <View className="h-2.5 rounded-full bg-brand" />}
      </View>
    </Pressable>
  )
}

export default NotificationRow

import { useNavigation } from "@react-navigation/native"
import type { Conversation } from "@sekka/contract"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import CountBadge from "#components/CountBadge/CountBadge.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"
import { countDaysFromToday } from "#utils/formatDate.ts"
import DealTag from "../../components/DealTag.tsx"
import { getSubject } from "../../conversationLabels.ts"
import LastLine from "./LastLine.tsx"

const ConversationRow = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const { formatClockTime, formatDay } = useFormatters()
  const { id, peer, deal, updated_at: updatedAt, unread_count: unreadCount } = conversation
  const { fullName } = usePersonName(peer)
  const subject = getSubject(conversation)

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Chat", { conversationId: id })}
      className="-mx-4 flex-row gap-3 px-4 py-3 active:bg-wash"
    >
      <PersonAvatar person={peer} size={48} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" numberOfLines={1} className="flex-1">
            {fullName}
          </Text>
          <Text variant="caption" color={unreadCount > 0 ? "brand" : "muted"}>
            {countDaysFromToday(updatedAt) === 0
              ? formatClockTime(updatedAt)
              : formatDay(updatedAt)}
          </Text>
        </View>
        {subject !== undefined && (
          <View className="flex-row items-center gap-2">
            <Text
              isUserText
              variant="small"
              weight="medium"
              align="start"
              numberOfLines={1}
              className="flex-1"
            >
              {subject}
            </Text>
            {deal && <DealTag conversation={conversation} />}
          </View>
        )}
        <View className="flex-row items-center gap-2">
          <LastLine conversation={conversation} />
          {unreadCount > 0 && (
            <View accessible role="img" aria-label={t("unread_messages", { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  )
}

export default memo(ConversationRow)

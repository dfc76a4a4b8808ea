import type { Conversation } from "@sekka/contract"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { TimelineEntry } from "../../timeline.ts"
import DealEventRow from "../deal/DealEventRow.tsx"
import TextMessage from "./TextMessage.tsx"

interface TimelineRowProps extends TimelineEntry {
  conversation: Conversation
}

const TimelineRow = ({
  conversation,
  message,
  startsDay,
  startsUnread,
  endsRun,
}: TimelineRowProps) => {
  const { t } = useTranslation("chat")
  const { formatDay } = useFormatters()

  return (
    <View className={endsRun ? "gap-3 px-4 pb-3" : "gap-3 px-4 pb-0.5"}>
      {startsDay && <Tag label={formatDay(message.sent_at)} className="self-center" />}
      {startsUnread && (
        <View className="flex-row items-center gap-3">
          <View className="h-px flex-1 bg-hairline" />
          <Text variant="caption" weight="medium" color="brand">
            {t("new_messages")}
          </Text>
          <View className="h-px flex-1 bg-hairline" />
        </View>
      )}
      {message.deal_event ? (
        <DealEventRow conversation={conversation} message={message} event={message.deal_event} />
      ) : (
        <TextMessage
          message={message}
          isOwn={message.sender_id !== conversation.peer.id}
          isRead={message.sequence <= conversation.peer_read_sequence}
          endsRun={endsRun}
        />
      )}
    </View>
  )
}

export default memo(TimelineRow)

import type { Conversation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { useDraft } from "#hooks/useDraft.ts"
import { EMPTY_DRAFT, getDraftKey } from "#services/chat/messageDraft.ts"
import DeliveryMark from "../../components/DeliveryMark.tsx"
import { useDescribeMessage } from "../../conversationLabels.ts"

/** The last message, or the person's unsent draft unless something new has arrived. */
const LastLine = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const describeMessage = useDescribeMessage(conversation)
  const [draft] = useDraft(getDraftKey(conversation.id), EMPTY_DRAFT)
  const { last_message: message, peer, peer_read_sequence: peerReadSequence } = conversation
  const isUnread = conversation.unread_count > 0
  const hasDraft = !isUnread && draft.text.trim() !== ""
  const messageText = message ? describeMessage(message) : t("no_messages_preview")

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {hasDraft && (
        <Text variant="small" weight="medium" color="brand">
          {t("draft_label")}
        </Text>
      )}
      {!hasDraft && message && !message.deal_event && message.sender_id !== peer.id && (
        <DeliveryMark status={message.sequence <= peerReadSequence ? "read" : "sent"} />
      )}
      <Text
        isUserText
        variant="small"
        color={isUnread ? "ink" : "muted"}
        align="start"
        numberOfLines={1}
        className="flex-1"
      >
        {hasDraft ? draft.text : messageText}
      </Text>
    </View>
  )
}

export default LastLine

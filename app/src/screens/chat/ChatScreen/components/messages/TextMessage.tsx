import type { ChatMessage } from "@sekka/contract"
import { clsx } from "clsx"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import MessageBubble from "#components/MessageBubble/MessageBubble.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import DeliveryMark from "../../../components/DeliveryMark.tsx"
import LinkedText from "./LinkedText.tsx"
import MaskedText from "./MaskedText.tsx"

interface TextMessageProps {
  message: ChatMessage
  isOwn: boolean
  isRead: boolean
  endsRun: boolean
}

const TextMessage = ({ message, isOwn, isRead, endsRun }: TextMessageProps) => {
  const { t } = useTranslation("chat")
  const { formatClockTime } = useFormatters()
  const { body, hidden_contacts: masks } = message
  const color = isOwn ? "white" : "ink"

  return (
    <View className="gap-1">
      <MessageBubble isOwn={isOwn} hasTail={endsRun}>
        {masks.length > 0 ? (
          <MaskedText text={body} masks={masks} color={color} />
        ) : (
          <LinkedText text={body} color={color} />
        )}
      </MessageBubble>
      {masks.length > 0 && (
        <Text variant="caption" color="muted" align={isOwn ? "end" : "start"}>
          {t(
            masks.every(({ kind }) => kind === "phone")
              ? "hidden_numbers_notice"
              : "hidden_contacts_notice",
          )}
        </Text>
      )}
      {endsRun && (
        <View className={clsx("flex-row items-center gap-1", isOwn && "justify-end")}>
          <Text variant="caption" color="muted">
            {formatClockTime(message.sent_at)}
          </Text>
          {isOwn && <DeliveryMark status={isRead ? "read" : "sent"} />}
        </View>
      )}
    </View>
  )
}

export default memo(TextMessage)

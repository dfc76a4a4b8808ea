import type { Evidence } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Field from "#components/Field/Field.tsx"
import MessageBubble from "#components/MessageBubble/MessageBubble.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useFormatters } from "#hooks/useFormatters.ts"

const INITIAL_MESSAGE_COUNT = 20

interface ChatEvidenceProps {
  evidence: Extract<Evidence, { type: "chat" }>
  reporterId: string
}

/** The chat as the reporter saw it, with their messages on their own side. */
const ChatEvidence = ({ evidence, reporterId }: ChatEvidenceProps) => {
  const { t } = useTranslation("account")
  const { formatDay, formatClockTime } = useFormatters()
  const earlierMessages = useDisclosure()
  const messages = evidence.messages.slice(earlierMessages.isOpen ? 0 : -INITIAL_MESSAGE_COUNT)

  return (
    <View className="gap-1">
      {messages.length === 0 && <Text color="muted">{t("evidence_no_messages")}</Text>}
      {messages.length < evidence.messages.length && (
        <Button
          variant="text"
          size="medium"
          label={t("evidence_earlier")}
          onPress={earlierMessages.open}
        />
      )}
      {messages.map(({ sender_id: senderId, body, sent_at: sentAt }, index) => {
        const isFromReporter = senderId === reporterId
        const sender = t(isFromReporter ? "reporter" : "reported_person")
        return (
          <View key={index} className="gap-0.5">
            {messages[index - 1]?.sender_id !== senderId && (
              <Text variant="caption" color="muted" align={isFromReporter ? "end" : "start"}>
                {`${sender} · ${formatDay(sentAt)} ${formatClockTime(sentAt)}`}
              </Text>
            )}
            <MessageBubble isOwn={isFromReporter} text={body} />
          </View>
        )
      })}
      {evidence.deal_scope !== null && (
        <Field label={t("evidence_deal")} className="mt-2">
          <Text isUserText>{evidence.deal_scope}</Text>
        </Field>
      )}
    </View>
  )
}

export default ChatEvidence

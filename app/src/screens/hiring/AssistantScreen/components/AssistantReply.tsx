import type { HireMessage } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ReplyText from "#components/AssistantChat/ReplyText.tsx"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import type { SendMessage } from "#services/assistant/assistants.ts"
import NeedSection from "./NeedSection.tsx"

/** Cards are tall, so a reply starts with few enough to keep every need within a short scroll. */
const INITIAL_CARD_COUNT = 4

interface AssistantReplyProps {
  message: HireMessage
  isLatest: boolean
  onSend: SendMessage<"hire">
}

const AssistantReply = ({ message, isLatest, onSend }: AssistantReplyProps) => {
  const { t } = useTranslation("coach")
  return (
    <View className="gap-3">
      <ReplyText message={message} />
      {isLatest && message.filters.length > 0 && (
        <ChipRow className="-my-1">
          {message.filters.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              onRemove={() => onSend(t("without_chip", { label }), { removed_filter: id })}
            />
          ))}
        </ChipRow>
      )}
      {message.groups.map((group, index) => (
        <NeedSection
          key={index}
          group={group}
          messageId={message.id}
          groupIndex={index}
          initialCardCount={Math.ceil(INITIAL_CARD_COUNT / message.groups.length)}
        />
      ))}
    </View>
  )
}

export default AssistantReply

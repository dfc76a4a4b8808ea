import type { ChatMessage, Conversation, DealEvent } from "@sekka/contract"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Handshake from "lucide-react-native/icons/handshake"
import Undo from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useDescribeMessage } from "../../../conversationLabels.ts"
import AddPhonePrompt from "./AddPhonePrompt.tsx"
import Proposal from "./Proposal.tsx"

const EVENT_ICONS = { propose: Handshake, decline: CircleX, withdraw: Undo, finish: CircleCheck }

interface DealEventRowProps {
  conversation: Conversation
  message: ChatMessage
  event: DealEvent
}

/** The open proposal is a card, the agreement a notice, and every other step one quiet line. */
const DealEventRow = ({ conversation, message, event }: DealEventRowProps) => {
  const { t } = useTranslation("chat")
  const describeMessage = useDescribeMessage(conversation)
  const { deal, deal_state: state } = conversation

  if (event.action === "propose" && state === "proposed" && deal?.version === event.version)
    return (
      <Card className="mt-1">
        <Proposal conversation={conversation} deal={deal} />
      </Card>
    )

  if (event.action === "agree")
    return (
      <View className="gap-2">
        <Banner
          tone="success"
          icon={Handshake}
          title={describeMessage(message)}
          message={t("payment_notice")}
        />
        <AddPhonePrompt conversation={conversation} />
      </View>
    )

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={EVENT_ICONS[event.action]} size={14} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        {describeMessage(message)}
      </Text>
    </View>
  )
}

export default DealEventRow

import { View } from "react-native"
import MessageBubble from "#components/MessageBubble/MessageBubble.tsx"
import DeliveryMark from "../../../components/DeliveryMark.tsx"

interface PendingMessageProps {
  body: string
  onLayout: () => void
}

const PendingMessage = ({ body, onLayout }: PendingMessageProps) => (
  <View className="items-end gap-1.5 px-4 pb-3.5" onLayout={onLayout}>
    <MessageBubble isOwn text={body} />
    <DeliveryMark status="sending" />
  </View>
)

export default PendingMessage

import { hasAgreedDeal, type Conversation } from "@sekka/contract"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import HiredOffer from "#components/HiredOffer/HiredOffer.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import { useMessageHistory } from "#services/chat/useMessageHistory.ts"
import { usePresence } from "#services/chat/usePresence.ts"
import ChatComposer from "./ChatComposer.tsx"
import DealStrip from "./deal/DealStrip.tsx"
import DealSheetsProvider from "./deal/DealSheetsProvider.tsx"
import MessageList from "./messages/MessageList.tsx"
import MessagesSkeleton from "./messages/MessagesSkeleton.tsx"

const ChatBody = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const { job_id: jobId, role, deal_state: dealState } = conversation
  const history = useMessageHistory(conversation)
  usePresence(conversation.id)

  return (
    <DealSheetsProvider conversation={conversation}>
      <DealStrip conversation={conversation} />
      {jobId !== null && role === "freelancer" && hasAgreedDeal(dealState) && (
        <HiredOffer jobId={jobId} />
      )}
      <View className="flex-1 overflow-hidden">
        <QueryView query={history} skeleton={<MessagesSkeleton />}>
          {(messages) => <MessageList conversation={conversation} messages={messages} />}
        </QueryView>
      </View>
      {conversation.is_read_only ? (
        <Banner icon={Lock} message={t("read_only")} className="m-4" />
      ) : (
        <ChatComposer conversation={conversation} messages={history.data ?? []} />
      )}
    </DealSheetsProvider>
  )
}

export default ChatBody

import { useTranslation } from "react-i18next"
import AssistantChat from "#components/AssistantChat/AssistantChat.tsx"
import SuggestionChips from "#components/AssistantChat/SuggestionChips.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import { useAssistantConversation } from "#services/assistant/useAssistantConversation.ts"
import AssistantHome from "./components/AssistantHome.tsx"
import AssistantReply from "./components/AssistantReply.tsx"

const AssistantScreen = ({ navigation }: TabScreenProps<"Assistant">) => {
  const { t } = useTranslation("hiring")
  const conversation = useAssistantConversation("hire")
  const { sendMessage } = conversation

  return (
    <AssistantChat
      conversation={conversation}
      home={<AssistantHome onSend={sendMessage} />}
      renderReply={(reply, isLatest) => (
        <AssistantReply message={reply} isLatest={isLatest} onSend={sendMessage} />
      )}
      renderSuggestions={({ suggestions }) => (
        <SuggestionChips
          suggestions={suggestions.map((label) => ({ label }))}
          onSelect={({ label }) => sendMessage(label)}
        />
      )}
      onOpenHistory={() => navigation.navigate("AssistantHistory")}
      placeholder={t(conversation.messagesQuery ? "composer_follow_up" : "composer_start")}
      offlineNotice={t("needs_connection")}
    />
  )
}

export default AssistantScreen

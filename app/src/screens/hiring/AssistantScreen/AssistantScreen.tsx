import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import AssistantComposer from "#components/AssistantChat/AssistantComposer.tsx"
import SuggestionChips from "#components/AssistantChat/SuggestionChips.tsx"
import ThreadToolbar from "#components/AssistantChat/ThreadToolbar.tsx"
import Transcript from "#components/AssistantChat/Transcript.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import {
  HIRE_DRAFT_KEY,
  useActiveHireThread,
  useHireConversation,
  type SendHireMessage,
} from "#services/hiring/useHireConversation.ts"
import AssistantHome from "./components/AssistantHome.tsx"
import AssistantReply from "./components/AssistantReply.tsx"

const AssistantScreen = ({ navigation }: TabScreenProps<"Assistant">) => {
  const { t } = useTranslation("hiring")
  const { closeThread } = useActiveHireThread()
  const { thread, sendMessage, pendingText, error, dismissError } = useHireConversation()
  const messages = thread?.data?.messages ?? []
  const suggestions = pendingText ? [] : (messages.at(-1)?.suggestions ?? [])

  const handleSend: SendHireMessage = (text, removedFilter) => {
    Keyboard.dismiss()
    sendMessage(text, removedFilter)
  }

  const renderTranscript = () => (
    <Transcript
      messages={messages}
      pendingText={pendingText}
      renderReply={(message, isLatest) => (
        <AssistantReply message={message} isLatest={isLatest} onSend={handleSend} />
      )}
    />
  )

  return (
    <Screen>
      <View className="flex-1">
        {thread || pendingText ? (
          <>
            <ThreadToolbar
              onOpenHistory={() => navigation.navigate("AssistantHistory")}
              onStartThread={closeThread}
            />
            {thread ? <QueryView query={thread}>{renderTranscript}</QueryView> : renderTranscript()}
          </>
        ) : (
          <AssistantHome onSend={handleSend} />
        )}
      </View>
      <SuggestionChips
        suggestions={suggestions.map((label) => ({ label }))}
        onSelect={({ label }) => handleSend(label)}
      />
      <AssistantComposer
        draftKey={HIRE_DRAFT_KEY}
        placeholder={t(thread ? "composer_follow_up" : "composer_start")}
        offlineNotice={t("needs_connection")}
        isSending={pendingText !== undefined}
        error={error}
        onDismissError={dismissError}
        onSend={handleSend}
      />
    </Screen>
  )
}

export default AssistantScreen

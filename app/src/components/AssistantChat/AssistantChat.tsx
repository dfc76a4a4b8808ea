import type { ReactNode } from "react"
import { View } from "react-native"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import {
  getComposerDraftKey,
  type AssistantName,
  type AssistantReplies,
} from "#services/assistant/assistants.ts"
import type { AssistantConversation } from "#services/assistant/useAssistantConversation.ts"
import { useActiveThread } from "#services/assistant/useThreads.ts"
import AssistantComposer from "./AssistantComposer.tsx"
import ThreadToolbar from "./ThreadToolbar.tsx"
import Transcript from "./Transcript.tsx"

interface AssistantChatProps<Name extends AssistantName> {
  conversation: AssistantConversation<Name>
  /** Shown until a thread has been started or opened. */
  home: ReactNode
  renderReply: (reply: AssistantReplies[Name], isLatest: boolean) => ReactNode
  renderSuggestions: (latestReply: AssistantReplies[Name]) => ReactNode
  onOpenHistory: () => void
  placeholder: string
  offlineNotice: string
  lengthLimit?: number
}

/** The screen of an assistant's tab. */
const AssistantChat = <Name extends AssistantName>({
  conversation,
  home,
  renderReply,
  renderSuggestions,
  onOpenHistory,
  ...composerProps
}: AssistantChatProps<Name>) => {
  const { assistant, messagesQuery, pendingText } = conversation
  const { closeThread } = useActiveThread(assistant)
  const messages = messagesQuery?.data ?? []
  const lastMessage = messages.at(-1)
  const isSending = pendingText !== undefined
  const transcript = (
    <Transcript<AssistantReplies[Name]>
      messages={messages}
      pendingText={pendingText}
      renderReply={renderReply}
    />
  )

  return (
    <Screen>
      <View className="flex-1">
        {messagesQuery || isSending ? (
          <>
            <ThreadToolbar onOpenHistory={onOpenHistory} onStartThread={closeThread} />
            {messagesQuery ? (
              <QueryView query={messagesQuery}>{() => transcript}</QueryView>
            ) : (
              transcript
            )}
          </>
        ) : (
          home
        )}
      </View>
      {!isSending && lastMessage?.role === "assistant" && renderSuggestions(lastMessage)}
      <AssistantComposer
        {...composerProps}
        draftKey={getComposerDraftKey(assistant)}
        isSending={isSending}
        error={conversation.error}
        onDismissError={conversation.dismissError}
        onSend={conversation.sendMessage}
      />
    </Screen>
  )
}

export default AssistantChat

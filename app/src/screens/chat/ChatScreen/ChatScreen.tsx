import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useConversation } from "#services/chat/useConversations.ts"
import ChatBody from "./components/ChatBody.tsx"
import ChatHeader from "./components/ChatHeader.tsx"
import MessagesSkeleton from "./components/messages/MessagesSkeleton.tsx"

const ChatScreen = ({ route }: StackScreenProps<"Chat">) => {
  const { conversationId } = route.params
  const query = useConversation(conversationId)

  return (
    <Screen
      key={conversationId}
      header={query.data ? <ChatHeader conversation={query.data} /> : <ScreenHeader hasDivider />}
    >
      <QueryView query={query} skeleton={<MessagesSkeleton />}>
        {(conversation) => <ChatBody conversation={conversation} />}
      </QueryView>
    </Screen>
  )
}

export default ChatScreen

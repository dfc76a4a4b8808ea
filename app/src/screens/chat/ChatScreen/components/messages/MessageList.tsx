import { getSyncedSequence, type ChatMessage, type Conversation } from "@sekka/contract"
import type { FlashListRef } from "@shopify/flash-list"
import { useMemo, useRef, useState } from "react"
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native"
import VirtualList from "#components/VirtualList/VirtualList.tsx"
import { getLastSequence } from "#services/chat/conversationUpdates.ts"
import { useOlderMessages } from "#services/chat/useMessageHistory.ts"
import { useReadMark } from "#services/chat/usePresence.ts"
import { usePendingAttempt } from "#services/chat/useSendMessage.ts"
import { buildTimeline, type TimelineEntry } from "../../timeline.ts"
import ChatIntro from "./ChatIntro.tsx"
import JumpButton from "./JumpButton.tsx"
import OlderMessagesStatus from "./OlderMessagesStatus.tsx"
import PendingMessage from "./PendingMessage.tsx"
import TimelineRow from "./TimelineRow.tsx"

const JUMP_BUTTON_DISTANCE = 300
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 }

interface MessageListProps {
  conversation: Conversation
  messages: ChatMessage[]
}

const findFirstUnreadSequence = (conversation: Conversation) =>
  conversation.unread_count > 0
    ? getLastSequence(conversation) - conversation.unread_count + 1
    : null

/** The peer's last message before any gap: one that has not arrived cannot have been read. */
const findReadableSequence = ({ peer }: Conversation, messages: ChatMessage[]) => {
  const syncedSequence = getSyncedSequence(messages, false)
  return messages
    .filter(({ sender_id, sequence }) => sender_id === peer.id && sequence <= syncedSequence)
    .at(-1)?.sequence
}

const MessageList = ({ conversation, messages }: MessageListProps) => {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null)
  const [isNearEnd, setIsNearEnd] = useState(true)
  const [firstUnreadSequence] = useState(() => findFirstUnreadSequence(conversation))
  const timeline = useMemo(
    () => buildTimeline(messages, firstUnreadSequence),
    [messages, firstUnreadSequence],
  )
  const { hasOlder, hasFailed, loadOlder } = useOlderMessages(
    conversation.id,
    messages[0]?.sequence ?? 1,
  )
  const pendingAttempt = usePendingAttempt(conversation.id)
  const isAttemptStored = messages.some(({ client_id }) => client_id === pendingAttempt?.clientId)
  useReadMark(conversation.id, isNearEnd ? findReadableSequence(conversation, messages) : undefined)

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: true })

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent
    setIsNearEnd(
      contentSize.height - contentOffset.y - layoutMeasurement.height < JUMP_BUTTON_DISTANCE,
    )
  }

  // The keyboard, a banner or a taller composer shrinks the list from below.
  const handleLayout = () => {
    if (isNearEnd) listRef.current?.scrollToEnd({ animated: false })
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <VirtualList
        ref={listRef}
        testID="message-list"
        tabIndex={0}
        data={timeline}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.deal_event?.action ?? "text"}
        renderItem={({ item }) => <TimelineRow {...item} conversation={conversation} />}
        ListHeaderComponent={
          hasOlder ? (
            <OlderMessagesStatus hasFailed={hasFailed} onRetry={loadOlder} />
          ) : (
            <ChatIntro conversation={conversation} />
          )
        }
        ListFooterComponent={
          pendingAttempt && !isAttemptStored ? (
            <PendingMessage body={pendingAttempt.body} onLayout={scrollToEnd} />
          ) : null
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
      />
      {!isNearEnd && <JumpButton unreadCount={conversation.unread_count} onPress={scrollToEnd} />}
    </View>
  )
}

export default MessageList

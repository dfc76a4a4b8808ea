import type { ThreadMessage } from "@sekka/contract"
import { useRef, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View, type LayoutChangeEvent } from "react-native"
import Button from "#components/Button/Button.tsx"
import MessageBubble from "#components/MessageBubble/MessageBubble.tsx"
import type { UserMessage } from "#services/assistant/assistants.ts"
import WorkingIndicator from "./WorkingIndicator.tsx"

/** Replies hold many cards, so a long thread is mounted a few messages at a time. */
const MESSAGE_BATCH_SIZE = 10

interface TranscriptProps<Reply> {
  messages: readonly (Reply | UserMessage)[]
  /** A message that is being answered. */
  pendingText?: string
  renderReply: (reply: Reply, isLatest: boolean) => ReactNode
}

const Transcript = <Reply extends ThreadMessage>({
  messages,
  pendingText,
  renderReply,
}: TranscriptProps<Reply>) => {
  const { t } = useTranslation("coach")
  const scrollView = useRef<ScrollView>(null)
  const [visibleCount, setVisibleCount] = useState(MESSAGE_BATCH_SIZE)
  const scrolledKey = useRef<string>(null)

  const visibleMessages = messages.slice(-visibleCount)
  const latestIndex = pendingText ? visibleMessages.length : Math.max(visibleMessages.length - 2, 0)
  const exchangeKey = `${messages.at(-1)?.id}:${pendingText}`

  // A reply is read from its top, so the view rests on the question rather than on the last card.
  const handleExchangeLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    if (scrolledKey.current === exchangeKey || nativeEvent.layout.height === 0) return
    scrolledKey.current = exchangeKey
    const { y } = nativeEvent.layout
    // Layout is reported before the native views mount, when the offset would still be clamped.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: false }))
  }

  const renderMessage = (message: Reply | UserMessage) => (
    <View key={message.id}>
      {message.role === "user" ? (
        <MessageBubble isOwn text={message.text} />
      ) : (
        renderReply(message, message === messages.at(-1) && !pendingText)
      )}
    </View>
  )

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-4"
    >
      {messages.length > visibleCount && (
        <Button
          variant="text"
          size="medium"
          label={t("show_earlier")}
          onPress={() => setVisibleCount(visibleCount + MESSAGE_BATCH_SIZE)}
        />
      )}
      {visibleMessages.slice(0, latestIndex).map(renderMessage)}
      <View
        key={exchangeKey}
        testID="latest-exchange"
        onLayout={handleExchangeLayout}
        className="gap-3"
      >
        {visibleMessages.slice(latestIndex).map(renderMessage)}
        {pendingText ? (
          <>
            <MessageBubble isOwn text={pendingText} />
            <WorkingIndicator />
          </>
        ) : null}
      </View>
    </ScrollView>
  )
}

export default Transcript

import { LIMITS } from "@sekka/contract"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import AssistantComposer from "#components/AssistantChat/AssistantComposer.tsx"
import SuggestionChips from "#components/AssistantChat/SuggestionChips.tsx"
import ThreadToolbar from "#components/AssistantChat/ThreadToolbar.tsx"
import Transcript from "#components/AssistantChat/Transcript.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import { COACH_DRAFT_KEY, useCoachConversation } from "#services/coach/useCoachConversation.ts"
import { useActiveCoachThread } from "#services/coach/useCoachThreads.ts"
import CoachHome from "./components/CoachHome.tsx"
import CoachReply from "./components/CoachReply.tsx"
import { useRunSuggestion, type SendMessage } from "./useRunSuggestion.ts"

const CoachScreen = ({ navigation, route }: TabScreenProps<"Coach">) => {
  const { t } = useTranslation("coach")
  const { threadId, openThread, closeThread } = useActiveCoachThread()
  const { thread, sendMessage, pendingText, error, dismissError, startCheckin, isStartingCheckin } =
    useCoachConversation()
  const { threadId: requestedThreadId, checkinTrackerId } = route.params ?? {}

  useEffect(() => {
    if (requestedThreadId) openThread(requestedThreadId)
    else if (checkinTrackerId) startCheckin({ body: { tracker_id: checkinTrackerId } })
    else return
    navigation.setParams({ threadId: undefined, checkinTrackerId: undefined })
  }, [checkinTrackerId, navigation, openThread, requestedThreadId, startCheckin])

  const handleSend: SendMessage = (text, command) => {
    Keyboard.dismiss()
    sendMessage(text, command)
  }
  const runSuggestion = useRunSuggestion(handleSend)

  const hasThread = threadId !== null && thread.error?.status !== 404
  const messages = hasThread ? (thread.data?.messages ?? []) : []
  const suggestions = pendingText ? [] : (messages.at(-1)?.suggestions ?? [])

  const renderTranscript = () => (
    <Transcript
      messages={messages}
      pendingText={pendingText}
      renderReply={(message, isLatest) => (
        <CoachReply message={message} isLatest={isLatest} onSend={handleSend} />
      )}
    />
  )

  const renderBody = () => {
    if (isStartingCheckin) return <ListSkeleton variant="row" count={2} />
    if (!hasThread && !pendingText) return <CoachHome onSend={handleSend} />
    return (
      <>
        <ThreadToolbar
          onOpenHistory={() => navigation.navigate("CoachHistory")}
          onStartThread={closeThread}
        />
        {hasThread ? <QueryView query={thread}>{renderTranscript}</QueryView> : renderTranscript()}
      </>
    )
  }

  return (
    <Screen>
      <View className="flex-1">{renderBody()}</View>
      <SuggestionChips suggestions={suggestions} onSelect={runSuggestion} />
      <AssistantComposer
        draftKey={COACH_DRAFT_KEY}
        placeholder={t(hasThread ? "composer_follow_up" : "composer_start")}
        offlineNotice={t("needs_connection")}
        lengthLimit={LIMITS.pastedTextLength}
        isSending={pendingText !== undefined}
        error={error}
        onDismissError={dismissError}
        onSend={handleSend}
      />
    </Screen>
  )
}

export default CoachScreen

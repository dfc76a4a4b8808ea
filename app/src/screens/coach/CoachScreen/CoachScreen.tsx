import { LIMITS } from "@sekka/contract"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import AssistantChat from "#components/AssistantChat/AssistantChat.tsx"
import SuggestionChips from "#components/AssistantChat/SuggestionChips.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import { useCoachConversation, useStartCheckin } from "#services/assistant/useCoach.ts"
import { useActiveThread } from "#services/assistant/useThreads.ts"
import CoachHome from "./components/CoachHome.tsx"
import CoachReply from "./components/CoachReply.tsx"
import { useRunSuggestion } from "./useRunSuggestion.ts"

const CoachScreen = ({ navigation, route }: TabScreenProps<"Coach">) => {
  const { t } = useTranslation("coach")
  const conversation = useCoachConversation()
  const { sendMessage } = conversation
  const runSuggestion = useRunSuggestion(sendMessage)
  const { openThread, closeThread } = useActiveThread("coach")
  const { mutate: startCheckin, isPending: isStartingCheckin } = useStartCheckin()
  const { threadId, checkinTrackerId } = route.params ?? {}

  useEffect(() => {
    if (threadId) openThread(threadId)
    else if (checkinTrackerId) {
      closeThread()
      startCheckin({ body: { tracker_id: checkinTrackerId } })
    } else return
    navigation.setParams({ threadId: undefined, checkinTrackerId: undefined })
  }, [checkinTrackerId, closeThread, navigation, openThread, startCheckin, threadId])

  return (
    <AssistantChat
      conversation={conversation}
      home={
        isStartingCheckin ? (
          <ListSkeleton variant="row" count={2} />
        ) : (
          <CoachHome onSend={sendMessage} />
        )
      }
      renderReply={(reply, isLatest) => (
        <CoachReply message={reply} isLatest={isLatest} onSend={sendMessage} />
      )}
      renderSuggestions={({ suggestions }) => (
        <SuggestionChips suggestions={suggestions} onSelect={runSuggestion} />
      )}
      onOpenHistory={() => navigation.navigate("CoachHistory")}
      placeholder={t(conversation.messagesQuery ? "composer_follow_up" : "composer_start")}
      offlineNotice={t("needs_connection")}
      lengthLimit={LIMITS.pastedTextLength}
    />
  )
}

export default CoachScreen

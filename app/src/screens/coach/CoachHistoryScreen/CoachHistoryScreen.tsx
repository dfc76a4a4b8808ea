import { useTranslation } from "react-i18next"
import ThreadHistory from "#components/AssistantChat/ThreadHistory.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useActiveCoachThread, useCoachThreads } from "#services/coach/useCoachThreads.ts"

const CoachHistoryScreen = ({ navigation }: StackScreenProps<"CoachHistory">) => {
  const { t } = useTranslation("coach")
  const threads = useCoachThreads()
  const { threadId: activeThreadId, closeThread } = useActiveCoachThread()
  const openCoach = (threadId?: string) =>
    navigation.popTo("Tabs", { screen: "Coach", params: { threadId } })

  const handleDeleted = (threadId: string) => {
    if (threadId === activeThreadId) closeThread()
  }

  return (
    <ThreadHistory
      query={threads}
      onOpen={openCoach}
      onDeleted={handleDeleted}
      empty={
        <EmptyState
          illustration="chat"
          title={t("history_empty_title")}
          message={t("history_empty_message")}
          action={{ label: t("history_empty_action"), onPress: openCoach }}
        />
      }
    />
  )
}

export default CoachHistoryScreen

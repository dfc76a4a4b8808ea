import { useTranslation } from "react-i18next"
import ThreadHistory from "#components/AssistantChat/ThreadHistory.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useActiveHireThread, useHireThreads } from "#services/hiring/useHireConversation.ts"

const AssistantHistoryScreen = ({ navigation }: StackScreenProps<"AssistantHistory">) => {
  const { t } = useTranslation("hiring")
  const threads = useHireThreads()
  const { threadId: activeThreadId, openThread, closeThread } = useActiveHireThread()
  const openAssistant = () => navigation.popTo("Tabs", { screen: "Assistant" })

  const handleOpen = (threadId: string) => {
    openThread(threadId)
    openAssistant()
  }

  const handleDeleted = (threadId: string) => {
    if (threadId === activeThreadId) closeThread()
  }

  return (
    <ThreadHistory
      query={threads}
      onOpen={handleOpen}
      onDeleted={handleDeleted}
      empty={
        <EmptyState
          illustration="chat"
          title={t("history_empty_title")}
          message={t("history_empty_message")}
          action={{ label: t("history_empty_action"), onPress: openAssistant }}
        />
      }
    />
  )
}

export default AssistantHistoryScreen

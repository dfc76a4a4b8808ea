import type { ThreadSummary } from "@sekka/contract"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Trash2 from "lucide-react-native/icons/trash-2"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { AssistantName } from "#services/assistant/assistants.ts"
import { useActiveThread, useDeleteThread, useThreads } from "#services/assistant/useThreads.ts"

const NAMESPACES = { coach: "coach", hire: "hiring" } as const

interface ThreadHistoryProps {
  assistant: AssistantName
  /** Navigates to the assistant's tab. */
  onOpenAssistant: () => void
}

/** A screen of an assistant's earlier threads, to reopen or delete. */
const ThreadHistory = ({ assistant, onOpenAssistant }: ThreadHistoryProps) => {
  const { t } = useTranslation(["coach", "hiring"])
  const namespace = NAMESPACES[assistant]
  const { formatTimeAgo } = useFormatters()
  const [threadToDelete, setThreadToDelete] = useState<ThreadSummary | null>(null)
  const query = useThreads(assistant)
  const { openThread } = useActiveThread(assistant)
  const deletion = useDeleteThread(assistant)
  const closeConfirmation = () => setThreadToDelete(null)

  const handleThreadPress = (threadId: string) => {
    openThread(threadId)
    onOpenAssistant()
  }

  const renderThread = (thread: ThreadSummary) => (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          label={thread.title}
          leading={<IconTile icon={MessageCircle} tone="neutral" />}
          description={formatTimeAgo(thread.updated_at)}
          hasChevron={false}
          onPress={() => handleThreadPress(thread.id)}
        />
      </View>
      <IconButton
        icon={Trash2}
        size={18}
        color="muted"
        label={t("delete_thread", { title: thread.title })}
        onPress={() => setThreadToDelete(thread)}
        className="-me-3"
      />
    </View>
  )

  return (
    <Screen header={<ScreenHeader title={t("history")} />}>
      <PagedList
        query={query}
        variant="row"
        keyExtractor={({ id }) => id}
        renderItem={renderThread}
        empty={
          <EmptyState
            illustration="chat"
            title={t(`${namespace}:history_empty_title`)}
            message={t(`${namespace}:history_empty_message`)}
            action={{ label: t(`${namespace}:history_empty_action`), onPress: onOpenAssistant }}
          />
        }
      />
      <ConfirmSheet
        isOpen={threadToDelete !== null}
        onClose={closeConfirmation}
        title={t("delete_title")}
        message={t("delete_message")}
        confirmLabel={t("delete")}
        isLoading={deletion.isPending}
        onConfirm={() =>
          threadToDelete &&
          deletion.mutate({ params: { id: threadToDelete.id } }, { onSuccess: closeConfirmation })
        }
      />
    </Screen>
  )
}

export default ThreadHistory

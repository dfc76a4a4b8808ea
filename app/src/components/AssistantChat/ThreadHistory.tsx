import type { ThreadSummary } from "@sekka/contract"
import Trash2 from "lucide-react-native/icons/trash-2"
import { useState, type ComponentProps, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"

interface ThreadHistoryProps {
  query: ComponentProps<typeof PagedList<ThreadSummary>>["query"]
  empty: ReactElement
  onOpen: (threadId: string) => void
  onDeleted: (threadId: string) => void
}

/** A screen of an assistant's earlier threads, to reopen or delete. */
const ThreadHistory = ({ query, empty, onOpen, onDeleted }: ThreadHistoryProps) => {
  const { t } = useTranslation("coach")
  const { formatTimeAgo } = useFormatters()
  const [threadToDelete, setThreadToDelete] = useState<ThreadSummary | null>(null)
  const deletion = useApiMutation("deleteCoachThread", {
    onSuccess: async (_output, { params }) => {
      onDeleted(params.id)
      await query.refetch()
      setThreadToDelete(null)
    },
  })

  const renderThread = (thread: ThreadSummary) => (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          label={thread.title}
          description={formatTimeAgo(thread.updated_at)}
          hasChevron={false}
          onPress={() => onOpen(thread.id)}
        />
      </View>
      <IconButton
        icon={Trash2}
        size={18}
        color="muted"
        label={t("delete_thread", { title: thread.title })}
        onPress={() => setThreadToDelete(thread)}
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
        empty={empty}
      />
      <ConfirmSheet
        isOpen={threadToDelete !== null}
        onClose={() => setThreadToDelete(null)}
        title={t("delete_title")}
        message={t("delete_message")}
        confirmLabel={t("delete")}
        isLoading={deletion.isPending}
        onConfirm={() => threadToDelete && deletion.mutate({ params: { id: threadToDelete.id } })}
      />
    </Screen>
  )
}

export default ThreadHistory

import type { ThreadSummary } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ListRow from "#components/ListRow/ListRow.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

const RECENT_THREAD_COUNT = 2

interface RecentThreadsProps {
  threads: readonly ThreadSummary[]
  onOpen: (threadId: string) => void
  onOpenHistory: () => void
}

const RecentThreads = ({ threads, onOpen, onOpenHistory }: RecentThreadsProps) => {
  const { t } = useTranslation("coach")
  const { formatTimeAgo } = useFormatters()
  if (threads.length === 0) return null

  return (
    <View className="mt-1">
      <SectionHeader
        title={t("recent_threads")}
        action={{ label: t("see_all"), onPress: onOpenHistory }}
      />
      {threads.slice(0, RECENT_THREAD_COUNT).map(({ id, title, updated_at: updatedAt }) => (
        <ListRow
          key={id}
          label={title}
          description={formatTimeAgo(updatedAt)}
          onPress={() => onOpen(id)}
        />
      ))}
    </View>
  )
}

export default RecentThreads

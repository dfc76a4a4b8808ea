import MessageCircle from "lucide-react-native/icons/message-circle"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconTile from "#components/IconTile/IconTile.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { AssistantName } from "#services/assistant/assistants.ts"
import { useActiveThread, useThreads } from "#services/assistant/useThreads.ts"

const RECENT_THREAD_COUNT = 2

interface RecentThreadsProps {
  assistant: AssistantName
  onOpenHistory: () => void
}

const RecentThreads = ({ assistant, onOpenHistory }: RecentThreadsProps) => {
  const { t } = useTranslation("coach")
  const { formatTimeAgo } = useFormatters()
  const { items: threads } = useThreads(assistant)
  const { openThread } = useActiveThread(assistant)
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
          leading={<IconTile icon={MessageCircle} tone="neutral" />}
          description={formatTimeAgo(updatedAt)}
          onPress={() => openThread(id)}
        />
      ))}
    </View>
  )
}

export default RecentThreads

import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import Tag from "#components/Tag/Tag.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { usePractices } from "#services/practice/usePractice.ts"

const EarlierPractices = ({ onOpen }: { onOpen: (threadId: string) => void }) => {
  const { t } = useTranslation("practice")
  const { formatTimeAgo } = useFormatters()
  const { items, hasNextPage, isFetchingNextPage, fetchNextPage } = usePractices()
  if (items.length === 0) return null

  return (
    <View>
      <SectionHeader title={t("earlier")} />
      {items.map(
        ({
          thread_id: threadId,
          title,
          total,
          answered_count: answeredCount,
          updated_at: updatedAt,
        }) => (
          <ListRow
            key={threadId}
            hasDivider
            label={title}
            description={formatTimeAgo(updatedAt)}
            trailing={
              answeredCount === total ? (
                <Tag tone="success" label={t("finished")} />
              ) : (
                <Tag tone="brand" label={t("resume", { answered: answeredCount, total })} />
              )
            }
            onPress={() => onOpen(threadId)}
          />
        ),
      )}
      {hasNextPage && (
        <Button
          variant="text"
          size="medium"
          label={t("show_more")}
          isLoading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </View>
  )
}

export default EarlierPractices

import { useTranslation } from "react-i18next"
import { View } from "react-native"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Tag from "#components/Tag/Tag.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useDigestHistory } from "#services/notifications/useDigest.ts"

const DigestHistoryScreen = ({ navigation }: StackScreenProps<"DigestHistory">) => {
  const { t } = useTranslation("notifications")
  const { formatLongDate } = useFormatters()
  const history = useDigestHistory()

  return (
    <Screen header={<ScreenHeader title={t("history_title")} />}>
      <PagedList
        variant="row"
        query={history}
        keyExtractor={({ id }) => id}
        renderItem={(digest) => (
          <View className="py-1.5">
            <ListRow
              label={formatLongDate(digest.sent_on)}
              description={digest.reason}
              trailing={
                <Tag tone="brand" label={t("history_job_count", { count: digest.job_count })} />
              }
              onPress={() => navigation.push("Digest", { digestId: digest.id })}
            />
          </View>
        )}
        empty={
          <EmptyState
            illustration="notifications"
            title={t("history_empty_title")}
            message={t("history_empty_message")}
            action={{ label: t("search_add"), onPress: () => navigation.navigate("SavedSearches") }}
          />
        }
      />
    </Screen>
  )
}

export default DigestHistoryScreen

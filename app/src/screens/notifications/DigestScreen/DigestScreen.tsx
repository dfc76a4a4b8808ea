import CalendarDays from "lucide-react-native/icons/calendar-days"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useDigest } from "#services/notifications/useDigest.ts"
import { getToday } from "#utils/formatDate.ts"
import DigestJobList from "./components/DigestJobList.tsx"

const DigestScreen = ({ navigation, route }: StackScreenProps<"Digest">) => {
  const { t } = useTranslation("notifications")
  const query = useDigest(route.params.digestId)
  const isToday = query.data?.sent_on === getToday()

  const header = (
    <ScreenHeader
      title={t(isToday ? "digest_title_today" : "digest_title")}
      trailing={
        <IconButton
          icon={SlidersHorizontal}
          label={t("searches_title")}
          onPress={() => navigation.navigate("SavedSearches")}
        />
      }
    />
  )

  return (
    <Screen isScrollable header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ListSkeleton hasGutter={false} />}>
        {(digest) =>
          digest.jobs.length > 0 ? (
            <>
              <DigestJobList digest={digest} />
              <Button
                variant="text"
                size="medium"
                icon={CalendarDays}
                label={t("history_title")}
                onPress={() => navigation.navigate("DigestHistory", undefined, { pop: true })}
                className="mt-4"
              />
            </>
          ) : (
            <EmptyState
              illustration="search"
              title={t("digest_empty_title")}
              message={t("digest_empty_message")}
              action={{
                label: t("digest_empty_action"),
                onPress: () => navigation.popTo("Tabs", { screen: "Jobs" }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}

export default DigestScreen

import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import TrackerSheets from "#screens/trackers/components/TrackerSheets/TrackerSheets.tsx"
import type { TrackerSheetName } from "#screens/trackers/components/TrackerSheets/useTrackerMenu.ts"
import { useTracker } from "#services/trackers/useTrackers.ts"
import PlanContent from "./components/PlanContent.tsx"

const SKELETON = <ListSkeleton variant="row" hasGutter={false} />

const PlanScreen = ({ route, navigation }: StackScreenProps<"Plan">) => {
  const { t } = useTranslation("trackers")
  const query = useTracker(route.params.trackerId)
  const sheets = useSheetGroup<TrackerSheetName>()
  const menuButton = query.data && (
    <IconButton icon={Ellipsis} label={t("more_options")} onPress={() => sheets.open("menu")} />
  )

  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={<ScreenHeader title={t("plan_title")} trailing={menuButton} />}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(tracker) => {
          if (tracker)
            return <PlanContent key={tracker.id} tracker={tracker} onOpenSheet={sheets.open} />
          if (query.isFetching) return SKELETON
          return (
            <EmptyState
              illustration="search"
              title={t("tracker_gone")}
              action={{
                label: t("open_my_jobs"),
                onPress: () => navigation.popTo("Tabs", { screen: "MyJobs" }),
              }}
            />
          )
        }}
      </QueryView>
      {query.data && (
        <TrackerSheets tracker={query.data} sheets={sheets} onRemoved={() => navigation.goBack()} />
      )}
    </Screen>
  )
}

export default PlanScreen

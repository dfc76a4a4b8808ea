import Sparkles from "lucide-react-native/icons/sparkles"
import UserRoundPen from "lucide-react-native/icons/user-round-pen"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import Button from "#components/Button/Button.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import Text from "#components/Text/Text.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import { useTrackers } from "#services/trackers/useTrackers.ts"
import TrackerList from "./components/TrackerList.tsx"

const MyJobsScreen = ({ navigation }: TabScreenProps<"MyJobs">) => {
  const { t } = useTranslation("trackers")
  const query = useTrackers()

  const emptyState = (
    <EmptyState
      illustration="journey"
      title={t("empty_title")}
      message={t("empty_message")}
      action={{
        icon: Sparkles,
        label: t("empty_action"),
        onPress: () => navigation.navigate("Coach"),
      }}
    />
  )

  return (
    <Screen>
      <View className="flex-row items-center pb-1 pe-1 ps-4">
        <Text role="heading" variant="title" className="flex-1">
          {t("my_jobs_title")}
        </Text>
        <Button
          variant="text"
          size="medium"
          icon={UserRoundPen}
          label={t("about_title")}
          onPress={() => navigation.navigate("AboutMe")}
        />
      </View>
      <QueryView query={query}>
        {(trackers) => {
          if (trackers.length === 0)
            return <ScrollView contentContainerClassName="grow">{emptyState}</ScrollView>
          const hasActiveJobs = trackers.some(({ archived }) => !archived)
          return (
            <TrackerList
              trackers={trackers}
              header={hasActiveJobs ? null : emptyState}
              onRefresh={query.refetch}
            />
          )
        }}
      </QueryView>
    </Screen>
  )
}

export default MyJobsScreen

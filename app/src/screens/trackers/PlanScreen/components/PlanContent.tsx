import { useNavigation } from "@react-navigation/native"
import type { Tracker } from "@sekka/contract"
import Route from "lucide-react-native/icons/route"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import StageLine from "#components/StageLine/StageLine.tsx"
import JobHeading from "#components/JobHeading/JobHeading.tsx"
import type { TrackerSheetName } from "#screens/trackers/components/TrackerSheets/useTrackerMenu.ts"
import { useCreatePlan } from "#services/trackers/trackerMutations.ts"
import PlanNotices from "./PlanNotices.tsx"
import PlanSteps from "./PlanSteps.tsx"

interface PlanContentProps {
  tracker: Tracker
  onOpenSheet: (name: TrackerSheetName) => void
}

const PlanContent = ({ tracker, onOpenSheet }: PlanContentProps) => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()
  const creation = useCreatePlan()

  return (
    <View className="grow gap-3">
      <Pressable
        role="button"
        accessibilityHint={t("read_ad")}
        onPress={() => navigation.navigate("JobDetail", { jobId: tracker.job_id }, { pop: true })}
        className="active:opacity-60"
      >
        <JobHeading job={tracker.job} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`${t("move_stage")}: ${t(`stage_${tracker.stage}`)}`}
        onPress={() => onOpenSheet("stage")}
        className="border-b border-hairline pb-4 pt-1 active:opacity-60"
      >
        <StageLine stage={tracker.stage} />
      </Pressable>
      <PlanNotices tracker={tracker} onOpenSheet={onOpenSheet} />
      {tracker.plan && <PlanSteps tracker={tracker} plan={tracker.plan} />}
      {!tracker.plan && tracker.stage !== "hired" && (
        <EmptyState
          illustration="journey"
          title={t("no_plan_title")}
          message={t("no_plan_message")}
          action={{
            icon: Route,
            label: t("make_plan"),
            isLoading: creation.isPending,
            onPress: () => creation.mutate({ params: { id: tracker.id } }),
          }}
        />
      )}
    </View>
  )
}

export default PlanContent

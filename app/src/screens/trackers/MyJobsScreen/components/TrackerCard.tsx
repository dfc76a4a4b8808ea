import { useNavigation } from "@react-navigation/native"
import { findNextStep, hasMissedJob, type Tracker } from "@sekka/contract"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Card from "#components/Card/Card.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import JobHeading from "#components/JobHeading/JobHeading.tsx"
import MakePlanButton from "#components/MakePlanButton/MakePlanButton.tsx"
import StageLine from "#components/StageLine/StageLine.tsx"
import NextStepStrip from "./NextStepStrip.tsx"

const TrackerAction = ({ tracker, onOpen }: { tracker: Tracker; onOpen: () => void }) => {
  const { t } = useTranslation("trackers")
  const nextStep = findNextStep(tracker)

  if (hasMissedJob(tracker)) return <Banner tone="warning" message={t("job_closed")} />
  if (nextStep) return <NextStepStrip nextStep={nextStep} onPress={onOpen} />
  if (tracker.plan || tracker.stage === "hired") return null
  return <MakePlanButton job={tracker.job} size="medium" />
}

interface TrackerCardProps {
  tracker: Tracker
  onMenuPress: (trackerId: string) => void
}

const TrackerCard = ({ tracker, onMenuPress }: TrackerCardProps) => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()
  const openPlan = () => navigation.navigate("Plan", { trackerId: tracker.id })

  return (
    <Card className="gap-3">
      <Pressable role="button" onPress={openPlan} className="gap-2.5 active:opacity-60">
        <View className="pe-8">
          <JobHeading job={tracker.job} />
        </View>
        <StageLine stage={tracker.stage} className="-mx-2" />
      </Pressable>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t("job_options", { title: tracker.job.title })}
        onPress={() => onMenuPress(tracker.id)}
        className="absolute end-1.5 top-1"
      />
      {!tracker.archived && <TrackerAction tracker={tracker} onOpen={openPlan} />}
    </Card>
  )
}

export default memo(TrackerCard)

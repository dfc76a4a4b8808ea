import { useNavigation } from "@react-navigation/native"
import { findNextStep, hasMissedJob, type Tracker } from "@sekka/contract"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Route from "lucide-react-native/icons/route"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import StageLine from "#components/StageLine/StageLine.tsx"
import TrackedJobHeading from "#screens/trackers/components/TrackedJobHeading.tsx"
import { useOpenPlan } from "#services/trackers/useOpenPlan.ts"
import NextStepStrip from "./NextStepStrip.tsx"

const TrackerAction = ({ tracker }: { tracker: Tracker }) => {
  const { t } = useTranslation("trackers")
  const { isCreating, openPlan } = useOpenPlan(tracker.job)
  const nextStep = findNextStep(tracker)

  if (hasMissedJob(tracker)) return <Banner tone="warning" message={t("job_closed")} />
  if (nextStep) return <NextStepStrip nextStep={nextStep} onPress={openPlan} />
  if (tracker.plan || tracker.stage === "hired") return null
  return (
    <Button
      variant="tinted"
      size="medium"
      icon={Route}
      label={t("make_plan")}
      isLoading={isCreating}
      onPress={openPlan}
    />
  )
}

interface TrackerCardProps {
  tracker: Tracker
  onMenuPress: (trackerId: string) => void
}

const TrackerCard = ({ tracker, onMenuPress }: TrackerCardProps) => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate("Plan", { trackerId: tracker.id })}
        className="gap-2.5 active:opacity-60"
      >
        <View className="pe-8">
          <TrackedJobHeading job={tracker.job} />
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
      {!tracker.archived && <TrackerAction tracker={tracker} />}
    </Card>
  )
}

export default memo(TrackerCard)

import { useNavigation } from "@react-navigation/native"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useNextStep } from "#services/trackers/useTrackers.ts"

const NextStepCard = () => {
  const { t } = useTranslation("coach")
  const navigation = useNavigation()
  const { formatDay } = useFormatters()
  const nextStep = useNextStep()
  if (!nextStep) return null

  const { tracker, step, stepNumber, stepCount } = nextStep
  const jobName = tracker.job.company ?? tracker.job.title
  const details = [
    t("step_position", { position: stepNumber, total: stepCount }),
    step.due && formatDay(step.due),
    !step.text.includes(jobName) && jobName,
  ]

  return (
    <Card
      variant="tinted"
      onPress={() => navigation.navigate("Plan", { trackerId: tracker.id })}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-1">
        <Text variant="caption" weight="semibold" color="brand">
          {t("resume")}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {step.text}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Icon icon={ArrowRight} isMirrored size={20} color="brand" />
    </Card>
  )
}

export default NextStepCard

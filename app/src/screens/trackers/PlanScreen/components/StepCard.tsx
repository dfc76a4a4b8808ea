import type { PlanStep, Tracker } from "@sekka/contract"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Card from "#components/Card/Card.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import DueTag from "#screens/trackers/components/DueTag.tsx"
import DraftPreview from "./DraftPreview.tsx"
import StepActions from "./StepActions.tsx"

interface StepCardProps {
  tracker: Tracker
  step: PlanStep
  onDone: () => void
  onDuePress: () => void
  onMenuPress: () => void
}

/** The open step, with its advice, its draft and what to do about it. */
const StepCard = ({ tracker, step, onDone, onDuePress, onMenuPress }: StepCardProps) => {
  const { t } = useTranslation("trackers")
  return (
    <Card className="mb-2 gap-2.5">
      <View className="flex-row items-start gap-2">
        <Text variant="cardTitle" className="flex-1">
          {step.text}
        </Text>
        <Pressable
          role="button"
          accessibilityHint={t("step_change_date")}
          onPress={onDuePress}
          className="-my-2.5 min-h-11 justify-center active:opacity-60"
        >
          {step.due === null || step.done ? (
            <Tag icon={CalendarDays} label={t("step_date")} />
          ) : (
            <DueTag due={step.due} />
          )}
        </Pressable>
      </View>
      {step.detail !== null && (
        <Text variant="small" color="muted">
          {step.detail}
        </Text>
      )}
      {step.draft !== null && <DraftPreview draft={step.draft} />}
      <View className="flex-row items-end">
        <View className="flex-1">
          <StepActions tracker={tracker} step={step} onDone={onDone} />
        </View>
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t("step_options")}
          onPress={onMenuPress}
          className="-me-3"
        />
      </View>
    </Card>
  )
}

export default StepCard

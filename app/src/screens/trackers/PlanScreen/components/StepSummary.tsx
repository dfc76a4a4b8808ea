import { hasReminder, isStepPending, type PlanStep, type Stage } from "@sekka/contract"
import Bell from "lucide-react-native/icons/bell"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { usePorts } from "#services/ServicesContext.ts"

interface StepSummaryProps {
  step: PlanStep
  trackerStage: Stage
  onPress: () => void
}

/** A closed step: one line and its date. */
const StepSummary = ({ step, trackerStage, onPress }: StepSummaryProps) => {
  const { t } = useTranslation("trackers")
  const { formatDay } = useFormatters()
  // Without a gateway the phone shows no alert, so the label promises only the inbox.
  const reminderKey = usePorts().pushGateway ? "reminder_set" : "reminder_in_inbox"
  const isPending = isStepPending(step, trackerStage)
  const isReminded = hasReminder(step, trackerStage)

  return (
    <Pressable
      role="button"
      aria-expanded={false}
      onPress={onPress}
      className="min-h-11 pb-2 pt-[11px] active:opacity-60"
    >
      <Text variant={isPending ? "label" : "body"} color={isPending ? "ink" : "muted"}>
        {step.text}
      </Text>
      {isPending && step.due !== null && (
        <View className="flex-row items-center gap-1">
          {isReminded && <Icon icon={Bell} size={13} color="muted" />}
          <Text variant="caption" color="muted" className="flex-1">
            {isReminded ? t(reminderKey, { day: formatDay(step.due) }) : formatDay(step.due)}
          </Text>
        </View>
      )}
    </Pressable>
  )
}

export default StepSummary

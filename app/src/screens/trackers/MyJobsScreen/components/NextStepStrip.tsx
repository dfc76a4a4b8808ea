import type { NextStep } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import DueTag from "#screens/trackers/components/DueTag.tsx"
import StepCheckbox from "#screens/trackers/components/StepCheckbox.tsx"
import { useUpdateStep } from "#services/trackers/trackerMutations.ts"

interface NextStepStripProps {
  nextStep: NextStep
  onPress: () => void
}

const NextStepStrip = ({ nextStep: { tracker, step }, onPress }: NextStepStripProps) => {
  const { t } = useTranslation("trackers")
  const update = useUpdateStep()
  const setDone = (done: boolean) =>
    update.mutate({ params: { id: tracker.id, step_id: step.id }, body: { done } })

  const handleTick = () => {
    setDone(true)
    showToast(t("step_done_toast"), { action: { label: t("undo"), onPress: () => setDone(false) } })
  }

  return (
    <View className="flex-row items-center rounded-control bg-wash">
      <StepCheckbox isSmall label={step.text} isChecked={false} onChange={handleTick} />
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center gap-2 py-2 pe-3 active:opacity-60"
      >
        <Text variant="small" weight="semibold" numberOfLines={3} className="flex-1">
          {step.text}
        </Text>
        {step.due !== null && <DueTag due={step.due} />}
      </Pressable>
    </View>
  )
}

export default NextStepStrip

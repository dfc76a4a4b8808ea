import { useNavigation } from "@react-navigation/native"
import type { PlanStep, Tracker } from "@sekka/contract"
import Copy from "lucide-react-native/icons/copy"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import OpenOriginalButton from "#components/OpenOriginalButton/OpenOriginalButton.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { usePorts } from "#services/ServicesContext.ts"

interface StepActionsProps {
  tracker: Tracker
  step: PlanStep
  onDone: () => void
}

const BUTTON_PROPS = { size: "medium", className: "grow" } as const

const MainAction = ({ tracker: { job }, step, onDone }: StepActionsProps) => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()

  if (step.kind === "practice") {
    return (
      <Button
        {...BUTTON_PROPS}
        icon={MessagesSquare}
        label={t("start_practice")}
        onPress={() => navigation.navigate("PracticeSetup", { jobId: job.id })}
      />
    )
  }
  if (step.done) return null
  if (step.kind === "apply" && job.source === "app") {
    return (
      <Button
        {...BUTTON_PROPS}
        label={t("apply")}
        isDisabled={job.status === "closed"}
        onPress={() => navigation.navigate("Apply", { jobId: job.id })}
      />
    )
  }
  if (step.kind === "apply" && job.original_url)
    return <OpenOriginalButton {...BUTTON_PROPS} job={job} />
  return (
    <Button
      {...BUTTON_PROPS}
      variant="tinted"
      label={t(step.draft ? "mark_sent" : "mark_done")}
      onPress={onDone}
    />
  )
}

const StepActions = (props: StepActionsProps) => {
  const { t } = useTranslation("trackers")
  const { clipboard } = usePorts()
  const { draft, done, kind } = props.step
  if (done && !draft && kind !== "practice") return null

  const copyDraft = async (text: string) => {
    await clipboard.copyText(text)
    showToast(t("copied"))
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {draft !== null && (
        <Button
          {...BUTTON_PROPS}
          variant="outline"
          icon={Copy}
          label={t("copy")}
          onPress={() => copyDraft(draft)}
        />
      )}
      <MainAction {...props} />
    </View>
  )
}

export default StepActions

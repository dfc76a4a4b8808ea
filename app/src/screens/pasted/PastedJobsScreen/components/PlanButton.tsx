import Route from "lucide-react-native/icons/route"
import { useTranslation } from "react-i18next"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import { useOpenPlan } from "#services/trackers/useOpenPlan.ts"

interface PlanButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  jobId: string
}

const PlanButton = ({ jobId, ...buttonProps }: PlanButtonProps) => {
  const { t } = useTranslation("pasted")
  const { hasPlan, isCreating, openPlan } = useOpenPlan({ id: jobId })
  return (
    <Button
      {...buttonProps}
      icon={Route}
      label={t(hasPlan ? "open_plan" : "make_plan")}
      isLoading={isCreating}
      onPress={openPlan}
    />
  )
}

export default PlanButton

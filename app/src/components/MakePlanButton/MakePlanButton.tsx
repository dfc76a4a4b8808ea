import type { Job } from "@sekka/contract"
import Route from "lucide-react-native/icons/route"
import { useTranslation } from "react-i18next"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import { useOpenPlan } from "#services/trackers/useOpenPlan.ts"

interface MakePlanButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  job: Job
}

const MakePlanButton = ({ job, variant = "tinted", ...buttonProps }: MakePlanButtonProps) => {
  const { t } = useTranslation("jobs")
  const { hasPlan, isCreating, openPlan } = useOpenPlan(job)
  return (
    <Button
      {...buttonProps}
      variant={variant}
      icon={Route}
      label={t(hasPlan ? "open_plan" : "make_plan")}
      isLoading={isCreating}
      onPress={openPlan}
    />
  )
}

export default MakePlanButton

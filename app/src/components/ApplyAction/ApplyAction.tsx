import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import Send from "lucide-react-native/icons/send"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import { useOwnApplication } from "#services/hiring/applications.ts"
import { getStatusAppearance } from "#services/hiring/applicationStatus.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

interface ApplyActionProps {
  job: Job
  className?: string
}

const ApplicantButton = ({ job, className }: ApplyActionProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const { data: application } = useOwnApplication(job.id)
  const buttonProps = { className, onPress: () => navigation.navigate("Apply", { jobId: job.id }) }

  if (application) {
    const { name, icon } = getStatusAppearance(application)
    return <Button {...buttonProps} variant="outline" icon={icon} label={t(`status_${name}`)} />
  }
  if (job.status === "closed") return null
  return <Button {...buttonProps} icon={Send} isIconMirrored label={t("apply")} />
}

/** The main action on a job posted in the app: apply, see one's application, or see everyone's. */
const ApplyAction = ({ job, className }: ApplyActionProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const isOwnPost = useCurrentUser().id === job.hirer_id

  if (job.source !== "app") return null
  if (!isOwnPost) return <ApplicantButton job={job} className={className} />
  return (
    <Button
      icon={Users}
      label={t("see_applications")}
      onPress={() => navigation.navigate("Applications", { jobId: job.id }, { pop: true })}
      className={className}
    />
  )
}

export default ApplyAction

import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import ReportButton from "#components/ReportButton/ReportButton.tsx"
import SaveJobButton from "#components/SaveJobButton/SaveJobButton.tsx"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import HirerPostMenu from "./HirerPostMenu.tsx"

const JobHeaderActions = ({ job }: { job: Job }) => {
  const { t } = useTranslation("jobs")
  const navigation = useNavigation()
  const user = useCurrentUser()
  return (
    <>
      <SaveJobButton job={job} isIconOnly />
      {job.source === "pasted" && (
        <IconButton
          icon={Pencil}
          size={20}
          color="muted"
          label={t("correct_details")}
          onPress={() => navigation.navigate("EditPastedJob", { jobId: job.id })}
        />
      )}
      {job.source === "external" && <ReportButton item={{ type: "job", id: job.id }} size={20} />}
      {job.hirer_id !== null && job.hirer_id !== user.id && (
        <HirerPostMenu job={job} hirerId={job.hirer_id} />
      )}
    </>
  )
}

export default JobHeaderActions

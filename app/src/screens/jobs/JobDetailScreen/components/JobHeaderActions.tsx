import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import SaveJobButton from "#components/SaveJobButton/SaveJobButton.tsx"

const JobHeaderActions = ({ job }: { job: Job }) => {
  const { t } = useTranslation("jobs")
  const navigation = useNavigation()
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
    </>
  )
}

export default JobHeaderActions

import type { Job } from "@sekka/contract"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import ScamWarning from "#components/ScamWarning/ScamWarning.tsx"

const JobNotices = ({ job }: { job: Job }) => {
  const { t } = useTranslation("jobs")
  return (
    <>
      <ScamWarning signs={job.scam_signs} />
      {job.status === "closed" && <Banner tone="warning" message={t("closed_notice")} />}
      {job.eligibility !== "eligible" && (
        <Banner tone="warning" message={t(`eligibility_${job.eligibility}_notice`)} />
      )}
      {job.source === "pasted" && <Banner icon={Lock} message={t("private_notice")} />}
    </>
  )
}

export default JobNotices

import type { Digest } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import JobCard from "#components/JobCard/JobCard.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useHideJob } from "#services/notifications/useDigest.ts"
import HiddenJobCard from "./HiddenJobCard.tsx"
import NotForMeButton from "./NotForMeButton.tsx"

const DigestJobList = ({ digest }: { digest: Digest }) => {
  const { t } = useTranslation("notifications")
  const { formatLongDate } = useFormatters()
  const { hideJob, unhideJob } = useHideJob(digest.id)

  return (
    <View className="gap-3">
      <View>
        <Text variant="caption" color="muted">
          {formatLongDate(digest.sent_on)}
        </Text>
        <Text role="heading" variant="title">
          {t("digest_job_count", { count: digest.jobs.length })}
        </Text>
        <Text variant="caption" color="muted">
          {digest.reason}
        </Text>
      </View>
      {digest.jobs.map((job) =>
        job.hidden ? (
          <HiddenJobCard key={job.id} job={job} onUndo={() => unhideJob(job.id)} />
        ) : (
          <JobCard
            key={job.id}
            variant="compact"
            job={job}
            reason={job.reason}
            footerAction={<NotForMeButton jobTitle={job.title} onPress={() => hideJob(job.id)} />}
          />
        ),
      )}
    </View>
  )
}

export default DigestJobList

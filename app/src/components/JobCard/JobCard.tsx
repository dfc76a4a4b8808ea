import type { Job } from "@sekka/contract"
import { memo, type ReactNode } from "react"
import { Pressable, View } from "react-native"
import Card from "#components/Card/Card.tsx"
import JobHeading from "#components/JobHeading/JobHeading.tsx"
import JobTags from "#components/JobTags/JobTags.tsx"
import MakePlanButton from "#components/MakePlanButton/MakePlanButton.tsx"
import MatchReason from "#components/MatchReason/MatchReason.tsx"
import SaveJobButton from "#components/SaveJobButton/SaveJobButton.tsx"
import Text from "#components/Text/Text.tsx"
import { useJobLabels } from "#hooks/useJobLabels.ts"
import { useOpenJob } from "#services/jobs/useJob.ts"

interface JobCardProps {
  job: Job
  reason?: string | null
  /** A compact card has Save as an icon in its corner and no row of buttons. */
  variant?: "full" | "compact"
  /** A control at the end of the source line. */
  footerAction?: ReactNode
}

const JobCard = ({ job, reason, variant = "full", footerAction }: JobCardProps) => {
  const { origin } = useJobLabels(job)
  const openJob = useOpenJob()
  const isCompact = variant === "compact"

  return (
    <Card testID="job-card" className="gap-2.5">
      <Pressable role="link" onPress={() => openJob(job)} className="gap-2.5 active:opacity-70">
        <View className={isCompact ? "pe-8" : undefined}>
          <JobHeading job={job} />
        </View>
        <JobTags job={job} />
        {reason ? <MatchReason reason={reason} /> : null}
      </Pressable>
      <View className="flex-row items-center">
        <Text variant="caption" color="muted" className="flex-1">
          {origin}
        </Text>
        {footerAction ? <View className="-my-3 -me-3">{footerAction}</View> : null}
      </View>
      {isCompact ? (
        <SaveJobButton job={job} isIconOnly className="absolute end-1.5 top-1.5" />
      ) : (
        <View className="flex-row gap-2">
          <SaveJobButton job={job} className="grow" />
          <MakePlanButton job={job} size="medium" className="grow" />
        </View>
      )}
    </Card>
  )
}

export default memo(JobCard)

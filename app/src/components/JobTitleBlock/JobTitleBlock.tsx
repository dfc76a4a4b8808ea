import type { Job } from "@sekka/contract"
import { View } from "react-native"
import Avatar from "#components/Avatar/Avatar.tsx"
import JobTags from "#components/JobTags/JobTags.tsx"
import Text from "#components/Text/Text.tsx"
import { useJobLabels } from "#hooks/useJobLabels.ts"

const JobTitleBlock = ({ job }: { job: Job }) => {
  const { origin } = useJobLabels(job)
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={job.company ?? job.title} shape="square" size={52} />
        <View className="flex-1">
          {job.company ? (
            <Text variant="cardTitle" isUserText align="start">
              {job.company}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {origin}
          </Text>
        </View>
      </View>
      <Text role="heading" variant="title" isUserText align="start">
        {job.title}
      </Text>
      <JobTags job={job} />
    </View>
  )
}

export default JobTitleBlock

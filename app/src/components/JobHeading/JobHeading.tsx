import type { Job } from "@sekka/contract"
import { View } from "react-native"
import Avatar from "#components/Avatar/Avatar.tsx"
import Text from "#components/Text/Text.tsx"
import { useJobLabels } from "#hooks/useJobLabels.ts"

const JobHeading = ({ job }: { job: Job }) => {
  const { subtitle } = useJobLabels(job)
  return (
    <View className="flex-row gap-3">
      <Avatar name={job.company ?? job.title} shape="square" />
      <View className="flex-1">
        <Text variant="cardTitle" isUserText align="start" numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </View>
  )
}

export default JobHeading

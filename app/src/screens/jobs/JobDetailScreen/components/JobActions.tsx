import type { Job } from "@sekka/contract"
import { View } from "react-native"
import ApplyAction from "#components/ApplyAction/ApplyAction.tsx"
import MakePlanButton from "#components/MakePlanButton/MakePlanButton.tsx"
import OpenOriginalButton from "#components/OpenOriginalButton/OpenOriginalButton.tsx"

interface JobActionsProps {
  job: Job
  isOwnPost: boolean
}

const JobActions = ({ job, isOwnPost }: JobActionsProps) => {
  const hasWayToApply = job.source === "app" || job.original_url !== null
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isOwnPost && (
        <MakePlanButton job={job} variant={hasWayToApply ? "tinted" : "primary"} className="grow" />
      )}
      <OpenOriginalButton job={job} className="grow" />
      <ApplyAction job={job} className="grow" />
    </View>
  )
}

export default JobActions

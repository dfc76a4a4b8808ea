import MakePlanButton from "#components/MakePlanButton/MakePlanButton.tsx"
import { useJob } from "#services/jobs/useJob.ts"

const PlanFooter = ({ jobId }: { jobId: string }) => {
  const { data: job } = useJob(jobId)
  return job ? <MakePlanButton job={job} variant="primary" /> : null
}

export default PlanFooter

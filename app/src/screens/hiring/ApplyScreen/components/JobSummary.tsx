import type { Job } from "@sekka/contract"
import Card from "#components/Card/Card.tsx"
import JobHeading from "#components/JobHeading/JobHeading.tsx"
import JobTags from "#components/JobTags/JobTags.tsx"

const JobSummary = ({ job }: { job: Job }) => (
  <Card variant="outline" className="gap-2.5">
    <JobHeading job={job} />
    <JobTags job={job} />
  </Card>
)

export default JobSummary

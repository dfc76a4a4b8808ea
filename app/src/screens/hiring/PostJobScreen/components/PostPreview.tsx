import type { Concept, Job, JobPostInput, User } from "@sekka/contract"
import { View } from "react-native"
import JobFacts from "#components/JobFacts/JobFacts.tsx"
import JobQuestions from "#components/JobQuestions/JobQuestions.tsx"
import JobTitleBlock from "#components/JobTitleBlock/JobTitleBlock.tsx"
import Paragraphs from "#components/Paragraphs/Paragraphs.tsx"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

interface PostPreviewProps {
  post: JobPostInput
  concepts: Concept[]
}

const toJob = ({ post, concepts }: PostPreviewProps, hirer: User): Job => ({
  ...post,
  concepts,
  id: "",
  source: "app",
  hirer_id: hirer.id,
  company: hirer.name,
  other_cities: [],
  town: null,
  job_types: ["freelance"],
  level: null,
  eligibility: "eligible",
  budget_min: post.budget_min ?? post.budget_max,
  budget_max: post.budget_max ?? post.budget_min,
  currency: "EGP",
  pay_period: "job",
  fits_rate: false,
  scam_signs: [],
  original_url: null,
  external_ref: null,
  posted_at: new Date().toISOString(),
  status: "open",
})

/** Draws the post with Job detail's own parts, so that the preview cannot differ from it. */
const PostPreview = (props: PostPreviewProps) => {
  const job = toJob(props, useCurrentUser())

  return (
    <View className="gap-5 pt-2">
      <JobTitleBlock job={job} />
      <JobFacts job={job} />
      <Paragraphs text={job.description} />
      <JobQuestions job={job} />
    </View>
  )
}

export default PostPreview

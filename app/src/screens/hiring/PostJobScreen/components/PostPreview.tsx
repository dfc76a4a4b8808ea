import type { Concept, Job, JobPostInput, User } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import QuestionList from "#components/ApplicationDetails/QuestionList.tsx"
import Paragraphs from "#components/Paragraphs/Paragraphs.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import JobFacts from "#screens/jobs/JobDetailScreen/components/JobFacts.tsx"
import JobTitleBlock from "#screens/jobs/JobDetailScreen/components/JobTitleBlock.tsx"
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
  const { t } = useTranslation("hiring")
  const job = toJob(props, useCurrentUser())

  return (
    <View className="gap-5 pt-2">
      <JobTitleBlock job={job} />
      <JobFacts job={job} />
      <Paragraphs text={job.description} />
      {job.questions.length > 0 && (
        <View className="gap-2">
          <SectionHeader title={t("field_questions")} />
          <QuestionList questions={job.questions} />
        </View>
      )}
    </View>
  )
}

export default PostPreview

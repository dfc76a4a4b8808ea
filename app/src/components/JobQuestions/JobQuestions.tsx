import type { Job } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import QuestionList from "#components/QuestionList/QuestionList.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"

/** A post's screening questions. Renders nothing for a job without any. */
const JobQuestions = ({ job }: { job: Job }) => {
  const { t } = useTranslation("hiring")
  if (job.questions.length === 0) return null

  return (
    <View className="gap-2">
      <SectionHeader title={t("field_questions")} />
      <QuestionList questions={job.questions} />
    </View>
  )
}

export default JobQuestions

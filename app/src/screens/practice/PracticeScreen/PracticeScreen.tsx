import { useState } from "react"
import { useTranslation } from "react-i18next"
import PendingScreen from "#components/PendingScreen/PendingScreen.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { usePractice } from "#services/practice/usePractice.ts"
import FeedbackPage from "./components/FeedbackPage.tsx"
import QuestionPage from "./components/QuestionPage.tsx"

const PracticeScreen = ({ route }: StackScreenProps<"Practice">) => {
  const { t } = useTranslation("practice")
  const query = usePractice(route.params.threadId)
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const practice = query.data

  if (!practice) return <PendingScreen title={t("title")} query={query} />
  if (practice.feedback) return <FeedbackPage practice={practice} feedback={practice.feedback} />

  const index = selectedIndex ?? practice.answered.length
  return (
    <QuestionPage key={index} practice={practice} index={index} onChangeIndex={setSelectedIndex} />
  )
}

export default PracticeScreen

import { StackActions, useNavigation } from "@react-navigation/native"
import type { AnswerFeedback, Practice } from "@sekka/contract"
import { pick } from "es-toolkit"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { useStartPractice } from "#services/practice/usePractice.ts"
import FeedbackCard from "./FeedbackCard.tsx"

interface FeedbackPageProps {
  practice: Practice
  feedback: AnswerFeedback[]
}

const FeedbackPage = ({ practice, feedback }: FeedbackPageProps) => {
  const { t } = useTranslation("practice")
  const navigation = useNavigation()
  const restart = useStartPractice()
  const strongCount = feedback.filter(({ verdict }) => verdict === "strong").length

  const handleRestart = () =>
    restart.mutate(
      {
        body: {
          ...pick(practice, ["job_id", "question_lang", "feedback_lang"]),
          role: practice.title,
        },
      },
      {
        onSuccess: ({ thread_id: threadId }) =>
          navigation.dispatch(StackActions.replace("Practice", { threadId })),
      },
    )

  return (
    <Screen
      isScrollable
      contentClassName="gap-3"
      header={<ScreenHeader leading="close" title={t("feedback_title")} />}
      footer={
        <Button
          icon={RotateCcw}
          label={t("again")}
          isLoading={restart.isPending}
          onPress={handleRestart}
        />
      }
    >
      <View className="gap-0.5 pb-1">
        <Text variant="caption" color="muted" isUserText align="start">
          {practice.title}
        </Text>
        <Text role="heading" variant="title">
          {strongCount > 0
            ? t("summary", { strong: strongCount, total: practice.total })
            : t("summary_none")}
        </Text>
        <Text variant="small" color="muted">
          {t("summary_message")}
        </Text>
      </View>
      {feedback.map((entry, index) => (
        <FeedbackCard
          key={index}
          position={index + 1}
          feedback={entry}
          answer={practice.answered[index]?.answer ?? ""}
          language={practice.feedback_lang}
        />
      ))}
    </Screen>
  )
}

export default FeedbackPage

import { useNavigation } from "@react-navigation/native"
import { endpoints, LIMITS, type Practice } from "@sekka/contract"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import StepLine from "#components/StepLine/StepLine.tsx"
import Text from "#components/Text/Text.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useAnswerQuestion } from "#services/practice/usePractice.ts"

const ANSWER_FIELD_HEIGHT = 180

interface QuestionPageProps {
  practice: Practice
  index: number
  onChangeIndex: (index: number) => void
}

const QuestionPage = ({ practice, index, onChangeIndex }: QuestionPageProps) => {
  const { t } = useTranslation("practice")
  const navigation = useNavigation()
  const answering = useAnswerQuestion()
  const savedAnswer = practice.answered[index]
  const position = t("position", { position: index + 1, total: practice.total })
  const isLast = index === practice.total - 1

  const { form, submit } = useSchemaForm(endpoints.answerPracticeQuestion.body, {
    defaultValues: { text: savedAnswer?.answer ?? "", index },
    draftKey: `practice:${practice.thread_id}:${index}`,
    onSubmit: async (body) => {
      await answering.mutateAsync({ params: { id: practice.thread_id }, body })
      if (!isLast) onChangeIndex(index + 1)
    },
  })

  const header = (
    <>
      <ScreenHeader
        title={practice.title}
        leading={index > 0 ? "back" : "none"}
        onBack={() => onChangeIndex(index - 1)}
        trailing={
          <IconButton icon={X} label={t("finish_later")} onPress={() => navigation.goBack()} />
        }
      />
      <StepLine label={position} currentIndex={index} stepCount={practice.total} />
    </>
  )

  return (
    <Screen
      isScrollable
      header={header}
      contentClassName="gap-5"
      footer={
        <Button
          label={t(isLast ? "see_feedback" : "next")}
          isLoading={answering.isPending}
          onPress={submit}
        />
      }
    >
      <View className="gap-2 pt-4">
        <Text variant="label" color="brand">
          {position}
        </Text>
        <Text testID="practice-question" role="heading" variant="title" isUserText>
          {savedAnswer?.question ?? practice.question}
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="text"
        multiline
        minHeight={ANSWER_FIELD_HEIGHT}
        counterLimit={LIMITS.messageLength}
        label={t("your_answer")}
        placeholder={t("answer_placeholder")}
      />
    </Screen>
  )
}

export default QuestionPage

import { unionBy } from "es-toolkit"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"
import TextField from "#components/TextField/TextField.tsx"
import { findAnswer, type ApplicationFormControl } from "#services/hiring/applicationForm.ts"

const ANSWER_MIN_HEIGHT = 46

interface AnswerFieldsProps {
  control: ApplicationFormControl
  questions: string[]
}

const AnswerFields = ({ control, questions }: AnswerFieldsProps) => {
  const { t } = useTranslation("hiring")
  const { field, formState } = useController({ control, name: "answers" })
  if (questions.length === 0) return null

  const changeAnswer = (question: string, text: string) =>
    field.onChange(unionBy([{ question, text }], field.value, (answer) => answer.question))

  return (
    <View className="gap-3">
      <Text variant="label" className="-mb-1.5">
        {t("hirer_questions")}
      </Text>
      {questions.map((question, index) => (
        <View key={index} className="gap-1.5">
          <Text isUserText align="start" variant="small">
            {question}
          </Text>
          <TextField
            multiline
            isLabelHidden
            label={question}
            placeholder={t("your_answer")}
            minHeight={ANSWER_MIN_HEIGHT}
            value={findAnswer(field.value, question)}
            onChangeText={(text) => changeAnswer(question, text)}
            error={formState.errors.answers?.[index]?.message}
          />
        </View>
      ))}
    </View>
  )
}

export default AnswerFields

import { POST_LIMITS } from "@sekka/contract"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import TextField from "#components/TextField/TextField.tsx"
import type { PostFormControl } from "#services/hiring/postForm.ts"

const QUESTION_MIN_HEIGHT = 46

const QuestionFields = ({ control }: { control: PostFormControl }) => {
  const { t } = useTranslation("hiring")
  const { field, formState } = useController({ control, name: "questions" })
  const questions = field.value

  const changeQuestion = (changedIndex: number, text: string) =>
    field.onChange(questions.map((question, index) => (index === changedIndex ? text : question)))
  const removeQuestion = (removedIndex: number) =>
    field.onChange(questions.filter((_, index) => index !== removedIndex))

  return (
    <View className="gap-2">
      <View>
        <Text variant="label">{t("field_questions")}</Text>
        <Text variant="caption" color="muted">
          {t("field_questions_hint", { limit: POST_LIMITS.questionCount })}
        </Text>
      </View>
      {questions.map((question, index) => {
        const label = t("question_number", { number: index + 1 })
        return (
          <TextField
            key={index}
            multiline
            isLabelHidden
            label={label}
            placeholder={label}
            minHeight={QUESTION_MIN_HEIGHT}
            value={question}
            onChangeText={(text) => changeQuestion(index, text)}
            error={formState.errors.questions?.[index]?.message}
            trailing={
              <IconButton
                icon={X}
                size={18}
                color="muted"
                label={t("remove_item", { name: label })}
                onPress={() => removeQuestion(index)}
                className="-me-3"
              />
            }
          />
        )
      })}
      {questions.length < POST_LIMITS.questionCount && (
        <Button
          variant="tinted"
          size="medium"
          icon={Plus}
          label={t("add_question")}
          onPress={() => field.onChange([...questions, ""])}
        />
      )}
    </View>
  )
}

export default QuestionFields

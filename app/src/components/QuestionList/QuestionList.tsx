import { View } from "react-native"
import Text from "#components/Text/Text.tsx"

interface QuestionListProps {
  questions: readonly string[]
  answers?: readonly string[]
}

const QuestionList = ({ questions, answers }: QuestionListProps) => (
  <View className="gap-2.5">
    {questions.map((question, index) => (
      <View key={index} className="flex-row items-start gap-2.5">
        <View className="min-h-[22px] min-w-[22px] justify-center rounded-full bg-brand-tint">
          <Text variant="caption" weight="semibold" color="brand" align="center">
            {String(index + 1)}
          </Text>
        </View>
        <View className="flex-1">
          <Text isUserText align="start" variant="small" color={answers ? "muted" : "ink"}>
            {question}
          </Text>
          {answers && (
            <Text isUserText align="start" variant="small" weight="medium">
              {answers[index]}
            </Text>
          )}
        </View>
      </View>
    ))}
  </View>
)

export default QuestionList

import type { AnswerFeedback, Language } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import Paragraphs from "#components/Paragraphs/Paragraphs.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import type { ColorName, Tone } from "#theme/tokens.ts"

const VERDICT_TONES: Record<AnswerFeedback["verdict"], Tone> = {
  strong: "success",
  fair: "neutral",
  unrated: "neutral",
  vague: "warning",
  risky: "warning",
  off_topic: "warning",
  unanswered: "warning",
  unreadable: "warning",
}

interface FeedbackCardProps {
  position: number
  feedback: AnswerFeedback
  answer: string
  language: Language
}

const FeedbackCard = ({ position, feedback, answer, language }: FeedbackCardProps) => {
  const { t } = useTranslation("practice")
  const outline = useDisclosure()

  const renderPoints = (title: string, color: ColorName, points: string[]) =>
    points.length > 0 && (
      <View className="gap-1">
        <Text variant="label" color={color}>
          {title}
        </Text>
        <Paragraphs
          text={points.map((point) => `• ${point.replaceAll("\n", " ")}`).join("\n")}
          textLanguage={language}
        />
      </View>
    )

  return (
    <Card testID="feedback-card" variant="outline" className="gap-3">
      <View className="flex-row items-center justify-between">
        <Text variant="caption" weight="semibold" color="brand">
          {t("question_number", { position })}
        </Text>
        <Tag tone={VERDICT_TONES[feedback.verdict]} label={t(`verdict_${feedback.verdict}`)} />
      </View>
      <Text variant="cardTitle" isUserText>
        {feedback.q}
      </Text>
      <Card variant="wash" padding="compact">
        <Text variant="small" isUserText selectable>
          {answer}
        </Text>
      </Card>
      {renderPoints(t("strengths"), "success", feedback.strengths)}
      {renderPoints(t("improve"), "warning", feedback.improve)}
      {outline.isOpen ? (
        renderPoints(t("outline"), "ink", feedback.outline)
      ) : (
        <Button variant="tinted" size="medium" label={t("show_outline")} onPress={outline.open} />
      )}
    </Card>
  )
}

export default FeedbackCard

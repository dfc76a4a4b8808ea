import { detectMainScript, type Language } from "@sekka/contract"
import clsx from "clsx"
import { View } from "react-native"
import Text, { type TextProps } from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

const BULLET = "• "
const MAX_HEADING_LENGTH = 32

const isHeading = (line: string, nextLine = "") =>
  line.length <= MAX_HEADING_LENGTH && nextLine.startsWith(BULLET)

interface ParagraphsProps {
  text: string
  /** The text's language, where it is known. Otherwise each paragraph goes by its main script. */
  textLanguage?: Language | null
}

const Paragraph = ({ text, textLanguage }: ParagraphsProps) => {
  const { language } = useLanguage()
  const script = textLanguage ?? detectMainScript(text) ?? language
  const isOppositeDirection = script !== language
  const textProps: TextProps = {
    align: isOppositeDirection ? "end" : "start",
    style: { writingDirection: script === "ar" ? "rtl" : "ltr" },
  }
  const lines = text.split("\n")

  return (
    <View className="gap-1">
      {lines.map((line, index) =>
        line.startsWith(BULLET) ? (
          <View
            key={index}
            className={clsx("gap-2", isOppositeDirection ? "flex-row-reverse" : "flex-row")}
          >
            <Text aria-hidden color="brand" weight="bold">
              •
            </Text>
            <Text {...textProps} selectable className="flex-1">
              {line.slice(BULLET.length)}
            </Text>
          </View>
        ) : (
          <Text
            key={index}
            {...textProps}
            selectable
            weight={isHeading(line, lines[index + 1]) ? "semibold" : undefined}
          >
            {line}
          </Text>
        ),
      )}
    </View>
  )
}

/** Plain text with paragraphs and "• " lists, laid out in the text's own direction. */
const Paragraphs = ({ text, textLanguage }: ParagraphsProps) => (
  <View className="gap-3">
    {text.split(/\n{2,}/).map((paragraph, index) => (
      <Paragraph key={index} text={paragraph} textLanguage={textLanguage} />
    ))}
  </View>
)

export default Paragraphs

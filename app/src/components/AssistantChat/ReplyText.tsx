import type { Language, ThreadMessage } from "@sekka/contract"
import { View } from "react-native"
import Paragraphs from "#components/Paragraphs/Paragraphs.tsx"
import ReportButton from "#components/ReportButton/ReportButton.tsx"

interface ReplyTextProps {
  message: ThreadMessage
  textLanguage?: Language | null
}

const ReplyText = ({ message: { id, text }, textLanguage }: ReplyTextProps) => (
  <View className="flex-row items-start">
    <View className="flex-1">
      <Paragraphs text={text} textLanguage={textLanguage} />
    </View>
    <ReportButton key={id} item={{ type: "coach_reply", id }} className="-my-2.5 -me-3.5 -ms-1.5" />
  </View>
)

export default ReplyText

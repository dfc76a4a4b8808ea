import type { ChatMessage, Conversation } from "@sekka/contract"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Chip from "#components/Chip/Chip.tsx"
import Composer from "#components/Composer/Composer.tsx"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { useMessageComposer } from "#services/chat/useMessageComposer.ts"
import { useTypingSignal } from "#services/chat/useTyping.ts"

interface ChatComposerProps {
  conversation: Conversation
  messages: ChatMessage[]
}

const ChatComposer = ({ conversation, messages }: ChatComposerProps) => {
  const { t } = useTranslation("chat")
  const { id, role, service } = conversation
  const isOnline = useIsOnline()
  const { text, changeText, sendText, isSending, error, dismissError } = useMessageComposer(
    id,
    messages,
  )
  const signalTyping = useTypingSignal(id)

  const opener =
    role === "hirer" && service
      ? t("opener_service", { service: service.name })
      : t(`opener_${role}`)
  // The hirer's opener asks about availability, which an applicant has already answered.
  const isPeerApplicant = role === "hirer" && conversation.job_id !== null
  const hasOpener =
    !isPeerApplicant && conversation.last_message === null && text === "" && !isSending

  const handleChangeText = (nextText: string) => {
    changeText(nextText)
    if (nextText !== "") signalTyping()
  }

  return (
    <View>
      <View className="px-4">
        {error && <Banner tone="error" message={error.message} onDismiss={dismissError} />}
        {!error && !isOnline && <Banner icon={WifiOff} message={t("offline_notice")} />}
        {hasOpener && (
          <View className="flex-row">
            <Chip label={opener} onPress={() => changeText(opener)} />
          </View>
        )}
      </View>
      <Composer
        placeholder={t("write_message")}
        value={text}
        isSending={isSending}
        onChangeText={handleChangeText}
        onSend={sendText}
      />
    </View>
  )
}

export default ChatComposer

import { hasAgreedDeal, type Conversation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ApplicationIntro from "#components/ApplicationIntro/ApplicationIntro.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Text from "#components/Text/Text.tsx"
import { usePersonName } from "#services/chat/usePersonName.ts"

/** Shown before the first message. */
const ChatIntro = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const { givenName } = usePersonName(conversation.peer)
  return (
    <View className="px-4 py-5">
      <View className="items-center gap-1 px-4">
        <PersonAvatar person={conversation.peer} size={56} />
        <Text variant="cardTitle" align="center" className="mt-1">
          {t("intro_title", { name: givenName })}
        </Text>
        {!hasAgreedDeal(conversation.deal_state) && (
          <Text variant="caption" color="muted" align="center">
            {t("intro_message")}
          </Text>
        )}
      </View>
      {conversation.job_id !== null && <ApplicationIntro conversationId={conversation.id} />}
    </View>
  )
}

export default ChatIntro

import { useNavigation } from "@react-navigation/native"
import type { Conversation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { usePersonName } from "#services/chat/usePersonName.ts"
import { useIsPeerTyping } from "#services/chat/useTyping.ts"
import ChatMenu from "./ChatMenu.tsx"

const ChatHeader = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const { peer, role } = conversation
  const { fullName } = usePersonName(peer)
  const isPeerTyping = useIsPeerTyping(conversation)
  const subtitle = isPeerTyping
    ? t("typing")
    : (conversation.job_title ?? conversation.service?.name)

  // A hirer has no profile; their reviews are what a freelancer wants to know.
  const handleOpenPeer = () =>
    role === "hirer"
      ? navigation.navigate("FreelancerProfile", { userId: peer.id })
      : navigation.navigate("Reviews", { userId: peer.id, role: "hirer" })

  return (
    <ScreenHeader
      hasDivider
      trailing={<ChatMenu conversation={conversation} onOpenPeer={handleOpenPeer} />}
    >
      <Pressable
        role="button"
        disabled={conversation.is_read_only}
        onPress={handleOpenPeer}
        className="-ms-2 min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <PersonAvatar person={peer} size={38} />
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={1}>
            {fullName}
          </Text>
          {subtitle !== undefined && (
            <Text
              isUserText
              variant="caption"
              color={isPeerTyping ? "success" : "muted"}
              align="start"
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
    </ScreenHeader>
  )
}

export default ChatHeader

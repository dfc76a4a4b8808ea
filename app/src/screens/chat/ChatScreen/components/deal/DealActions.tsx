import { useNavigation } from "@react-navigation/native"
import { parseEgyptianMobile, type Conversation } from "@sekka/contract"
import type { LucideIcon } from "lucide-react-native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import Repeat from "lucide-react-native/icons/repeat"
import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useOpenLink } from "#hooks/useOpenLink.ts"
import { getCallUrl, getWhatsAppUrl } from "#services/chat/contactLinks.ts"
import { canTakeDealAction } from "#services/chat/useDealMutation.ts"
import { useRenewConversation } from "#services/chat/useStartConversation.ts"
import { useOpenDealSheet } from "./dealSheets.ts"

interface ActionProps {
  icon: LucideIcon
  label: string
  isPrimary?: boolean
  onPress: () => void
}

const Action = ({ icon, label, isPrimary = false, onPress }: ActionProps) => {
  const color = isPrimary ? "brand" : "ink"
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 shrink grow flex-row items-center justify-center gap-1.5 px-1 active:bg-hairline"
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  )
}

/** The next steps of an agreed or finished deal. */
const DealActions = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const openSheet = useOpenDealSheet()
  const openLink = useOpenLink()
  const renewal = useRenewConversation()
  const { id, own_review: ownReview } = conversation
  const phone = conversation.contacts?.phone_e164 ?? null
  const mobile = phone && parseEgyptianMobile(phone)

  if (canTakeDealAction(conversation, "finish"))
    return (
      <View className="flex-row bg-wash">
        {phone !== null && (
          <Action icon={Phone} label={t("call")} onPress={() => openLink(getCallUrl(phone))} />
        )}
        {mobile !== null && (
          <Action
            icon={MessageCircle}
            label={t("whatsapp")}
            onPress={() => openLink(getWhatsAppUrl(mobile))}
          />
        )}
        <Action
          isPrimary
          icon={CircleCheck}
          label={t("mark_finished")}
          onPress={() => openSheet("finish")}
        />
      </View>
    )

  return (
    <View className="flex-row bg-wash">
      <Action
        isPrimary={!ownReview}
        icon={Star}
        label={t(ownReview ? "your_review" : "leave_review")}
        onPress={() => navigation.navigate("Review", { conversationId: id })}
      />
      {!conversation.is_read_only && (
        <Action
          icon={Repeat}
          label={t("work_again")}
          onPress={() => renewal.mutate({ params: { id } })}
        />
      )}
    </View>
  )
}

export default DealActions

import { useNavigation } from "@react-navigation/native"
import type { Conversation } from "@sekka/contract"
import { compact } from "es-toolkit"
import Briefcase from "lucide-react-native/icons/briefcase"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Star from "lucide-react-native/icons/star"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSafetyMenu } from "#components/ReportSheet/useSafetyMenu.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"

interface ChatMenuProps {
  conversation: Conversation
  onOpenPeer: () => void
}

const ChatMenu = ({ conversation, onOpenPeer }: ChatMenuProps) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const menu = useDisclosure()
  const { id, peer, role, job_id: jobId } = conversation
  const { fullName } = usePersonName(peer)
  const isPeerVisible = !conversation.is_read_only
  const { safetyItems, safetySheets } = useSafetyMenu({
    item: { type: "chat", id },
    person: isPeerVisible ? peer : null,
  })

  const items = compact([
    isPeerVisible && {
      icon: UserRound,
      label: t(role === "hirer" ? "view_profile" : "reviews_as_hirer"),
      onPress: onOpenPeer,
    },
    isPeerVisible &&
      jobId !== null && {
        icon: Briefcase,
        label: t("view_job"),
        onPress: () => navigation.navigate("JobDetail", { jobId }),
      },
    {
      icon: Star,
      label: t(conversation.own_review ? "your_review" : "leave_review"),
      onPress: () => navigation.navigate("Review", { conversationId: id }),
    },
    ...safetyItems,
  ])

  return (
    <>
      <IconButton icon={Ellipsis} label={t("more_options")} onPress={menu.open} />
      <MenuSheet isOpen={menu.isOpen} onClose={menu.close} title={fullName} items={items} />
      {safetySheets}
    </>
  )
}

export default ChatMenu

import { useNavigation } from "@react-navigation/native"
import type { Conversation } from "@sekka/contract"
import { compact } from "es-toolkit"
import Ban from "lucide-react-native/icons/ban"
import Briefcase from "lucide-react-native/icons/briefcase"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Star from "lucide-react-native/icons/star"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"
import BlockSheet from "#components/BlockSheet/BlockSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"

interface ChatMenuProps {
  conversation: Conversation
  onOpenPeer: () => void
}

const ChatMenu = ({ conversation, onOpenPeer }: ChatMenuProps) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const sheets = useSheetGroup<"menu" | "block">()
  const { id, peer, role, job_id: jobId } = conversation
  const { fullName } = usePersonName(peer)
  const isPeerVisible = !conversation.is_read_only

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
    isPeerVisible && {
      icon: Ban,
      label: t("block"),
      isDestructive: true,
      onPress: () => sheets.open("block"),
    },
  ])

  return (
    <>
      <IconButton icon={Ellipsis} label={t("more_options")} onPress={() => sheets.open("menu")} />
      <MenuSheet {...sheets.getProps("menu")} title={fullName} items={items} />
      <BlockSheet {...sheets.getProps("block")} person={peer} />
    </>
  )
}

export default ChatMenu

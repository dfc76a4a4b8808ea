import type { Conversation } from "@sekka/contract"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import { usePersonName } from "#services/chat/usePersonName.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useOpenDealSheet } from "./dealSheets.ts"

/** Asks for a number when the person has a running deal and no contact to show for it. */
const AddPhonePrompt = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const openSheet = useOpenDealSheet()
  const user = useCurrentUser()
  const { givenName } = usePersonName(conversation.peer)
  const hasContact = user.phone_e164 !== null || user.socials.length > 0
  if (hasContact || conversation.deal_state !== "agreed" || conversation.is_read_only) return null

  return (
    <Banner
      tone="warning"
      icon={Phone}
      message={t("add_phone_prompt", { name: givenName })}
      action={{ label: t("add"), onPress: () => openSheet("phone") }}
    />
  )
}

export default AddPhonePrompt

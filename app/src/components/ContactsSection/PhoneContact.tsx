import { parseEgyptianMobile } from "@sekka/contract"
import Copy from "lucide-react-native/icons/copy"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useOpenLink } from "#hooks/useOpenLink.ts"
import { getCallUrl, getWhatsAppUrl } from "#services/chat/contactLinks.ts"
import { usePorts } from "#services/ServicesContext.ts"
import { formatIdentifier } from "#utils/formatIdentifier.ts"

const PhoneContact = ({ phone }: { phone: string }) => {
  const { t } = useTranslation("chat")
  const { clipboard } = usePorts()
  const openLink = useOpenLink()

  const handleCopy = async () => {
    await clipboard.copyText(phone)
    showToast(t("copied"))
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Text variant="header" className="flex-1">
          {formatIdentifier(phone)}
        </Text>
        <IconButton
          icon={Copy}
          size={18}
          color="muted"
          label={t("copy_number")}
          onPress={handleCopy}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          size="medium"
          icon={Phone}
          label={t("call")}
          className="flex-1"
          onPress={() => openLink(getCallUrl(phone))}
        />
        {parseEgyptianMobile(phone) !== null && (
          <Button
            variant="outline"
            size="medium"
            icon={MessageCircle}
            label={t("whatsapp")}
            className="flex-1"
            onPress={() => openLink(getWhatsAppUrl(phone))}
          />
        )}
      </View>
    </View>
  )
}

export default PhoneContact

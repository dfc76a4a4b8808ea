import type { ContactDetails } from "@sekka/contract"
import Link from "lucide-react-native/icons/link"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { useOpenLink } from "#hooks/useOpenLink.ts"
import PhoneContact from "./PhoneContact.tsx"

interface ContactsSectionProps {
  /** Null until the two have agreed a deal. */
  contacts: ContactDetails | null
}

const ContactsSection = ({ contacts }: ContactsSectionProps) => {
  const { t } = useTranslation("chat")
  const openLink = useOpenLink()

  if (!contacts)
    return (
      <View className="flex-row items-center gap-2">
        <Icon icon={Lock} size={16} color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {t("contacts_locked")}
        </Text>
      </View>
    )

  const { phone_e164: phone, socials } = contacts
  return (
    <View className="gap-1">
      <SectionHeader title={t("contacts")} />
      {phone !== null && <PhoneContact phone={phone} />}
      {socials.map((url) => (
        <ListRow
          key={url}
          icon={Link}
          label={url.replace(/^https?:\/\/(www\.)?/, "")}
          onPress={() => openLink(url)}
        />
      ))}
      {phone === null && socials.length === 0 && (
        <Text variant="small" color="muted">
          {t("contacts_missing")}
        </Text>
      )}
    </View>
  )
}

export default ContactsSection

import { useNavigation } from "@react-navigation/native"
import { GOVERNORATE_NAMES } from "@sekka/contract"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconButton from "#components/IconButton/IconButton.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useOwnProfile } from "#services/freelancers/useOwnProfile.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

const AccountHeading = () => {
  const { t } = useTranslation("account")
  const { language } = useLanguage()
  const navigation = useNavigation()
  const { name, city, role_flags: roles } = useCurrentUser()
  const photo = useOwnProfile().data?.photo ?? null
  const facts = [
    ...(city ? [GOVERNORATE_NAMES[city][language]] : []),
    ...roles.map((role) => t(`role_${role}`)),
  ]

  return (
    <View className="flex-row items-center gap-3">
      <PersonAvatar person={{ name, photo }} size={60} />
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {facts.join(" · ")}
        </Text>
      </View>
      <IconButton
        variant="outline"
        icon={Pencil}
        size={18}
        label={t("details_edit")}
        onPress={() => navigation.navigate("AccountDetails")}
      />
    </View>
  )
}

export default AccountHeading

import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Store from "lucide-react-native/icons/store"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"
import { assessProfile, getProfileStatus } from "#services/freelancers/profileStatus.ts"
import { useOwnProfile } from "#services/freelancers/useOwnProfile.ts"
import ProfileStatusTag from "./ProfileStatusTag.tsx"

/** Opens the profile editor, and shows whether the profile is live and what it lacks most. */
const OwnProfileCard = () => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const { data: profile } = useOwnProfile()
  const isEmpty = profile !== undefined && getProfileStatus(profile) === "empty"
  const nextHint = profile?.published ? assessProfile(profile).hints[0] : undefined

  return (
    <Card
      onPress={() => navigation.navigate("ProfileEditor")}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={Store} size={44} />
      <View className="flex-1 items-start gap-1">
        <Text variant="cardTitle">{t(isEmpty ? "create_profile" : "own_profile")}</Text>
        {isEmpty && (
          <Text variant="small" color="muted">
            {t("create_profile_hint")}
          </Text>
        )}
        {profile && !isEmpty && <ProfileStatusTag profile={profile} />}
        {nextHint && (
          <Text variant="caption" color="muted">
            {t(`hint_${nextHint}`)}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} isMirrored size={18} color="muted" />
    </Card>
  )
}

export default OwnProfileCard

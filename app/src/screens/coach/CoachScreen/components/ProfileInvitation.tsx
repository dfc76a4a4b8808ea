import { useNavigation } from "@react-navigation/native"
import Store from "lucide-react-native/icons/store"
import { useTranslation } from "react-i18next"
import QuickAction from "#components/AssistantChat/QuickAction.tsx"
import { getProfileStatus } from "#services/freelancers/profileStatus.ts"
import { useOwnProfile } from "#services/freelancers/useOwnProfile.ts"

/** Leads someone who has no freelancer profile to its guided setup. */
const ProfileInvitation = () => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const { data: profile } = useOwnProfile()
  if (!profile || getProfileStatus(profile) !== "empty") return null

  return (
    <QuickAction
      icon={Store}
      title={t("create_profile")}
      description={t("create_profile_hint")}
      onPress={() => navigation.navigate("ProfileEditor")}
    />
  )
}

export default ProfileInvitation

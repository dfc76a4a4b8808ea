import { useNavigation } from "@react-navigation/native"
import type { FreelancerProfile } from "@sekka/contract"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import ProfileView from "../../components/ProfileView/ProfileView.tsx"
import RateFooter from "../../components/RateFooter.tsx"
import ProfileMenu from "./ProfileMenu.tsx"

const PublishedProfile = ({ profile }: { profile: FreelancerProfile }) => {
  const { user_id: userId, name } = profile
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const isOwnProfile = useCurrentUser().id === userId

  const editAction = {
    icon: Pencil,
    label: t("edit_profile"),
    onPress: () => navigation.navigate("ProfileEditor"),
  }
  return (
    <ProfileView
      profile={profile}
      action={!isOwnProfile && <ProfileMenu person={{ id: userId, name }} />}
      footer={isOwnProfile && <RateFooter profile={profile} action={editAction} />}
    />
  )
}

export default PublishedProfile

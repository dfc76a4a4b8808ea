import { useNavigation } from "@react-navigation/native"
import type { FreelancerProfile, Service } from "@sekka/contract"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import ContactsSection from "#components/ContactsSection/ContactsSection.tsx"
import ReviewsSection from "#components/ReviewsSection/ReviewsSection.tsx"
import { useStartConversation } from "#services/chat/useStartConversation.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import ProfileView from "../../components/ProfileView/ProfileView.tsx"
import RateFooter from "../../components/RateFooter.tsx"
import ProfileMenu from "./ProfileMenu.tsx"

const PublishedProfile = ({ profile }: { profile: FreelancerProfile }) => {
  const { user_id: userId, name, phone_e164: phone = null, socials } = profile
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const isOwnProfile = useCurrentUser().id === userId
  const { startConversation, isStarting } = useStartConversation(userId)

  const handleServicePress = (service: Service) => startConversation(service.name)
  const mainAction = isOwnProfile
    ? {
        icon: Pencil,
        label: t("edit_profile"),
        onPress: () => navigation.navigate("ProfileEditor"),
      }
    : {
        icon: MessageCircle,
        label: t("message"),
        isLoading: isStarting,
        onPress: () => startConversation(),
      }

  return (
    <ProfileView
      profile={profile}
      action={!isOwnProfile && <ProfileMenu person={{ id: userId, name }} />}
      footer={<RateFooter profile={profile} action={mainAction} />}
      onServicePress={isOwnProfile ? undefined : handleServicePress}
    >
      <ContactsSection contacts={socials ? { phone_e164: phone, socials } : null} />
      {profile.review_count > 0 && <ReviewsSection userId={userId} role="freelancer" />}
    </ProfileView>
  )
}

export default PublishedProfile

import { useNavigation } from "@react-navigation/native"
import type { OwnProfile } from "@sekka/contract"
import Eye from "lucide-react-native/icons/eye"
import { useTranslation } from "react-i18next"
import ContactsSection from "#components/ContactsSection/ContactsSection.tsx"
import Tag from "#components/Tag/Tag.tsx"
import { useProfileDraft } from "#services/freelancers/useProfileDraft.ts"
import OwnProfileLoader from "../components/OwnProfileLoader.tsx"
import ProfileView from "../components/ProfileView/ProfileView.tsx"
import RateFooter from "../components/RateFooter.tsx"

const DraftPreview = ({ profile }: { profile: OwnProfile }) => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const { editedProfile } = useProfileDraft(profile)
  return (
    <ProfileView
      profile={editedProfile}
      action={<Tag icon={Eye} label={t("preview")} />}
      footer={
        <RateFooter
          profile={editedProfile}
          action={{
            variant: "tinted",
            label: t("keep_editing"),
            onPress: () => navigation.goBack(),
          }}
        />
      }
    >
      <ContactsSection contacts={null} />
    </ProfileView>
  )
}

const ProfilePreviewScreen = () => (
  <OwnProfileLoader>{(profile) => <DraftPreview profile={profile} />}</OwnProfileLoader>
)

export default ProfilePreviewScreen

import { useNavigation } from "@react-navigation/native"
import type { OwnProfile } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import { getProfileStatus } from "#services/freelancers/profileStatus.ts"
import OwnProfileLoader from "../components/OwnProfileLoader.tsx"
import FullEditor from "./components/FullEditor.tsx"
import GuidedSetup from "./components/GuidedSetup.tsx"
import { useProfileEditor } from "./useProfileEditor.ts"

const Editor = ({ profile }: { profile: OwnProfile }) => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const editor = useProfileEditor(profile, (savedProfile) => {
    // Publishing stays on the screen, which then shows what would strengthen the profile.
    const isNewlyPublished = savedProfile.published && !profile.published
    showToast(t(isNewlyPublished ? "published_toast" : "saved_toast"), { tone: "success" })
    if (!isNewlyPublished && navigation.isFocused()) navigation.goBack()
  })
  return getProfileStatus(profile) === "empty" ? (
    <GuidedSetup editor={editor} />
  ) : (
    <FullEditor profile={profile} editor={editor} />
  )
}

const ProfileEditorScreen = () => (
  <OwnProfileLoader>{(profile) => <Editor profile={profile} />}</OwnProfileLoader>
)

export default ProfileEditorScreen

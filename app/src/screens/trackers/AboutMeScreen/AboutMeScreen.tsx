import { useTranslation } from "react-i18next"
import PendingScreen from "#components/PendingScreen/PendingScreen.tsx"
import FormSkeleton from "#components/Skeleton/FormSkeleton.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useAboutMe } from "#services/trackers/useAboutMe.ts"
import AboutMeForm from "./components/AboutMeForm.tsx"

const AboutMeScreen = ({ navigation }: StackScreenProps<"AboutMe">) => {
  const { t } = useTranslation("trackers")
  const query = useAboutMe()
  if (!query.data)
    return <PendingScreen title={t("about_title")} query={query} skeleton={<FormSkeleton />} />

  const handleSaved = () => {
    showToast(t("about_saved"))
    if (navigation.isFocused()) navigation.goBack()
  }

  // The key reloads the form when a fetch replaces the cached copy. Typed text survives as a draft.
  return <AboutMeForm key={JSON.stringify(query.data)} aboutMe={query.data} onSaved={handleSaved} />
}

export default AboutMeScreen

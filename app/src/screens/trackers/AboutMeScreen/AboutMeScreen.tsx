import { useTranslation } from "react-i18next"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useAboutMe } from "#services/trackers/useAboutMe.ts"
import AboutMeForm from "./components/AboutMeForm.tsx"

const SKELETON = (
  <SkeletonGroup className="gap-6 p-4">
    <Skeleton shape="tile" className="h-16" />
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-28" />
  </SkeletonGroup>
)

const AboutMeScreen = ({ navigation }: StackScreenProps<"AboutMe">) => {
  const { t } = useTranslation("trackers")
  const query = useAboutMe()
  const header = <ScreenHeader title={t("about_title")} />

  const handleSaved = () => {
    showToast(t("about_saved"))
    navigation.goBack()
  }

  // The key reloads the form when a fetch replaces the cached copy. Typed text survives as a draft.
  if (query.data)
    return (
      <AboutMeForm
        key={JSON.stringify(query.data)}
        header={header}
        aboutMe={query.data}
        onSaved={handleSaved}
      />
    )
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  )
}

export default AboutMeScreen

import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import PendingScreen from "#components/PendingScreen/PendingScreen.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useFreelancer } from "#services/freelancers/useFreelancer.ts"
import ProfileSkeleton from "../components/ProfileSkeleton.tsx"
import PublishedProfile from "./components/PublishedProfile.tsx"

const FreelancerProfileScreen = ({ route, navigation }: StackScreenProps<"FreelancerProfile">) => {
  const { t } = useTranslation("freelancers")
  const query = useFreelancer(route.params.userId)

  // A cached copy must not outlive a pause, a suspension or a block.
  if (query.error?.status === 404) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="people"
          title={t("unavailable_title")}
          message={t("unavailable_message")}
          action={{
            label: t("browse_others"),
            onPress: () => navigation.popTo("Tabs", { screen: "Browse" }),
          }}
        />
      </Screen>
    )
  }
  if (query.data) return <PublishedProfile profile={query.data} />
  return <PendingScreen query={query} skeleton={<ProfileSkeleton />} />
}

export default FreelancerProfileScreen

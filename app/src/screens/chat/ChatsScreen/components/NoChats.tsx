import { useNavigation } from "@react-navigation/native"
import Search from "lucide-react-native/icons/search"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import { useActiveRole } from "#services/session/useActiveRole.ts"

const NEXT_STEPS = {
  hirer: { labelKey: "browse_freelancers", icon: Users, screen: "Browse" },
  seeker: { labelKey: "browse_jobs", icon: Search, screen: "Jobs" },
} as const

const NoChats = () => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const { activeRole } = useActiveRole()
  const { labelKey, icon, screen } = NEXT_STEPS[activeRole]

  return (
    <EmptyState
      illustration="chat"
      title={t("empty_title")}
      message={t(`empty_${activeRole}`)}
      action={{ label: t(labelKey), icon, onPress: () => navigation.navigate("Tabs", { screen }) }}
    />
  )
}

export default NoChats

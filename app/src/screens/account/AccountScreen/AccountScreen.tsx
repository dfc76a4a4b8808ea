import Ban from "lucide-react-native/icons/ban"
import Bell from "lucide-react-native/icons/bell"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import Phone from "lucide-react-native/icons/phone"
import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import LanguageSwitch from "#components/LanguageSwitch/LanguageSwitch.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import OwnProfileCard from "#components/OwnProfileCard/OwnProfileCard.tsx"
import Screen from "#components/Screen/Screen.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import Text from "#components/Text/Text.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import manifest from "../../../../package.json"
import DeleteAccountRow from "../components/DeleteAccountRow.tsx"
import DownloadDataRow from "../components/DownloadDataRow.tsx"
import HelpRows from "../components/HelpRows.tsx"
import RowGroup from "../components/RowGroup.tsx"
import SignOutRows from "../components/SignOutRows.tsx"
import AccountHeading from "./components/AccountHeading.tsx"
import ModerationCard from "./components/ModerationCard.tsx"

const SETTINGS_ROWS = [
  { key: "about_me", icon: GraduationCap, route: "AboutMe" },
  { key: "contacts", icon: Phone, route: "ContactDetails" },
  { key: "searches", icon: Search, route: "SavedSearches" },
  { key: "notifications", icon: Bell, route: "NotificationSettings" },
] as const

const AccountScreen = ({ navigation }: TabScreenProps<"Account">) => {
  const { t } = useTranslation("account")
  const isModerator = useCurrentUser().role_flags.includes("moderator")

  return (
    <Screen isScrollable contentClassName="gap-6">
      <View className="gap-3">
        <AccountHeading />
        {isModerator && <ModerationCard />}
        <OwnProfileCard />
      </View>
      <RowGroup title={t("section_settings")}>
        {SETTINGS_ROWS.map(({ key, icon, route }, index) => (
          <ListRow
            key={key}
            icon={icon}
            label={t(key)}
            description={t(`${key}_hint`)}
            hasDivider={index < SETTINGS_ROWS.length - 1}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
      <View className="gap-2">
        <SectionHeader title={t("section_language")} />
        <LanguageSwitch />
      </View>
      <RowGroup title={t("section_safety")}>
        <ListRow
          hasDivider
          icon={Ban}
          label={t("blocked_title")}
          onPress={() => navigation.navigate("BlockedPeople")}
        />
        <DownloadDataRow />
        <DeleteAccountRow />
      </RowGroup>
      <RowGroup title={t("section_help")}>
        <HelpRows />
      </RowGroup>
      <RowGroup>
        <SignOutRows />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {t("version", { version: manifest.version })}
      </Text>
    </Screen>
  )
}

export default AccountScreen

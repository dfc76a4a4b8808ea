import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Search from "lucide-react-native/icons/search"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useTranslation } from "react-i18next"
import Card from "#components/Card/Card.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import DigestHourRow from "./components/DigestHourRow.tsx"
import EmailCard from "./components/EmailCard.tsx"
import NotificationSwitch from "./components/NotificationSwitch.tsx"

const NotificationSettingsScreen = ({ navigation }: StackScreenProps<"NotificationSettings">) => {
  const { t } = useTranslation("notifications")
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("settings_title")} />}
      contentClassName="gap-3"
    >
      <Card variant="outline" padding="none" className="px-4">
        <NotificationSwitch
          hasDivider
          field="digest_on"
          icon={BriefcaseBusiness}
          label={t("digest_switch")}
          description={t("digest_switch_hint")}
        />
        <DigestHourRow />
        <ListRow
          hasDivider
          icon={Search}
          label={t("searches_title")}
          onPress={() => navigation.navigate("SavedSearches")}
        />
        <ListRow
          icon={CalendarDays}
          label={t("history_title")}
          onPress={() => navigation.navigate("DigestHistory")}
        />
      </Card>
      <Card variant="outline" padding="none" className="px-4">
        <NotificationSwitch
          hasDivider
          field="checkins_consent"
          icon={Sparkles}
          label={t("checkins_switch")}
          description={t("checkins_switch_hint")}
        />
        <NotificationSwitch
          field="chat_notifications_on"
          icon={MessageCircle}
          label={t("chat_switch")}
          description={t("chat_switch_hint")}
        />
      </Card>
      <EmailCard />
    </Screen>
  )
}

export default NotificationSettingsScreen

import LogOut from "lucide-react-native/icons/log-out"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import LanguageSwitch from "#components/LanguageSwitch/LanguageSwitch.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import Screen from "#components/Screen/Screen.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

const AccountScreen = () => {
  const { t } = useTranslation("account")
  const { signOut } = useServices()
  const user = useCurrentUser()
  const signOutSheet = useDisclosure()

  return (
    <Screen isScrollable contentClassName="gap-4">
      <Text role="heading" variant="title">
        {user.name}
      </Text>
      <LanguageSwitch />
      <ListRow isDestructive icon={LogOut} label={t("sign_out")} onPress={signOutSheet.open} />
      <ConfirmSheet
        isOpen={signOutSheet.isOpen}
        onClose={signOutSheet.close}
        title={t("sign_out_title")}
        message={t("sign_out_message")}
        confirmLabel={t("sign_out")}
        onConfirm={signOut}
      />
    </Screen>
  )
}

export default AccountScreen

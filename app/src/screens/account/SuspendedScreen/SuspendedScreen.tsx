import { useQueryClient } from "@tanstack/react-query"
import Ban from "lucide-react-native/icons/ban"
import { useTranslation } from "react-i18next"
import Card from "#components/Card/Card.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import Screen from "#components/Screen/Screen.tsx"
import Text from "#components/Text/Text.tsx"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import DeleteAccountRow from "../components/DeleteAccountRow.tsx"
import DownloadDataRow from "../components/DownloadDataRow.tsx"
import HelpRows from "../components/HelpRows.tsx"
import RowGroup from "../components/RowGroup.tsx"
import SignOutRows from "../components/SignOutRows.tsx"

const SuspendedScreen = () => {
  const { t } = useTranslation("account")
  const queryClient = useQueryClient()
  const user = useCurrentUser()
  return (
    <Screen
      isScrollable
      onRefresh={() => queryClient.refetchQueries({ queryKey: getQueryKey("getMe", {}) })}
      contentClassName="gap-3"
    >
      <EmptyState
        illustration="error"
        icon={Ban}
        title={t("suspended_title")}
        message={t("suspended_message")}
      />
      <Card variant="tinted" className="gap-1">
        <Text variant="label" color="brand">
          {t("suspended_reason")}
        </Text>
        <Text isUserText selectable>
          {user.suspension_reason}
        </Text>
      </Card>
      <RowGroup>
        <HelpRows />
      </RowGroup>
      <RowGroup>
        <DownloadDataRow />
        <DeleteAccountRow />
      </RowGroup>
      <RowGroup>
        <SignOutRows />
      </RowGroup>
    </Screen>
  )
}

export default SuspendedScreen

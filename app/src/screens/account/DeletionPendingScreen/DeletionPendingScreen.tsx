import { useQueryClient } from "@tanstack/react-query"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import Screen from "#components/Screen/Screen.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import DownloadDataRow from "../components/DownloadDataRow.tsx"
import RowGroup from "../components/RowGroup.tsx"
import SignOutRows from "../components/SignOutRows.tsx"

const DeletionPendingScreen = () => {
  const { t } = useTranslation("account")
  const { formatLongDate } = useFormatters()
  const queryClient = useQueryClient()
  const dueAt = useCurrentUser().deletion_due_at
  const cancellation = useApiMutation("cancelDeletion", {
    onSuccess: (user) => queryClient.setQueryData(getQueryKey("getMe", {}), user),
  })

  return (
    <Screen
      isScrollable
      contentClassName="gap-3"
      footer={
        <Button
          label={t("pending_keep")}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate({})}
        />
      }
    >
      <EmptyState
        illustration="journey"
        icon={Clock}
        title={t("pending_title")}
        message={dueAt ? t("pending_message", { date: formatLongDate(dueAt) }) : undefined}
      />
      <RowGroup>
        <DownloadDataRow />
        <SignOutRows />
      </RowGroup>
    </Screen>
  )
}

export default DeletionPendingScreen

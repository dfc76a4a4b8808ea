import LogOut from "lucide-react-native/icons/log-out"
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import Icon from "#components/Icon/Icon.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useServices } from "#services/ServicesContext.ts"

const SignOutRows = () => {
  const { t } = useTranslation("account")
  const { signOut } = useServices()
  const sheets = useSheetGroup<"thisDevice" | "allDevices">()
  const revocation = useApiMutation("deleteAllSessions", {
    isErrorHandled: true,
    onSuccess: signOut,
  })

  return (
    <>
      <ListRow
        hasDivider
        hasChevron={false}
        icon={MonitorSmartphone}
        label={t("sign_out_all")}
        onPress={() => sheets.open("allDevices")}
      />
      <ListRow
        isDestructive
        leading={<Icon icon={LogOut} isMirrored size={22} color="brand" />}
        label={t("sign_out")}
        onPress={() => sheets.open("thisDevice")}
      />
      <ConfirmSheet
        {...sheets.getProps("thisDevice")}
        title={t("sign_out_title")}
        message={t("sign_out_message")}
        confirmLabel={t("sign_out")}
        onConfirm={signOut}
      />
      <ConfirmSheet
        {...sheets.getProps("allDevices")}
        title={t("sign_out_all_title")}
        message={t("sign_out_all_message")}
        confirmLabel={t("sign_out_all")}
        isLoading={revocation.isPending}
        error={revocation.error?.message}
        onConfirm={() => revocation.mutate({})}
      />
    </>
  )
}

export default SignOutRows

import { RETENTION_DAYS } from "@sekka/contract"
import EyeOff from "lucide-react-native/icons/eye-off"
import Trash from "lucide-react-native/icons/trash"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import ExplainerRow from "#components/ExplainerRow/ExplainerRow.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useServices } from "#services/ServicesContext.ts"

const STAGES = [
  { key: "delete_now", icon: EyeOff },
  { key: "delete_grace", icon: Undo2 },
  { key: "delete_final", icon: Trash },
] as const

const DeleteAccountRow = () => {
  const { t } = useTranslation("account")
  const { signOut } = useServices()
  const sheet = useDisclosure()
  const period = t("duration_days", { count: RETENTION_DAYS.deletedAccount })
  const deletion = useApiMutation("requestDeletion", {
    isErrorHandled: true,
    onSuccess: () => {
      signOut()
      showToast(t("delete_done", { period }))
    },
  })

  return (
    <>
      <ListRow isDestructive icon={Trash} label={t("delete_account")} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("delete_title")}
        confirmLabel={t("delete_account")}
        isLoading={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate({})}
      >
        {STAGES.map(({ key, icon }) => (
          <ExplainerRow key={key} icon={icon} title={t(key, { period })} text={t(`${key}_text`)} />
        ))}
      </ConfirmSheet>
    </>
  )
}

export default DeleteAccountRow

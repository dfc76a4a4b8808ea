import type { Person } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import type { SheetControlProps } from "#components/Sheet/Sheet.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useBlockUser } from "#services/blocks/useBlocks.ts"

interface BlockSheetProps extends SheetControlProps {
  person: Pick<Person, "id" | "name">
  onBlocked?: () => void
}

/** Asks for confirmation, then blocks the person. */
const BlockSheet = ({ person, isOpen, onClose, onBlocked }: BlockSheetProps) => {
  const { t } = useTranslation("freelancers")
  const block = useBlockUser()
  const name = person.name ?? t("this_person")

  const handleClose = () => {
    if (block.isError) block.reset()
    onClose()
  }

  const handleSuccess = () => {
    onClose()
    showToast(t("block_done", { name }))
    onBlocked?.()
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t("block_title", { name })}
      message={t("block_message")}
      confirmLabel={t("block")}
      isLoading={block.isPending}
      error={block.error?.message}
      onConfirm={() => block.mutate({ body: { user_id: person.id } }, { onSuccess: handleSuccess })}
    />
  )
}

export default BlockSheet

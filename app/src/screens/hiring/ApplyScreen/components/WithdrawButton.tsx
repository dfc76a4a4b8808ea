import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useWithdrawApplication } from "#services/hiring/applications.ts"

const WithdrawButton = ({ applicationId }: { applicationId: string }) => {
  const { t } = useTranslation("hiring")
  const confirmation = useDisclosure()
  const withdrawal = useWithdrawApplication()

  const handleConfirm = () =>
    withdrawal.mutate(
      { params: { id: applicationId }, body: { status: "withdrawn" } },
      { onSuccess: confirmation.close },
    )

  return (
    <>
      <Button variant="text" size="medium" label={t("withdraw")} onPress={confirmation.open} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t("withdraw_title")}
        message={t("withdraw_message")}
        confirmLabel={t("withdraw")}
        isLoading={withdrawal.isPending}
        error={withdrawal.error?.message}
        onConfirm={handleConfirm}
      />
    </>
  )
}

export default WithdrawButton

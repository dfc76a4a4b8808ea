import type { Conversation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import type { SheetControlProps } from "#components/Sheet/Sheet.tsx"
import { useDealMutation } from "#services/chat/useDealMutation.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"

interface FinishSheetProps extends SheetControlProps {
  conversation: Conversation
}

const FinishSheet = ({ conversation, ...sheetProps }: FinishSheetProps) => {
  const { t } = useTranslation("chat")
  const { givenName } = usePersonName(conversation.peer)
  const finish = useDealMutation("finishDeal")

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t("finish_title")}
      message={t("finish_message", { name: givenName })}
      confirmLabel={t("finish_confirm")}
      isLoading={finish.isPending}
      onConfirm={() =>
        finish.mutate({ params: { id: conversation.id } }, { onSuccess: sheetProps.onClose })
      }
    />
  )
}

export default FinishSheet

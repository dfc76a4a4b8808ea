import type { Conversation } from "@sekka/contract"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import Sheet from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { useConversationApplication } from "#services/hiring/applications.ts"
import FinishSheet from "../../../components/FinishSheet.tsx"
import DealDetails from "./DealDetails.tsx"
import { DealSheetsContext, type DealSheetName } from "./dealSheets.ts"
import PhoneForm from "./PhoneForm.tsx"
import TermsForm from "./TermsForm.tsx"

interface DealSheetsProviderProps extends PropsWithChildren {
  conversation: Conversation
}

const DealSheetsProvider = ({ conversation, children }: DealSheetsProviderProps) => {
  const { t } = useTranslation("chat")
  const sheets = useSheetGroup<DealSheetName>()
  const application = useConversationApplication(conversation.id)
  const { deal, service } = conversation

  return (
    <>
      <DealSheetsContext value={sheets.open}>{children}</DealSheetsContext>
      <Sheet {...sheets.getProps("details")} title={t("deal_details")}>
        {/* A sheet renders in a portal, outside the provider above. */}
        <DealSheetsContext value={sheets.open}>
          {deal ? (
            <DealDetails conversation={conversation} deal={deal} />
          ) : (
            <Text color="muted">{t("proposal_closed")}</Text>
          )}
        </DealSheetsContext>
      </Sheet>
      <Sheet {...sheets.getProps("terms")} title={t(deal ? "change_deal_title" : "start_deal")}>
        <TermsForm
          conversation={conversation}
          suggestedPrice={(application ?? service)?.price_egp}
          onProposed={sheets.close}
        />
      </Sheet>
      <Sheet {...sheets.getProps("phone")} title={t("add_phone_title")}>
        <PhoneForm onSaved={sheets.close} />
      </Sheet>
      <FinishSheet {...sheets.getProps("finish")} conversation={conversation} />
    </>
  )
}

export default DealSheetsProvider

import type { Conversation, Deal } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import ContactsSection from "#components/ContactsSection/ContactsSection.tsx"
import Text from "#components/Text/Text.tsx"
import { canTakeDealAction } from "#services/chat/useDealMutation.ts"
import { getDealStatus } from "../../../dealStatus.ts"
import AddPhonePrompt from "./AddPhonePrompt.tsx"
import { useOpenDealSheet } from "./dealSheets.ts"
import DealSummary from "./DealSummary.tsx"
import Proposal from "./Proposal.tsx"

interface DealDetailsProps {
  conversation: Conversation
  deal: Deal
}

const DealDetails = ({ conversation, deal }: DealDetailsProps) => {
  const { t } = useTranslation("chat")
  const openSheet = useOpenDealSheet()
  if (conversation.deal_state === "proposed")
    return <Proposal conversation={conversation} deal={deal} />

  const { labelKey, tone } = getDealStatus(conversation)
  return (
    <View className="gap-4">
      <DealSummary deal={deal} tone={tone} caption={t(labelKey)} />
      <Text variant="caption" color="muted">
        {t("payment_notice")}
      </Text>
      {conversation.contacts && (
        <View className="border-t border-hairline pt-4">
          <ContactsSection contacts={conversation.contacts} />
        </View>
      )}
      <AddPhonePrompt conversation={conversation} />
      {canTakeDealAction(conversation, "finish") && (
        <Button label={t("mark_finished")} onPress={() => openSheet("finish")} />
      )}
    </View>
  )
}

export default DealDetails

import type { Conversation, Deal } from "@sekka/contract"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { canTakeDealAction, useDealMutation } from "#services/chat/useDealMutation.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"
import DealTag from "../../../components/DealTag.tsx"
import { useOpenDealSheet } from "./dealSheets.ts"
import DealSummary from "./DealSummary.tsx"

interface ProposalProps {
  conversation: Conversation
  deal: Deal
}

interface AnswerButtonProps extends ProposalProps {
  action: "agree" | "decline" | "withdraw"
}

/** Answers the version on screen, so that terms changed in the meantime are never accepted. */
const AnswerButton = ({ conversation, deal, action }: AnswerButtonProps) => {
  const { t } = useTranslation("chat")
  const { mutate, isPending } = useDealMutation(`${action}Deal`)
  if (!canTakeDealAction(conversation, action)) return null
  return (
    <Button
      size="medium"
      variant={action === "agree" ? "primary" : "outline"}
      className={action === "agree" ? "w-full" : "flex-1"}
      label={t(`${action}_deal`)}
      isLoading={isPending}
      onPress={() => mutate({ params: { id: conversation.id }, body: { version: deal.version } })}
    />
  )
}

const Proposal = (props: ProposalProps) => {
  const { conversation, deal } = props
  const { t } = useTranslation("chat")
  const openSheet = useOpenDealSheet()
  const { givenName: name } = usePersonName(conversation.peer)
  const side = deal.proposed_by === conversation.peer.id ? "peer" : "you"

  return (
    <View className="gap-3">
      <DealSummary deal={deal} tone="brand" caption={t(`proposed_by_${side}`, { name })} />
      <View className="flex-row flex-wrap gap-1.5">
        <Tag tone="success" icon={Check} label={t(`${side}_agreed`, { name })} />
        <DealTag conversation={conversation} />
      </View>
      {canTakeDealAction(conversation, "propose") && (
        <View className="gap-2">
          <AnswerButton {...props} action="agree" />
          <View className="flex-row gap-2">
            <Button
              size="medium"
              variant="outline"
              className="flex-1"
              label={t("change_deal")}
              onPress={() => openSheet("terms")}
            />
            <AnswerButton {...props} action="decline" />
            <AnswerButton {...props} action="withdraw" />
          </View>
        </View>
      )}
      <Text variant="caption" color="muted">
        {t("payment_notice")}
      </Text>
    </View>
  )
}

export default Proposal

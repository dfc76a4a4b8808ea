import { useNavigation } from "@react-navigation/native"
import type { Application, ApplicationStatus } from "@sekka/contract"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Star from "lucide-react-native/icons/star"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import type { Decision } from "../useDecisions.ts"

export interface DecisionButtonsProps {
  application: Application
  pendingDecision: ApplicationStatus | null
  onDecide: (decision: Decision) => void
}

const DecisionButtons = ({ application, pendingDecision, onDecide }: DecisionButtonsProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const { status, has_deal: hasDeal, conversation_id: conversationId } = application

  const getButtonProps = (decision: Decision) => ({
    size: "medium" as const,
    label: t(`decide_${decision}`),
    isLoading: pendingDecision === decision,
    onPress: () => onDecide(decision),
  })

  if (status === "rejected")
    return <Button {...getButtonProps("submitted")} variant="outline" icon={Undo2} isIconMirrored />

  return (
    <View className="flex-row gap-2">
      {!hasDeal && <Button {...getButtonProps("rejected")} variant="outline" className="grow" />}
      {status === "shortlisted" && conversationId ? (
        <Button
          variant="tinted"
          size="medium"
          icon={MessageCircle}
          label={t(hasDeal ? "open_deal" : "open_chat")}
          onPress={() => navigation.navigate("Chat", { conversationId })}
          className="shrink grow-[2]"
        />
      ) : (
        <Button {...getButtonProps("shortlisted")} icon={Star} className="shrink grow-[2]" />
      )}
    </View>
  )
}

export default DecisionButtons

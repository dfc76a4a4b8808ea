import { useNavigation } from "@react-navigation/native"
import type { Application } from "@sekka/contract"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import { useDecideApplication } from "#services/hiring/applications.ts"

/** The statuses that a hirer can set, which are also the screen's three lists. */
export const DECISIONS = ["submitted", "shortlisted", "rejected"] as const
export type Decision = (typeof DECISIONS)[number]

/** Shortlisting opens the chat; declining offers to undo. */
export const useDecisions = () => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const { mutate, data: decided, isPending, variables } = useDecideApplication()
  const undoing = useDecideApplication()

  // Navigating from an effect lets the list drop the card before the chat covers it.
  useEffect(() => {
    if (decided?.status === "shortlisted" && decided.conversation_id && navigation.isFocused())
      navigation.navigate("Chat", { conversationId: decided.conversation_id })
  }, [decided, navigation])

  const submitDecision = ({ id, status: previousStatus }: Application, decision: Decision) => {
    const undoAction = {
      label: t("undo"),
      onPress: () => undoing.mutate({ params: { id }, body: { status: previousStatus } }),
    }
    const handleSuccess = () => {
      if (decision === "rejected") showToast(t("declined_done"), { action: undoAction })
      if (decision === "submitted") showToast(t("restored_done"))
    }
    mutate({ params: { id }, body: { status: decision } }, { onSuccess: handleSuccess })
  }

  const getPendingDecision = ({ id }: Application) =>
    isPending && variables.params.id === id ? variables.body.status : null

  return { submitDecision, getPendingDecision }
}

import { useNavigation } from "@react-navigation/native"
import type { Application, ApplicationStatus } from "@sekka/contract"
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
  const { mutate, isPending, variables } = useDecideApplication()

  const decide = (application: Application, decision: Decision) => {
    const toRequest = (status: ApplicationStatus) => ({
      params: { id: application.id },
      body: { status },
    })
    const undoAction = { label: t("undo"), onPress: () => mutate(toRequest(application.status)) }

    mutate(toRequest(decision), {
      onSuccess: ({ conversation_id: conversationId }) => {
        if (decision === "rejected") showToast(t("declined_done"), { action: undoAction })
        else if (decision === "submitted") showToast(t("restored_done"))
        else if (conversationId) navigation.navigate("Chat", { conversationId })
      },
    })
  }

  const getPendingDecision = ({ id }: Application) =>
    isPending && variables.params.id === id ? variables.body.status : null

  return { decide, getPendingDecision }
}

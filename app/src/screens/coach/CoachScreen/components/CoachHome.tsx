import { useNavigation } from "@react-navigation/native"
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"
import AssistantWelcome from "#components/AssistantChat/AssistantWelcome.tsx"
import QuickAction from "#components/AssistantChat/QuickAction.tsx"
import RecentThreads from "#components/AssistantChat/RecentThreads.tsx"
import { useActiveCoachThread, useCoachThreads } from "#services/coach/useCoachThreads.ts"
import type { SendMessage } from "../useRunSuggestion.ts"
import NextStepCard from "./NextStepCard.tsx"

const CoachHome = ({ onSend }: { onSend: SendMessage }) => {
  const { t } = useTranslation("coach")
  const navigation = useNavigation()
  const { items: threads } = useCoachThreads()
  const { openThread } = useActiveCoachThread()

  return (
    <AssistantWelcome prompt={t("prompt")}>
      <NextStepCard />
      <QuickAction
        icon={Search}
        title={t("find_jobs")}
        description={t("find_jobs_description")}
        onPress={() => onSend(t("find_jobs"), { type: "start_search" })}
      />
      <QuickAction
        icon={ClipboardPaste}
        title={t("paste_job")}
        description={t("paste_job_description")}
        onPress={() => navigation.navigate("PasteJob")}
      />
      <QuickAction
        icon={MessagesSquare}
        title={t("practise")}
        description={t("practise_description")}
        onPress={() => navigation.navigate("PracticeSetup")}
      />
      <RecentThreads
        threads={threads}
        onOpen={openThread}
        onOpenHistory={() => navigation.navigate("CoachHistory")}
      />
    </AssistantWelcome>
  )
}

export default CoachHome

import { useNavigation } from "@react-navigation/native"
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"
import AssistantWelcome from "#components/AssistantChat/AssistantWelcome.tsx"
import QuickAction from "#components/AssistantChat/QuickAction.tsx"
import RecentThreads from "#components/AssistantChat/RecentThreads.tsx"
import type { SendMessage } from "#services/assistant/assistants.ts"
import { useNextStep } from "#services/trackers/useTrackers.ts"
import NextStepCard from "./NextStepCard.tsx"
import ProfileInvitation from "./ProfileInvitation.tsx"

const CoachHome = ({ onSend }: { onSend: SendMessage<"coach"> }) => {
  const { t } = useTranslation("coach")
  const navigation = useNavigation()
  const nextStep = useNextStep()

  return (
    <AssistantWelcome prompt={t("prompt")}>
      <NextStepCard />
      <QuickAction
        icon={Search}
        title={t("find_jobs")}
        description={t("find_jobs_description")}
        onPress={() => onSend(t("find_jobs"), { command: { type: "start_search" } })}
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
      {!nextStep && <ProfileInvitation />}
      <RecentThreads assistant="coach" onOpenHistory={() => navigation.navigate("CoachHistory")} />
    </AssistantWelcome>
  )
}

export default CoachHome

import { useNavigation } from "@react-navigation/native"
import type { Suggestion } from "@sekka/contract"
import type { SendMessage } from "#services/assistant/assistants.ts"

export const useRunSuggestion = (sendMessage: SendMessage<"coach">) => {
  const navigation = useNavigation()

  return ({ label, action }: Suggestion) => {
    switch (action.type) {
      case "send":
        return sendMessage(label, { command: action.command })
      case "open_job":
        return navigation.navigate("JobDetail", { jobId: action.job_id })
      case "open_plan":
        return navigation.navigate("Plan", { trackerId: action.tracker_id })
      case "open_my_jobs":
        return navigation.navigate("Tabs", { screen: "MyJobs" })
      case "open_hire_assistant":
        return navigation.navigate("Tabs", { screen: "Assistant" })
      case "open_about_me":
        return navigation.navigate("AboutMe")
      case "paste_job":
        return navigation.navigate("PasteJob")
      case "edit_pasted_job":
        return navigation.navigate("EditPastedJob", { jobId: action.job_id })
      case "practice":
        return navigation.navigate("PracticeSetup", { jobId: action.job_id, role: action.role })
    }
  }
}

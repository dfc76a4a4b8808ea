import ThreadHistory from "#components/AssistantChat/ThreadHistory.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"

const AssistantHistoryScreen = ({ navigation }: StackScreenProps<"AssistantHistory">) => (
  <ThreadHistory
    assistant="hire"
    onOpenAssistant={() => navigation.popTo("Tabs", { screen: "Assistant" })}
  />
)

export default AssistantHistoryScreen

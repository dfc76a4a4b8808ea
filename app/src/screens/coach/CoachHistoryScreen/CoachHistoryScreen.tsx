import ThreadHistory from "#components/AssistantChat/ThreadHistory.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"

const CoachHistoryScreen = ({ navigation }: StackScreenProps<"CoachHistory">) => (
  <ThreadHistory
    assistant="coach"
    onOpenAssistant={() => navigation.popTo("Tabs", { screen: "Coach" })}
  />
)

export default CoachHistoryScreen

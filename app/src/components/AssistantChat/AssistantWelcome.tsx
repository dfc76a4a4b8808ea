import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import Logo from "#components/Logo/Logo.tsx"
import Text from "#components/Text/Text.tsx"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

const getGreetingKey = () => {
  const hour = new Date().getHours()
  if (hour >= 4 && hour < 12) return "greeting_morning"
  return hour >= 12 && hour < 17 ? "greeting_afternoon" : "greeting_evening"
}

interface AssistantWelcomeProps {
  prompt: string
  children: ReactNode
}

/** An assistant tab before a conversation starts: the greeting, then `children`. */
const AssistantWelcome = ({ prompt, children }: AssistantWelcomeProps) => {
  const { t } = useTranslation("coach")
  const firstName = useCurrentUser().name?.split(" ")[0]

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-4 pt-5"
    >
      <View className="mb-1 items-center">
        <Logo size={56} />
        <Text role="heading" variant="title" align="center" className="mt-1.5">
          {t(getGreetingKey(), { name: firstName })}
        </Text>
        <Text color="muted" align="center">
          {prompt}
        </Text>
      </View>
      {children}
    </ScrollView>
  )
}

export default AssistantWelcome

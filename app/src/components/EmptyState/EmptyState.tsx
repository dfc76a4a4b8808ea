import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import Illustration from "#components/Illustration/Illustration.tsx"
import type { IllustrationName } from "#components/Illustration/scenes.ts"
import Text from "#components/Text/Text.tsx"

interface EmptyStateProps {
  illustration: IllustrationName
  icon?: LucideIcon
  title: string
  message?: string
  action?: ButtonProps
  children?: ReactNode
}

const EmptyState = ({ illustration, icon, title, message, action, children }: EmptyStateProps) => (
  <View className="grow items-center justify-center px-4 py-6">
    <Illustration name={illustration} icon={icon} />
    <View className="mt-2 w-full max-w-[310px] gap-2">
      <Text role="heading" variant="header" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-2" {...action} />}
      {children}
    </View>
  </View>
)

export default EmptyState

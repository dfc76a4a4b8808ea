import type { ReactNode } from "react"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"

interface EditorSectionProps {
  title: string
  tag?: ReactNode
  children: ReactNode
}

const EditorSection = ({ title, tag, children }: EditorSectionProps) => (
  <View className="gap-4 border-t border-hairline pt-5">
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant="header" className="shrink">
        {title}
      </Text>
      {tag}
    </View>
    {children}
  </View>
)

export default EditorSection

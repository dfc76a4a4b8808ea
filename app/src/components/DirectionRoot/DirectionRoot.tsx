import type { PropsWithChildren } from "react"
import { Platform, View } from "react-native"
import { useLanguage } from "#hooks/useLanguage.ts"

/** Mirrors everything inside it as soon as the language changes, with no restart. */
const DirectionRoot = ({ children }: PropsWithChildren) => {
  const { direction } = useLanguage()
  // Yoga takes the direction as a style, and react-native-web as a prop.
  const directionProps = Platform.OS === "web" ? { dir: direction } : { style: { direction } }
  return (
    <View className="flex-1 bg-white" {...directionProps}>
      {children}
    </View>
  )
}

export default DirectionRoot

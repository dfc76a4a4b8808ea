import { View } from "react-native"
import Logo from "#components/Logo/Logo.tsx"

/** Continues the splash screen while the account loads, when the device has no copy of it. */
const LaunchScreen = () => (
  <View className="flex-1 items-center justify-center">
    <Logo size={96} />
  </View>
)

export default LaunchScreen

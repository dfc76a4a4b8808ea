import { View, type ViewProps } from "react-native"
import { shadows } from "#theme/tokens.ts"

const ScreenFooter = (props: Pick<ViewProps, "children" | "onLayout">) => (
  <View className="gap-2 bg-white px-4 py-3" style={shadows.bottomBar} {...props} />
)

export default ScreenFooter

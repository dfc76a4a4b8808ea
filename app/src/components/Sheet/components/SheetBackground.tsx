import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet"
import { View } from "react-native"

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View className="rounded-t-card bg-white" style={style} />
)

export default SheetBackground

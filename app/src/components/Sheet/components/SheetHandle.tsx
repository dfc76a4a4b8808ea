import { View } from "react-native"

const SheetHandle = () => (
  <View className="items-center pb-1 pt-2.5">
    <View className="h-1 w-10 rounded-full bg-border" />
  </View>
)

export default SheetHandle

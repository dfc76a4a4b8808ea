import { Children, type PropsWithChildren } from "react"
import { View } from "react-native"

/** Lays its children out three across. */
const TileGrid = ({ children }: PropsWithChildren) => (
  <View className="-m-[3px] flex-row flex-wrap">
    {Children.map(
      children,
      (child) => child && <View className="w-[33.33%] p-[3px]">{child}</View>,
    )}
  </View>
)

export default TileGrid

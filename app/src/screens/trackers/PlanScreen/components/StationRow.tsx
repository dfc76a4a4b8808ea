import clsx from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"

interface StationRowProps {
  /** A 44-point control that sits on the line. */
  station: ReactNode
  /** The track from this station down to the next. */
  track: "done" | "ahead" | "none"
  children: ReactNode
}

const StationRow = ({ station, track, children }: StationRowProps) => (
  <View className="-ms-2 flex-row gap-1">
    {track !== "none" && (
      <View
        className={clsx(
          "absolute -bottom-2.5 start-5 top-[34px] w-1",
          track === "done" ? "bg-brand" : "bg-hairline",
        )}
      />
    )}
    {station}
    <View className="flex-1">{children}</View>
  </View>
)

export default StationRow

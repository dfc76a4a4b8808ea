import clsx from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"

interface StepRowProps {
  checkbox: ReactNode
  /** The line from this checkbox down to the next. */
  connector: "done" | "pending" | "none"
  children: ReactNode
}

const StepRow = ({ checkbox, connector, children }: StepRowProps) => (
  <View className="-ms-2 flex-row gap-1">
    {connector !== "none" && (
      <View
        className={clsx(
          "absolute -bottom-2.5 start-5 top-[34px] w-1",
          connector === "done" ? "bg-brand" : "bg-hairline",
        )}
      />
    )}
    {checkbox}
    <View className="flex-1">{children}</View>
  </View>
)

export default StepRow

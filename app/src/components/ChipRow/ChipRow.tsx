import clsx from "clsx"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

interface ChipRowProps {
  /** Wraps onto further lines. Otherwise the row scrolls, extending over its parent's gutter. */
  isWrapping?: boolean
  className?: string
  children: ReactNode
}

const ChipRow = ({ isWrapping = false, className, children }: ChipRowProps) => {
  if (isWrapping)
    return <View className={clsx("flex-row flex-wrap gap-x-2", className)}>{children}</View>
  return (
    <View className={clsx("-mx-4", className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        {children}
      </ScrollView>
    </View>
  )
}

export default ChipRow

import clsx from "clsx"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"

const MAX_COUNT = 99

interface CountBadgeProps {
  count: number
  className?: string
}

/** An unread counter. Renders nothing for zero. */
const CountBadge = ({ count, className }: CountBadgeProps) => {
  if (count <= 0) return null
  return (
    <View
      className={clsx(
        "min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1.5",
        className,
      )}
    >
      <Text variant="caption" weight="semibold" color="white" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  )
}

export default CountBadge

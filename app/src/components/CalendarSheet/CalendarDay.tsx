import clsx from "clsx"
import { Pressable } from "react-native"
import type { DateData } from "react-native-calendars"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { getToday } from "#utils/formatDate.ts"

interface CalendarDayProps {
  date?: DateData
  state?: string
  marking?: { selected?: boolean }
  onPress?: (date?: DateData) => void
}

const CalendarDay = ({ date, state, marking, onPress }: CalendarDayProps) => {
  const { formatLongDate } = useFormatters()
  if (!date) return null
  const isSelected = marking?.selected ?? false
  const isToday = date.dateString === getToday()
  const isDisabled = state === "disabled"
  const unselectedColor = isToday ? "brand" : "ink"

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLongDate(date.dateString)}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isSelected ? "bg-brand" : isToday && "bg-brand-tint",
        isDisabled && "opacity-30",
      )}
    >
      <Text
        weight={isSelected || isToday ? "semibold" : "regular"}
        color={isSelected ? "white" : unselectedColor}
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </Text>
    </Pressable>
  )
}

export default CalendarDay

import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import { getCalendarNames } from "#utils/formatDate.ts"

/** Egyptian calendars start the week on Saturday. */
export const FIRST_WEEKDAY = 6

interface CalendarHeaderProps {
  month: XDate
  addMonth: (monthCount: number) => void
}

/** Replaces the library's header, whose names come from a global and whose arrows don't mirror. */
const CalendarHeader = ({ month, addMonth }: CalendarHeaderProps) => {
  const { t } = useTranslation()
  const weekdays = getCalendarNames(t, "weekdays_narrow")
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          isMirrored
          color="brand"
          label={t("previous_month")}
          onPress={() => addMonth(-1)}
        />
        <Text variant="cardTitle" align="center" aria-live="polite" className="flex-1">
          {`${getCalendarNames(t, "months")[month.getMonth()]} ${month.getFullYear()}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          isMirrored
          color="brand"
          label={t("next_month")}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {[...weekdays.slice(FIRST_WEEKDAY), ...weekdays.slice(0, FIRST_WEEKDAY)].map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" align="center" className="flex-1">
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  )
}

export default CalendarHeader

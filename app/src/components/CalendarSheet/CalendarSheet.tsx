import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { Calendar } from "react-native-calendars"
import Button from "#components/Button/Button.tsx"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"
import { getToday } from "#utils/formatDate.ts"
import CalendarDay from "./CalendarDay.tsx"
import CalendarHeader, { FIRST_WEEKDAY } from "./CalendarHeader.tsx"

const CALENDAR_THEME = { weekVerticalMargin: 1 }

// The height of six weeks, so that the sheet keeps its size from month to month.
const styles = StyleSheet.create({ calendar: { minHeight: 346 } })

interface CalendarSheetProps extends SheetControlProps {
  title: string
  /** Dates are YYYY-MM-DD. */
  value: string | null
  minDate?: string
  onSelect: (date: string) => void
  /** Offers to remove the date. */
  onClear?: () => void
}

/** Closes itself after a choice. */
const CalendarSheet = ({
  value,
  minDate,
  onSelect,
  onClear,
  ...sheetProps
}: CalendarSheetProps) => {
  const { t } = useTranslation()
  return (
    <Sheet {...sheetProps}>
      <Calendar
        current={value ?? getToday()}
        minDate={minDate}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        markedDates={value ? { [value]: { selected: true } } : undefined}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={(day) => {
          sheetProps.onClose()
          onSelect(day.dateString)
        }}
      />
      {onClear && value !== null && (
        <Button
          variant="text"
          size="medium"
          label={t("clear_date")}
          onPress={() => {
            sheetProps.onClose()
            onClear()
          }}
        />
      )}
    </Sheet>
  )
}

export default CalendarSheet

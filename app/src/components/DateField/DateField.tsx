import CalendarDays from "lucide-react-native/icons/calendar-days"
import CalendarSheet from "#components/CalendarSheet/CalendarSheet.tsx"
import type { FieldProps } from "#components/Field/Field.tsx"
import SelectField from "#components/SelectField/SelectField.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useFormatters } from "#hooks/useFormatters.ts"
import { getToday } from "#utils/formatDate.ts"

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD */
  value: string | null | undefined
  onChange: (date: string | null) => void
  placeholder: string
}

/** An optional date from today on, chosen in a calendar sheet. */
const DateField = ({ value = null, onChange, ...fieldProps }: DateFieldProps) => {
  const { formatLongDate } = useFormatters()
  const calendar = useDisclosure()

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={CalendarDays}
        value={value && formatLongDate(value)}
        onPress={calendar.open}
      />
      <CalendarSheet
        isOpen={calendar.isOpen}
        onClose={calendar.close}
        title={fieldProps.label}
        value={value}
        minDate={getToday()}
        onSelect={onChange}
        onClear={() => onChange(null)}
      />
    </>
  )
}

export default DateField

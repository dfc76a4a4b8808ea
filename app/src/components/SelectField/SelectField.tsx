import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { Pressable } from "react-native"
import Field, { type FieldProps } from "#components/Field/Field.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined
  placeholder: string
  icon?: LucideIcon
  onPress: () => void
}

/** Looks like a text field, and opens a sheet that chooses its value. */
const SelectField = ({ value, placeholder, icon, onPress, ...fieldProps }: SelectFieldProps) => (
  <Field {...fieldProps}>
    <Pressable
      role="button"
      aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
      onPress={() => onPress()}
      className={clsx(
        "min-h-12 flex-row items-center gap-2 rounded-control border bg-white px-3.5 py-2 active:bg-wash",
        fieldProps.error ? "border-brand" : "border-border",
      )}
    >
      {icon && <Icon icon={icon} size={18} color="brand" />}
      <Text color={value ? "ink" : "muted"} className="flex-1">
        {value ?? placeholder}
      </Text>
      <Icon icon={ChevronDown} size={18} color="muted" />
    </Pressable>
  </Field>
)

export default SelectField

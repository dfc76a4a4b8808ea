import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type TextInput } from "react-native"
import FieldError from "#components/FieldError/FieldError.tsx"
import TextField from "#components/TextField/TextField.tsx"
import { extractDigits } from "#utils/extractDigits.ts"
import { DATE_PART_LENGTHS, type DateParts } from "../birthDateForm.ts"

const PARTS = [
  { name: "day", example: "23" },
  { name: "month", example: "7" },
  { name: "year", example: "2001" },
] as const

const styles = StyleSheet.create({ input: { textAlign: "center" } })

interface DatePartsFieldProps {
  value: DateParts
  onChange: (value: DateParts) => void
  onSubmit: () => void
  error?: string
}

const DatePartsField = ({ value, onChange, onSubmit, error }: DatePartsFieldProps) => {
  const { t } = useTranslation("onboarding")
  const inputsRef = useRef<(TextInput | null)[]>([])

  const handlePartChange = (name: keyof DateParts, index: number, text: string) => {
    const digits = extractDigits(text)
    onChange({ ...value, [name]: digits })
    if (digits.length === DATE_PART_LENGTHS[name]) inputsRef.current[index + 1]?.focus()
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {PARTS.map(({ name, example }, index) => (
          <TextField
            key={name}
            ref={(input) => {
              inputsRef.current[index] = input
            }}
            isLeftToRight
            label={t(`birth_${name}`)}
            placeholder={example}
            inputMode="numeric"
            maxLength={DATE_PART_LENGTHS[name]}
            value={value[name]}
            onChangeText={(text) => handlePartChange(name, index, text)}
            onSubmitEditing={onSubmit}
            className={name === "year" ? "flex-[3]" : "flex-[2]"}
            style={styles.input}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  )
}

export default DatePartsField

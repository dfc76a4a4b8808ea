import { SIGN_IN_CODE_LENGTH } from "@sekka/contract"
import clsx from "clsx"
import { range } from "es-toolkit"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import Field from "#components/Field/Field.tsx"
import Input from "#components/Input/Input.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors } from "#theme/tokens.ts"
import { extractDigits } from "#utils/extractDigits.ts"

const styles = StyleSheet.create({
  // iOS sends no touches to a fully transparent view.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
})

interface CodeFieldProps {
  label: string
  value: string
  onChange: (code: string) => void
  error?: string
}

/** One box per digit over a single input, so that pasting and the system's code autofill work. */
const CodeField = ({ label, value, onChange, error }: CodeFieldProps) => {
  const { isRtl } = useLanguage()
  const [isFocused, setIsFocused] = useState(false)

  const getBorderClassName = (index: number) => {
    if (error) return "border-brand"
    return isFocused && index === value.length ? "border-ink" : "border-border"
  }

  return (
    <Field isLabelHidden label={label} error={error}>
      <View>
        {/* A code reads left to right in both languages. */}
        <View aria-hidden className={clsx("gap-2", isRtl ? "flex-row-reverse" : "flex-row")}>
          {range(SIGN_IN_CODE_LENGTH).map((index) => (
            <View
              key={index}
              className={clsx(
                "min-h-14 flex-1 justify-center rounded-control border",
                getBorderClassName(index),
              )}
            >
              <Text variant="title" align="center">
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          isLeftToRight
          autoFocus
          caretHidden
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          // A tap would otherwise move the hidden caret, and digits would land out of order.
          selection={{ start: value.length }}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  )
}

export default CodeField

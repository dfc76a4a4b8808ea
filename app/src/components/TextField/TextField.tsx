import { formatNumber } from "@sekka/contract"
import clsx from "clsx"
import { useState, type ReactNode } from "react"
import { View } from "react-native"
import Field, { type FieldProps } from "#components/Field/Field.tsx"
import Input, { type InputProps } from "#components/Input/Input.tsx"
import { useGrowingHeight } from "#components/Input/useGrowingHeight.ts"
import Text from "#components/Text/Text.tsx"

const SINGLE_LINE_HEIGHT = 46
const MULTILINE_MIN_HEIGHT = 104
const MULTILINE_MAX_HEIGHT = 280

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shows "length/limit". Longer text is kept for the form's schema to report, never cut. */
  counterLimit?: number
  /** A unit after the value, such as EGP. */
  suffix?: string
  leading?: ReactNode
  trailing?: ReactNode
  minHeight?: number
}

const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  counterLimit,
  suffix,
  leading,
  trailing,
  minHeight,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const [isFocused, setIsFocused] = useState(false)
  const { heightStyle, handleContentSizeChange } = useGrowingHeight(
    inputProps.value ?? "",
    minHeight ?? MULTILINE_MIN_HEIGHT,
    MULTILINE_MAX_HEIGHT,
  )
  const counter =
    counterLimit === undefined
      ? undefined
      : `${formatNumber(inputProps.value?.length ?? 0)}/${formatNumber(counterLimit)}`
  const validBorderClassName = isFocused ? "border-ink" : "border-border"
  const sizeStyle = inputProps.multiline
    ? { ...heightStyle, paddingVertical: 12 }
    : { minHeight: minHeight ?? SINGLE_LINE_HEIGHT }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
      className={className}
    >
      <View
        className={clsx(
          "flex-row items-center gap-2 rounded-control border px-3.5",
          error ? "border-brand" : validBorderClassName,
          inputProps.readOnly ? "bg-wash" : "bg-white",
        )}
      >
        {leading}
        <Input
          aria-label={label}
          {...inputProps}
          style={[sizeStyle, style]}
          onContentSizeChange={handleContentSizeChange}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {suffix !== undefined && <Text color="muted">{suffix}</Text>}
        {trailing}
      </View>
    </Field>
  )
}

export default TextField

import clsx from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import FieldError from "#components/FieldError/FieldError.tsx"
import Text from "#components/Text/Text.tsx"

export interface FieldProps {
  label: string
  isLabelHidden?: boolean
  hint?: string
  error?: string | null
  className?: string
}

interface FieldLayoutProps extends FieldProps {
  counter?: string
  children: ReactNode
}

/** The label above a form control, and its hint, error and counter below. */
const Field = ({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  className,
  children,
}: FieldLayoutProps) => (
  <View className={clsx("gap-1.5", className)}>
    {!isLabelHidden && <Text variant="label">{label}</Text>}
    {children}
    {Boolean(error || hint || counter) && (
      <View className="flex-row gap-3">
        <View className="flex-1">
          {error ? (
            <FieldError message={error} />
          ) : (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </View>
        {counter !== undefined && (
          <Text variant="caption" color="muted">
            {counter}
          </Text>
        )}
      </View>
    )}
  </View>
)

export default Field

import clsx from "clsx"
import { Pressable, View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { shadows } from "#theme/tokens.ts"

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** Sizes the segments to their labels, for a header. */
  isCompact?: boolean
  className?: string
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  className,
}: SegmentedControlProps<Value>) => (
  <View role="radiogroup" aria-label={label} className={clsx("flex-row px-[3px]", className)}>
    {/* The track is drawn separately so that compact segments keep a 44-point target. */}
    <View
      className={clsx(
        "absolute inset-x-0 rounded-control bg-wash",
        isCompact ? "inset-y-1" : "inset-y-0",
      )}
    />
    {options.map((option) => {
      const isSelected = option.value === value
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          aria-label={option.label}
          onPress={() => onChange(option.value)}
          className={clsx(
            "min-h-11 min-w-11 active:opacity-60",
            isCompact ? "py-[7px]" : "flex-1 py-[3px]",
          )}
        >
          <View
            className={clsx(
              "grow justify-center rounded-lg",
              isCompact ? "px-2.5" : "px-1",
              isSelected && "bg-white",
            )}
            style={isSelected ? shadows.control : undefined}
          >
            <Text
              variant={isCompact ? "caption" : "small"}
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "ink" : "muted"}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      )
    })}
  </View>
)

export default SegmentedControl

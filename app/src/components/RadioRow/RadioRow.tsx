import clsx from "clsx"
import { Pressable, View } from "react-native"
import RowLabel, { type RowLabelProps } from "#components/ListRow/RowLabel.tsx"

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean
  onPress: () => void
  hasDivider?: boolean
}

const RadioRow = ({
  label,
  description,
  isSelected,
  onPress,
  hasDivider = false,
}: RadioRowProps) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    aria-label={label}
    accessibilityHint={description}
    onPress={() => onPress()}
    className={clsx(
      "min-h-12 flex-row items-center gap-3 py-2 active:opacity-60",
      hasDivider && "border-b border-hairline",
    )}
  >
    <View
      className={clsx(
        "h-[22px] w-[22px] rounded-full",
        isSelected ? "border-[7px] border-brand" : "border-2 border-control",
      )}
    />
    <RowLabel label={label} description={description} />
  </Pressable>
)

export default RadioRow

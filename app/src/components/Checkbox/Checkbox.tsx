import clsx from "clsx"
import Check from "lucide-react-native/icons/check"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import RowLabel, { type RowLabelProps } from "#components/ListRow/RowLabel.tsx"

interface CheckboxProps extends RowLabelProps {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  isDisabled?: boolean
}

const Checkbox = ({
  label,
  description,
  isChecked,
  onChange,
  isDisabled = false,
}: CheckboxProps) => (
  <Pressable
    role="checkbox"
    aria-checked={isChecked}
    aria-label={label}
    accessibilityHint={description}
    disabled={isDisabled}
    onPress={() => onChange(!isChecked)}
    className={clsx(
      "min-h-11 flex-row items-center gap-3 py-2 active:opacity-60",
      isDisabled && "opacity-40",
    )}
  >
    <View
      className={clsx(
        "h-[22px] w-[22px] items-center justify-center rounded-tag",
        isChecked ? "bg-brand" : "border-2 border-control",
      )}
    >
      {isChecked && <Icon icon={Check} size={15} strokeWidth={3} color="white" />}
    </View>
    <RowLabel label={label} description={description} />
  </Pressable>
)

export default Checkbox

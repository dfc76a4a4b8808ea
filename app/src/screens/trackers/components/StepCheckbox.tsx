import clsx from "clsx"
import Check from "lucide-react-native/icons/check"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"

interface StepCheckboxProps {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  isCurrent?: boolean
  isSmall?: boolean
}

/** A station on the line that can be ticked. */
const StepCheckbox = ({
  label,
  isChecked,
  onChange,
  isCurrent = false,
  isSmall = false,
}: StepCheckboxProps) => (
  <Pressable
    role="checkbox"
    aria-checked={isChecked}
    aria-label={label}
    onPress={() => onChange(!isChecked)}
    className="h-11 w-11 items-center justify-center active:opacity-60"
  >
    <View
      className={clsx(
        "items-center justify-center rounded-full",
        isSmall ? "h-[22px] w-[22px]" : "h-7 w-7",
        isCurrent ? "border-[3px]" : "border-2",
        isChecked || isCurrent ? "border-brand" : "border-control",
        isChecked ? "bg-brand" : "bg-white",
      )}
    >
      {isChecked && <Icon icon={Check} size={16} strokeWidth={2.5} color="white" />}
    </View>
  </Pressable>
)

export default StepCheckbox

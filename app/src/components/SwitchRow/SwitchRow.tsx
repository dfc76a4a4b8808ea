import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import RowLabel, { type RowLabelProps } from "#components/ListRow/RowLabel.tsx"

interface SwitchRowProps extends RowLabelProps {
  icon?: LucideIcon
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
  hasDivider?: boolean
}

// The platform's Switch takes its direction at launch, so it would not mirror with the language.
const SwitchRow = ({
  label,
  description,
  icon,
  isOn,
  onChange,
  isDisabled = false,
  hasDivider = false,
}: SwitchRowProps) => (
  <Pressable
    role="switch"
    aria-checked={isOn}
    aria-label={label}
    accessibilityHint={description}
    disabled={isDisabled}
    onPress={() => onChange(!isOn)}
    className={clsx(
      "min-h-[52px] flex-row items-center gap-3 py-3 active:opacity-60",
      hasDivider && "border-b border-hairline",
      isDisabled && "opacity-40",
    )}
  >
    {icon && <Icon icon={icon} size={22} />}
    <RowLabel label={label} description={description} />
    <View
      className={clsx(
        "w-12 rounded-full p-[3px]",
        isOn ? "items-end bg-brand" : "items-start bg-control",
      )}
    >
      <View className="h-[22px] w-[22px] rounded-full bg-white" />
    </View>
  </Pressable>
)

export default SwitchRow

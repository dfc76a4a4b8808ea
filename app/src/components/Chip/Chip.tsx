import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

interface ChipProps {
  label: string
  icon?: LucideIcon
  /** Shows only the icon; `label` stays the accessible name. */
  isLabelHidden?: boolean
  /** Makes the chip a toggle. Leave it undefined for a plain action. */
  isSelected?: boolean
  isDisabled?: boolean
  onPress?: () => void
  /** Shows a cross, and makes a tap anywhere on the chip remove it. */
  onRemove?: () => void
}

const Chip = ({
  label,
  icon,
  isLabelHidden,
  isSelected,
  isDisabled,
  onPress,
  onRemove,
}: ChipProps) => {
  const { t } = useTranslation()
  const isToggle = isSelected !== undefined && !onRemove
  const isHighlighted = isSelected ?? Boolean(onRemove)

  return (
    // The padding extends the 36-point pill to a 44-point target.
    <Pressable
      role={isToggle ? "checkbox" : "button"}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={onRemove ? t("remove_item", { name: label }) : label}
      disabled={isDisabled}
      onPress={() => (onRemove ?? onPress)?.()}
      className={clsx("max-w-full py-1 active:opacity-60", isDisabled && "opacity-40")}
    >
      <View
        className={clsx(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3",
          isHighlighted ? "border-brand bg-brand-tint" : "border-border bg-white",
        )}
      >
        {icon && <Icon icon={icon} size={16} color={isHighlighted ? "brand" : "ink"} />}
        {!isLabelHidden && (
          <Text variant="small" weight="medium" numberOfLines={1} className="shrink">
            {label}
          </Text>
        )}
        {onRemove && <Icon icon={X} size={15} />}
      </View>
    </Pressable>
  )
}

export default Chip

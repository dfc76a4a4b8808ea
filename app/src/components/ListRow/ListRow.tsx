import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import RowLabel, { type RowLabelProps } from "./RowLabel.tsx"

interface ListRowProps extends RowLabelProps {
  icon?: LucideIcon
  value?: string
  leading?: ReactNode
  trailing?: ReactNode
  onPress?: () => void
  isDestructive?: boolean
  isDisabled?: boolean
  hasChevron?: boolean
  hasDivider?: boolean
}

const ListRow = ({
  label,
  description,
  icon,
  value,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  hasChevron = Boolean(onPress) && !isDestructive,
  hasDivider = false,
}: ListRowProps) => {
  const color = isDestructive ? "brand" : "ink"
  const className = clsx(
    "min-h-[52px] flex-row items-center gap-3 py-2",
    hasDivider && "border-b border-hairline",
    isDisabled && "opacity-40",
  )
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={22} color={color} />}
      <RowLabel label={label} description={description} color={color} />
      {value ? (
        <Text color="muted" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} isMirrored size={18} color="muted" />}
    </>
  )

  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(className, "active:opacity-60")}
    >
      {content}
    </Pressable>
  )
}

export default ListRow

import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { colors, tones, type Tone } from "#theme/tokens.ts"

interface TagProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
  className?: string
}

const Tag = ({ label, tone = "neutral", icon, className }: TagProps) => {
  const { background, foreground } = tones[tone]
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1 rounded-tag px-2 py-[3px]",
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  )
}

export default Tag

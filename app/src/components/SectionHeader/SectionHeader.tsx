import { formatNumber } from "@sekka/contract"
import clsx from "clsx"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"

interface SectionHeaderProps {
  title: string
  count?: number
  action?: { label: string; onPress: () => void; accessibilityLabel?: string }
  className?: string
}

const SectionHeader = ({ title, count, action, className }: SectionHeaderProps) => (
  <View className={clsx("flex-row items-center", className)}>
    <View className="flex-1 flex-row items-center gap-2">
      <Text role="heading" variant="cardTitle" className="shrink">
        {title}
      </Text>
      {count !== undefined && <Tag label={formatNumber(count)} />}
    </View>
    {action && <Button variant="text" size="medium" className="-my-2.5 -me-3" {...action} />}
  </View>
)

export default SectionHeader

import { View } from "react-native"
import Text from "#components/Text/Text.tsx"
import type { ColorName } from "#theme/tokens.ts"

export interface RowLabelProps {
  label: string
  description?: string
}

const RowLabel = ({ label, description, color }: RowLabelProps & { color?: ColorName }) => (
  <View className="flex-1">
    <Text weight="medium" color={color}>
      {label}
    </Text>
    {description ? (
      <Text variant="caption" color="muted">
        {description}
      </Text>
    ) : null}
  </View>
)

export default RowLabel

import Sparkles from "lucide-react-native/icons/sparkles"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

/** The assistant's sentence on why a job or a freelancer was suggested. */
const MatchReason = ({ reason }: { reason: string }) => (
  <View className="flex-row gap-1.5">
    <Icon icon={Sparkles} size={15} color="brand" className="mt-0.5" />
    <Text variant="caption" className="flex-1">
      {reason}
    </Text>
  </View>
)

export default MatchReason

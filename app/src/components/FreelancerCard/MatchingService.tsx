import type { Service } from "@sekka/contract"
import Check from "lucide-react-native/icons/check"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

const MatchingService = ({ service }: { service: Service }) => {
  const { formatMoney } = useFormatters()
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-wash px-3 py-2">
      <Icon icon={Check} size={15} color="success" />
      <Text isUserText align="start" variant="small" numberOfLines={2} className="flex-1">
        {service.name}
      </Text>
      <Text variant="small" weight="semibold">
        {formatMoney(service.price_egp)}
      </Text>
    </View>
  )
}

export default MatchingService

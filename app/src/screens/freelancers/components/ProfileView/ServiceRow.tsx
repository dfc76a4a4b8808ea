import type { Service } from "@sekka/contract"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

interface ServiceRowProps {
  service: Service
  onPress?: (service: Service) => void
}

const ServiceRow = ({ service, onPress }: ServiceRowProps) => {
  const { t } = useTranslation("freelancers")
  const { formatMoney } = useFormatters()
  return (
    <Pressable
      role={onPress && "button"}
      accessibilityHint={onPress && t("service_hint")}
      disabled={!onPress}
      onPress={() => onPress?.(service)}
      className="min-h-[52px] flex-row items-center gap-3 border-b border-hairline py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text isUserText align="start">
          {service.name}
        </Text>
        {service.delivery_days !== null && (
          <Text variant="caption" color="muted">
            {t("delivery_time", { duration: t("day_count", { count: service.delivery_days }) })}
          </Text>
        )}
      </View>
      <Text variant="label">{formatMoney(service.price_egp)}</Text>
      {onPress && <Icon icon={MessageCircle} size={18} color="brand" />}
    </Pressable>
  )
}

export default ServiceRow

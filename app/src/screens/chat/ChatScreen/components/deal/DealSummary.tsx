import type { Deal } from "@sekka/contract"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import Handshake from "lucide-react-native/icons/handshake"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { Tone } from "#theme/tokens.ts"

interface DealSummaryProps {
  deal: Deal
  caption: string
  tone: Tone
}

const DealSummary = ({ deal, caption, tone }: DealSummaryProps) => {
  const { t } = useTranslation("chat")
  const { formatMoney, formatLongDate } = useFormatters()
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Handshake} tone={tone} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {caption}
          </Text>
          <Text variant="title">{formatMoney(deal.price_egp)}</Text>
        </View>
      </View>
      <Text isUserText selectable>
        {deal.scope}
      </Text>
      {deal.delivery_date !== null && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={CalendarCheck} size={16} color="muted" />
          <Text variant="small" weight="medium" className="flex-1">
            {t("delivery_on", { date: formatLongDate(deal.delivery_date) })}
          </Text>
        </View>
      )}
    </View>
  )
}

export default DealSummary

import type { PriceRange } from "@sekka/contract"
import Banknote from "lucide-react-native/icons/banknote"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

const UsualPrice = ({ range }: { range: PriceRange }) => {
  const { t } = useTranslation("hiring")
  const { formatPay } = useFormatters()
  const { min_egp: minEgp, max_egp: maxEgp, count } = range

  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={Banknote} tone="success" />
      <View className="flex-1">
        <Text variant="cardTitle">
          {formatPay({
            budget_min: minEgp,
            budget_max: maxEgp,
            currency: "EGP",
            pay_period: "job",
          })}
        </Text>
        <Text variant="caption" color="muted">
          {t("usual_price", { count })}
        </Text>
      </View>
    </View>
  )
}

export default UsualPrice

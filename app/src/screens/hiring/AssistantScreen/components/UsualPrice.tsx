import type { PriceRange } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

const UsualPrice = ({ range }: { range: PriceRange }) => {
  const { t } = useTranslation("hiring")
  const { formatPay } = useFormatters()
  const { min_egp: minEgp, max_egp: maxEgp, count } = range

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="label" color="success">
        {formatPay({ budget_min: minEgp, budget_max: maxEgp, currency: "EGP", pay_period: "job" })}
      </Text>
      <Text variant="caption" color="muted">
        {t("usual_price", { count })}
      </Text>
    </View>
  )
}

export default UsualPrice

import type { JobPost } from "@sekka/contract"
import clsx from "clsx"
import { clamp } from "es-toolkit"
import Check from "lucide-react-native/icons/check"
import TrendingUp from "lucide-react-native/icons/trending-up"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

/** The line runs from zero to this multiple of the budget, so it is the same on every card. */
const SCALE_FACTOR = 1.5

interface BudgetLineProps {
  priceEgp: number
  minEgp: number
  maxEgp: number
}

/** The budget as a range on a scale, and the price as a marker on it. */
const BudgetLine = ({ priceEgp, minEgp, maxEgp }: BudgetLineProps) => {
  const toOffset = (amountEgp: number) =>
    `${clamp((100 * amountEgp) / (maxEgp * SCALE_FACTOR), 0, 100)}%` as const

  return (
    <View aria-hidden className="h-4 justify-center">
      <View className="h-1 rounded-full bg-hairline" />
      <View
        className="absolute h-1 min-w-1 rounded-full bg-success"
        style={{ start: toOffset(minEgp), width: toOffset(maxEgp - minEgp) }}
      />
      <View
        className={clsx(
          "absolute -ms-2 h-4 w-4 rounded-full border-4 bg-white",
          priceEgp > maxEgp ? "border-warning" : "border-success",
        )}
        style={{ start: toOffset(priceEgp) }}
      />
    </View>
  )
}

interface PriceAgainstBudgetProps {
  priceEgp: number
  post: Pick<JobPost, "budget_min" | "budget_max">
}

const PriceAgainstBudget = ({ priceEgp, post }: PriceAgainstBudgetProps) => {
  const { t } = useTranslation("hiring")
  const { formatMoney } = useFormatters()
  const { budget_min: minEgp, budget_max: maxEgp } = post
  const price = <Text variant="title">{formatMoney(priceEgp)}</Text>
  if (minEgp === null || maxEgp === null) return price

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {price}
        {priceEgp > maxEgp ? (
          <Tag
            tone="warning"
            icon={TrendingUp}
            label={t("over_budget", { money: formatMoney(priceEgp - maxEgp) })}
          />
        ) : (
          <Tag
            tone="success"
            icon={Check}
            label={t(priceEgp < minEgp ? "under_budget" : "within_budget")}
          />
        )}
      </View>
      <BudgetLine priceEgp={priceEgp} minEgp={minEgp} maxEgp={maxEgp} />
    </View>
  )
}

export default PriceAgainstBudget

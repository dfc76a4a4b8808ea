import { formatNumber, type Reputation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import StarRating from "#components/StarRating/StarRating.tsx"
import Text from "#components/Text/Text.tsx"

/** The average rating beside the spread of stars. Renders nothing before the first review. */
const RatingSummary = ({ reputation }: { reputation: Reputation }) => {
  const { t } = useTranslation("chat")
  const { rating_avg: average, review_count: reviewCount } = reputation
  if (average === null) return null
  const spread = reputation.star_counts
    .map((count, index) => ({ stars: index + 1, count }))
    .reverse()

  return (
    <Card variant="wash" className="flex-row items-center gap-5">
      <View className="items-center gap-1">
        <Text variant="display">{average.toFixed(1)}</Text>
        <StarRating variant="stars" value={Number(average.toFixed(1))} />
        <Text variant="caption" color="muted">
          {t("review_count", { count: reviewCount })}
        </Text>
      </View>
      <View className="flex-1">
        {spread.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${t("stars", { count: stars })}: ${t("review_count", { count })}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="caption" color="muted" align="center" className="min-w-2.5">
              {stars}
            </Text>
            <View className="h-1.5 flex-1 flex-row overflow-hidden rounded-full bg-hairline">
              <View
                className="rounded-full bg-star"
                style={{ width: `${(100 * count) / reviewCount}%` }}
              />
            </View>
            <Text variant="caption" color="muted" align="end" className="min-w-5">
              {formatNumber(count)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}

export default RatingSummary

import type { OwnProfile } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import FreelancerRating from "./FreelancerRating.tsx"
import HeadlineText from "./HeadlineText.tsx"

interface FreelancerSummaryProps {
  freelancer: Pick<
    OwnProfile,
    | "name"
    | "photo"
    | "headline"
    | "city"
    | "rate_egp"
    | "rate_unit"
    | "availability"
    | "rating_avg"
    | "review_count"
  >
}

/** The top of a freelancer's card: who they are, their rating and their rate. */
const FreelancerSummary = ({ freelancer }: FreelancerSummaryProps) => {
  const { t } = useTranslation("freelancers")
  const { formatMoney } = useFormatters()
  return (
    <View className="flex-row items-center gap-3">
      <PersonAvatar person={freelancer} size={56} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text isUserText align="start" variant="cardTitle" numberOfLines={2} className="flex-1">
            {freelancer.name}
          </Text>
          {freelancer.rate_egp !== null && (
            <Text variant="cardTitle">{formatMoney(freelancer.rate_egp)}</Text>
          )}
        </View>
        <View className="flex-row gap-2">
          <HeadlineText
            freelancer={freelancer}
            variant="caption"
            numberOfLines={3}
            className="flex-1"
          />
          <Text variant="caption" color="muted">
            {t(`per_${freelancer.rate_unit}`)}
          </Text>
        </View>
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <FreelancerRating freelancer={freelancer} />
          {freelancer.availability === "booked" && (
            <Tag tone="warning" label={t("availability_booked")} />
          )}
        </View>
      </View>
    </View>
  )
}

export default FreelancerSummary

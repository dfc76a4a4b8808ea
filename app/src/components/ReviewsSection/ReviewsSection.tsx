import { useNavigation } from "@react-navigation/native"
import { formatNumber, type DealRole } from "@sekka/contract"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import RatingSummary from "#components/RatingSummary/RatingSummary.tsx"
import ReviewRow from "#components/ReviewRow/ReviewRow.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import Text from "#components/Text/Text.tsx"
import { useReputation, useReviews } from "#services/chat/useReviews.ts"

const PREVIEW_COUNT = 3

interface ReviewsSectionProps {
  userId: string
  role: DealRole
}

const ReviewsPreview = ({ userId, role }: ReviewsSectionProps) => {
  const { t } = useTranslation("chat")
  const reputationQuery = useReputation(userId, role)
  const reviewsQuery = useReviews(userId, role)
  const queries = [reputationQuery, reviewsQuery]
  const reputation = reputationQuery.data

  if (!reputation || !reviewsQuery.data) {
    const retry = {
      label: t("retry"),
      onPress: () => queries.forEach((query) => void query.refetch()),
    }
    if (queries.some((query) => query.isPaused))
      return <Banner icon={WifiOff} message={t("offline_message")} />
    if (queries.some((query) => query.isError))
      return <Banner tone="error" message={t("reviews_failed")} action={retry} />
    return <ListSkeleton variant="row" count={2} hasGutter={false} />
  }

  return (
    <View>
      <RatingSummary reputation={reputation} />
      {reviewsQuery.items.slice(0, PREVIEW_COUNT).map((review) => (
        <ReviewRow key={review.id} review={review} />
      ))}
      {reputation.review_count === 0 && <Text>{t("no_reviews")}</Text>}
      <Text variant="caption" color="muted">
        {role === "hirer" && reputation.finished_count > 0
          ? t("finished_count", { count: reputation.finished_count })
          : t("reviews_source")}
      </Text>
    </View>
  )
}

/** The reviews that a person earned in one role, for their profile or their job posts. */
const ReviewsSection = (props: ReviewsSectionProps) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  const reviewCount = useReputation(props.userId, props.role).data?.review_count ?? 0
  const seeAll = {
    label: t("see_all_reviews", { total: formatNumber(reviewCount) }),
    onPress: () => navigation.navigate("Reviews", props),
  }

  return (
    <View className="gap-3">
      <SectionHeader
        title={t(`reviews_as_${props.role}`)}
        action={reviewCount > PREVIEW_COUNT ? seeAll : undefined}
      />
      <ReviewsPreview {...props} />
    </View>
  )
}

export default ReviewsSection

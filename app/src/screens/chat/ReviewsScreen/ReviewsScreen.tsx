import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import RatingSummary from "#components/RatingSummary/RatingSummary.tsx"
import ReviewRow from "#components/ReviewRow/ReviewRow.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useReputation, useReviews } from "#services/chat/useReviews.ts"

const ReviewsScreen = ({ route }: StackScreenProps<"Reviews">) => {
  const { userId, role } = route.params
  const { t } = useTranslation("chat")
  const { data: reputation } = useReputation(userId, role)
  const reviewsQuery = useReviews(userId, role)

  return (
    <Screen header={<ScreenHeader title={t(`reviews_as_${role}`)} />}>
      <PagedList
        variant="row"
        query={reviewsQuery}
        keyExtractor={(review) => review.id}
        renderItem={(review) => <ReviewRow review={review} />}
        header={
          reputation && (
            <View tabIndex={0}>
              <RatingSummary reputation={reputation} />
            </View>
          )
        }
        empty={
          <EmptyState
            illustration="people"
            icon={Star}
            title={t("no_reviews")}
            message={t("reviews_source")}
          />
        }
      />
    </Screen>
  )
}

export default ReviewsScreen

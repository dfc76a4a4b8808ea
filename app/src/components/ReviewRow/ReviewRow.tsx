import type { ListedReview } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import ReportButton from "#components/ReportButton/ReportButton.tsx"
import StarRating from "#components/StarRating/StarRating.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

const ReviewRow = ({ review }: { review: ListedReview }) => {
  const { t } = useTranslation("chat")
  const { formatDaysAgo } = useFormatters()
  const queryClient = useQueryClient()
  const isOwn = useCurrentUser().id === review.author_id
  const author = review.author ?? { id: review.author_id, name: null, photo: null }

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={author} size={36} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {author.name ?? t("anonymous_author")}
          </Text>
          <StarRating
            variant="stars"
            size={13}
            value={review.stars}
            caption={formatDaysAgo(review.created_at)}
          />
        </View>
        {!isOwn && (
          <ReportButton
            key={review.id}
            item={{ type: "review", id: review.id }}
            person={review.author}
            onBlocked={() => invalidateEndpoints(queryClient, ["listReviews"])}
            className="-me-3.5"
          />
        )}
      </View>
      {review.comment !== "" && <Text isUserText>{review.comment}</Text>}
    </View>
  )
}

export default ReviewRow

import type { ListedReview } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import StarRating from "#components/StarRating/StarRating.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

const ReviewRow = ({ review }: { review: ListedReview }) => {
  const { t } = useTranslation("chat")
  const { formatDaysAgo } = useFormatters()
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
      </View>
      {review.comment !== "" && <Text isUserText>{review.comment}</Text>}
    </View>
  )
}

export default ReviewRow

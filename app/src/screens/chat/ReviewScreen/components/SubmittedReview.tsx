import { useNavigation } from "@react-navigation/native"
import type { Review } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import StarRating from "#components/StarRating/StarRating.tsx"
import Text from "#components/Text/Text.tsx"

const SubmittedReview = ({ review }: { review: Review }) => {
  const { t } = useTranslation("chat")
  const navigation = useNavigation()
  return (
    <EmptyState illustration="done" title={t("review_thanks")} message={t("review_thanks_message")}>
      <Card variant="wash" className="my-2 items-center gap-2">
        <StarRating variant="stars" size={22} value={review.stars} />
        {review.comment !== "" && (
          <Text isUserText align="center">
            {review.comment}
          </Text>
        )}
      </Card>
      <Button label={t("done")} onPress={() => navigation.goBack()} />
    </EmptyState>
  )
}

export default SubmittedReview

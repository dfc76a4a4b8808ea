import { useTranslation } from "react-i18next"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useConversation } from "#services/chat/useConversations.ts"
import ReviewForm from "./components/ReviewForm.tsx"
import SubmittedReview from "./components/SubmittedReview.tsx"

const ReviewScreen = ({ route }: StackScreenProps<"Review">) => {
  const { t } = useTranslation("chat")
  const query = useConversation(route.params.conversationId)
  const header = <ScreenHeader title={t("review_title")} />

  if (query.data && !query.data.own_review)
    return <ReviewForm header={header} conversation={query.data} />
  return (
    <Screen isScrollable header={header}>
      <QueryView query={query}>
        {({ own_review }) => own_review && <SubmittedReview review={own_review} />}
      </QueryView>
    </Screen>
  )
}

export default ReviewScreen

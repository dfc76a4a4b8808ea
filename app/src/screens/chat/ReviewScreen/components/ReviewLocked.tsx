import type { Conversation } from "@sekka/contract"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import StarRating from "#components/StarRating/StarRating.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { canTakeDealAction } from "#services/chat/useDealMutation.ts"
import FinishSheet from "../../components/FinishSheet.tsx"

const ReviewLocked = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const finishSheet = useDisclosure()
  const canFinish = canTakeDealAction(conversation, "finish")

  return (
    <View className="gap-4">
      <View aria-hidden className="items-center">
        <StarRating variant="stars" size={34} value={0} />
      </View>
      <Banner icon={Lock} message={t(canFinish ? "review_needs_finish" : "review_needs_deal")} />
      {canFinish && (
        <Button variant="tinted" label={t("mark_finished")} onPress={finishSheet.open} />
      )}
      <FinishSheet
        conversation={conversation}
        isOpen={finishSheet.isOpen}
        onClose={finishSheet.close}
      />
    </View>
  )
}

export default ReviewLocked

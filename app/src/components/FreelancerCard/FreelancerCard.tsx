import { useNavigation } from "@react-navigation/native"
import type { FreelancerCard as Freelancer } from "@sekka/contract"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import { useImageViewer } from "#components/ImageViewer/useImageViewer.tsx"
import MatchReason from "#components/MatchReason/MatchReason.tsx"
import SampleGrid from "#components/SampleGrid/SampleGrid.tsx"
import { useStartConversation } from "#services/chat/useStartConversation.ts"
import { useFreelancerPrefetch } from "#services/freelancers/useFreelancer.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import FreelancerSummary from "./FreelancerSummary.tsx"
import MatchingService from "./MatchingService.tsx"

interface FreelancerCardProps {
  freelancer: Freelancer
  /** Why the assistant suggests this person. */
  reason?: string | null
}

const FreelancerCard = ({ freelancer, reason }: FreelancerCardProps) => {
  const { user_id: userId, name, portfolio, matching_service: matchingService } = freelancer
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const isOwnCard = useCurrentUser().id === userId
  const { startConversation, isStarting } = useStartConversation(userId)
  const { viewer, openViewer } = useImageViewer(portfolio)
  useFreelancerPrefetch(userId)

  const handleOpenProfile = () => navigation.navigate("FreelancerProfile", { userId })

  return (
    <Card testID="freelancer-card" className="gap-3">
      <Pressable role="link" onPress={handleOpenProfile} className="active:opacity-70">
        <FreelancerSummary freelancer={freelancer} />
      </Pressable>
      {reason ? <MatchReason reason={reason} /> : null}
      {portfolio.length > 0 && <SampleGrid items={portfolio} onItemPress={openViewer} />}
      {matchingService && <MatchingService service={matchingService} />}
      <View className="flex-row gap-2">
        {!isOwnCard && (
          <Button
            variant="outline"
            size="medium"
            icon={MessageCircle}
            label={t("message_short")}
            accessibilityLabel={t("message_person", { name })}
            isLoading={isStarting}
            onPress={() => startConversation()}
            className="grow"
          />
        )}
        <Button
          variant="tinted"
          size="medium"
          label={t("see_profile")}
          accessibilityLabel={t("see_profile_of", { name })}
          onPress={handleOpenProfile}
          className="shrink grow-[3]"
        />
      </View>
      {viewer}
    </Card>
  )
}

export default memo(FreelancerCard)

import type { NeedGroup } from "@sekka/contract"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FreelancerCard from "#components/FreelancerCard/FreelancerCard.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import DraftPostButton, { type DraftSource } from "./DraftPostButton.tsx"
import UsualPrice from "./UsualPrice.tsx"

interface NeedSectionProps extends DraftSource {
  group: NeedGroup
  initialCardCount: number
}

/** The answer to one need: what was searched for, its usual price, its draft, then the people. */
const NeedSection = ({ group, initialCardCount, ...draftSource }: NeedSectionProps) => {
  const { t } = useTranslation("hiring")
  const expansion = useDisclosure()
  const { title, note, usual_price: usualPrice, freelancers } = group
  const visibleFreelancers = expansion.isOpen ? freelancers : freelancers.slice(0, initialCardCount)
  const hiddenCount = freelancers.length - visibleFreelancers.length

  return (
    <View testID="need-section" className="gap-3">
      <View className="gap-1.5 border-t border-hairline pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text role="heading" variant="header" className="shrink">
            {title}
          </Text>
          <DraftPostButton
            {...draftSource}
            variant={freelancers.length > 0 ? "tinted" : "primary"}
          />
        </View>
        {usualPrice && <UsualPrice range={usualPrice} />}
        {note !== null && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      {visibleFreelancers.map((freelancer) => (
        <FreelancerCard
          key={freelancer.user_id}
          freelancer={freelancer}
          reason={freelancer.reason}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="medium"
          icon={ChevronDown}
          label={t("show_more", { total: hiddenCount })}
          onPress={expansion.open}
        />
      )}
    </View>
  )
}

export default NeedSection

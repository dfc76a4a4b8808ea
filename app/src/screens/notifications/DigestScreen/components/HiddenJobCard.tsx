import type { DigestJob } from "@sekka/contract"
import Ban from "lucide-react-native/icons/ban"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import Text from "#components/Text/Text.tsx"
import { useMutedTraits } from "#services/notifications/useMutedTraits.ts"

interface HiddenJobCardProps {
  job: DigestJob
  onUndo: () => void
}

/** Replaces a job marked "Not for me", and offers to mute whatever was wrong with it. */
const HiddenJobCard = ({ job, onUndo }: HiddenJobCardProps) => {
  const { t } = useTranslation("notifications")
  const { isMuted, muteTrait, unmuteTrait } = useMutedTraits()

  const handleUndo = () => {
    for (const trait of job.traits.filter(isMuted)) unmuteTrait(trait)
    onUndo()
  }

  return (
    <Card variant="wash" className="gap-2">
      <View className="flex-row items-center">
        <View aria-live="polite" className="flex-1">
          <Text variant="label">{t("hidden_title")}</Text>
          <Text isUserText variant="caption" color="muted" align="start" numberOfLines={1}>
            {job.title}
          </Text>
        </View>
        <Button
          variant="text"
          size="medium"
          label={t("undo")}
          accessibilityLabel={t("hidden_undo_label", { title: job.title })}
          onPress={handleUndo}
          className="-me-3"
        />
      </View>
      {job.traits.length > 0 && (
        <View>
          <Text variant="small">{t("mute_prompt")}</Text>
          <ChipRow isWrapping className="-mb-1 mt-1">
            {job.traits.map((trait) => (
              <Chip
                key={trait.id}
                label={trait.label}
                icon={isMuted(trait) ? Ban : undefined}
                isSelected={isMuted(trait)}
                onPress={() => (isMuted(trait) ? unmuteTrait(trait) : muteTrait(trait, job.id))}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Card>
  )
}

export default HiddenJobCard

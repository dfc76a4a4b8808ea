import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import { useMutedTraits } from "#services/notifications/useMutedTraits.ts"

const MutedTraits = () => {
  const { t } = useTranslation("notifications")
  const { mutedTraits, unmuteTrait } = useMutedTraits()
  if (mutedTraits.length === 0) return null

  return (
    <View className="mt-3 gap-1">
      <SectionHeader title={t("muted_title")} />
      <ChipRow isWrapping>
        {mutedTraits.map((trait) => (
          <Chip key={trait.id} label={trait.label} onRemove={() => unmuteTrait(trait)} />
        ))}
      </ChipRow>
    </View>
  )
}

export default MutedTraits

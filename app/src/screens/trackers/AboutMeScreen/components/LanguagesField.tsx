import {
  LANGUAGE_LEVELS,
  SPOKEN_LANGUAGE_IDS,
  SPOKEN_LANGUAGE_NAMES,
  type SpokenLanguage,
} from "@sekka/contract"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import Field from "#components/Field/Field.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

interface LanguagesFieldProps {
  value: SpokenLanguage[]
  onChange: (languages: SpokenLanguage[]) => void
}

const LanguagesField = ({ value, onChange }: LanguagesFieldProps) => {
  const { t } = useTranslation("trackers")
  const { language } = useLanguage()
  const levelOptions = LANGUAGE_LEVELS.map((level) => ({
    value: level,
    label: t(`level_${level}`),
  }))
  const remainingIds = SPOKEN_LANGUAGE_IDS.filter((id) => !value.some((spoken) => spoken.id === id))

  return (
    <Field label={t("about_languages")}>
      {value.map(({ id, level }) => {
        const name = SPOKEN_LANGUAGE_NAMES[id][language]
        return (
          <View key={id} className="flex-row items-center">
            <Text weight="medium" className="w-[72px]">
              {name}
            </Text>
            <SegmentedControl
              label={name}
              options={levelOptions}
              value={level}
              onChange={(newLevel) =>
                onChange(
                  value.map((spoken) => (spoken.id === id ? { id, level: newLevel } : spoken)),
                )
              }
              className="flex-1"
            />
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t("remove_item", { name })}
              onPress={() => onChange(value.filter((spoken) => spoken.id !== id))}
              className="-me-3"
            />
          </View>
        )
      })}
      <ChipRow>
        {remainingIds.map((id) => (
          <Chip
            key={id}
            icon={Plus}
            label={SPOKEN_LANGUAGE_NAMES[id][language]}
            onPress={() => onChange([...value, { id, level: id === "arabic" ? "fluent" : "good" }])}
          />
        ))}
      </ChipRow>
    </Field>
  )
}

export default LanguagesField

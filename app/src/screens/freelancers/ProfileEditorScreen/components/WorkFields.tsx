import { PROFILE_LIMITS } from "@sekka/contract"
import Plus from "lucide-react-native/icons/plus"
import { useController, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import SkillsField from "#components/SkillPicker/SkillsField.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useSkillSuggestions } from "#services/freelancers/useSkillSuggestions.ts"
import type { ProfileFieldProps } from "../useProfileEditor.ts"

const WorkFields = ({ control }: ProfileFieldProps) => {
  const { t } = useTranslation("freelancers")
  const { language } = useLanguage()
  const {
    field: { value: skills, onChange: setSkills },
    fieldState,
  } = useController({ control, name: "skills" })
  const suggestions = useSkillSuggestions(useWatch({ control, name: "headline" }), skills)

  return (
    <>
      <FormTextField
        control={control}
        name="headline"
        label={t("headline")}
        placeholder={t("headline_placeholder")}
        counterLimit={PROFILE_LIMITS.headlineLength}
      />
      <SkillsField
        label={t("skills")}
        value={skills}
        onChange={setSkills}
        maxCount={PROFILE_LIMITS.skillCount}
        error={fieldState.error?.message}
        className="-mt-3"
      />
      {suggestions.length > 0 && (
        <View className="-mt-2 gap-1">
          <Text variant="caption" color="muted">
            {t("suggested_skills")}
          </Text>
          <ChipRow isWrapping>
            {suggestions.map((concept) => (
              <Chip
                key={concept.id}
                icon={Plus}
                label={concept.name[language]}
                onPress={() => setSkills([...skills, concept])}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  )
}

export default WorkFields

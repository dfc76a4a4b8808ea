import type { Concept } from "@sekka/contract"
import { differenceBy, xorBy } from "es-toolkit"
import Plus from "lucide-react-native/icons/plus"
import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import Field, { type FieldProps } from "#components/Field/Field.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import SkillPicker from "./SkillPicker.tsx"

const MAX_SUGGESTION_COUNT = 5

interface SkillsFieldProps extends FieldProps {
  value: readonly Concept[]
  onChange: (concepts: Concept[]) => void
  maxCount?: number
  /** Offered as one-tap additions. */
  suggestions?: readonly Concept[]
}

const SkillsField = ({
  value,
  onChange,
  maxCount,
  suggestions = [],
  ...fieldProps
}: SkillsFieldProps) => {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const sheet = useDisclosure()
  const toggleConcept = (concept: Concept) => onChange(xorBy(value, [concept], ({ id }) => id))

  return (
    <Field {...fieldProps}>
      <ChipRow isWrapping>
        {value.map((concept) => (
          <Chip
            key={concept.id}
            label={concept.name[language]}
            onRemove={() => toggleConcept(concept)}
          />
        ))}
        {differenceBy(suggestions, value, ({ id }) => id)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((concept) => (
            <Chip
              key={concept.id}
              icon={Plus}
              label={concept.name[language]}
              onPress={() => toggleConcept(concept)}
            />
          ))}
        <Chip
          icon={suggestions.length > 0 ? Search : Plus}
          label={t("skill_add")}
          onPress={sheet.open}
        />
      </ChipRow>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        isFullHeight
        footer={<Button label={t("done")} onPress={sheet.close} />}
      >
        <SkillPicker
          selectedIds={value.map(({ id }) => id)}
          maxCount={maxCount}
          onSelect={toggleConcept}
        />
      </Sheet>
    </Field>
  )
}

export default SkillsField

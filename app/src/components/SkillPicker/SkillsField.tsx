import type { Concept } from "@sekka/contract"
import { xorBy } from "es-toolkit"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import Field, { type FieldProps } from "#components/Field/Field.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import SkillPicker from "./SkillPicker.tsx"

interface SkillsFieldProps extends FieldProps {
  value: readonly Concept[]
  onChange: (concepts: Concept[]) => void
  maxCount?: number
}

const SkillsField = ({ value, onChange, maxCount, ...fieldProps }: SkillsFieldProps) => {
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
        <Chip icon={Plus} label={t("skill_add")} onPress={sheet.open} />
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

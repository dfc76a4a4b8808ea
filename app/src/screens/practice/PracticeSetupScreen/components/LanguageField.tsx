import { LANGUAGES, type NewPractice } from "@sekka/contract"
import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Field from "#components/Field/Field.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

interface LanguageFieldProps {
  control: Control<NewPractice>
  name: "question_lang" | "feedback_lang"
  label: string
}

const LanguageField = ({ control, name, label }: LanguageFieldProps) => {
  const { t } = useTranslation("practice")
  const { language } = useLanguage()
  const { field } = useController({ control, name })
  const options = LANGUAGES.map((value) => ({ value, label: t(`language_${value}`) }))
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value ?? language}
        onChange={field.onChange}
      />
    </Field>
  )
}

export default LanguageField

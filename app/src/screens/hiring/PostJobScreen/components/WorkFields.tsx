import { POST_LIMITS } from "@sekka/contract"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import SkillsField from "#components/SkillPicker/SkillsField.tsx"
import type { PostFormControl } from "#services/hiring/postForm.ts"

const DESCRIPTION_MIN_HEIGHT = 176

const WorkFields = ({ control }: { control: PostFormControl }) => {
  const { t } = useTranslation("hiring")
  const skills = useController({ control, name: "skills" })

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t("field_title")}
        placeholder={t("field_title_placeholder")}
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        minHeight={DESCRIPTION_MIN_HEIGHT}
        label={t("field_description")}
        placeholder={t("field_description_placeholder")}
      />
      <SkillsField
        label={t("field_skills")}
        hint={t("field_skills_hint")}
        value={skills.field.value}
        onChange={skills.field.onChange}
        maxCount={POST_LIMITS.skillCount}
        error={skills.fieldState.error?.message}
      />
    </>
  )
}

export default WorkFields

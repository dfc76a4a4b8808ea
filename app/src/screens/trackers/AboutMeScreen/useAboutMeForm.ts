import {
  ABOUT_ME_LIMITS,
  aboutMeInputSchema,
  aboutMeSchema,
  mergeAboutMe,
  parseWholeNumber,
  toAboutMeInput,
  type AboutMe,
} from "@sekka/contract"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useReplaceAboutMe } from "#services/trackers/useAboutMe.ts"

// The form holds whole concepts, because its chips show their names.
const formSchema = aboutMeInputSchema
  .extend({ skills: aboutMeSchema.shape.skills.max(ABOUT_ME_LIMITS.skillCount) })
  .required()

export const useAboutMeForm = (aboutMe: AboutMe, onSaved: () => void) => {
  const replacement = useReplaceAboutMe()
  const { form, submit } = useSchemaForm(formSchema, {
    defaultValues: aboutMe,
    draftKey: "about-me",
    onSubmit: (values) => replacement.mutateAsync({ body: toAboutMeInput(values) }).then(onSaved),
  })

  const addToForm = (additions: AboutMe) => {
    const values = form.getValues()
    const merged = mergeAboutMe(
      { ...values, experience_years: parseWholeNumber(String(values.experience_years)) },
      additions,
    )
    for (const name of formSchema.keyof().options) form.setValue(name, merged[name])
  }

  return { control: form.control, submit, addToForm, isSaving: replacement.isPending }
}

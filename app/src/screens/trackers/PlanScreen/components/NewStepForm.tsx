import { newStepSchema } from "@sekka/contract"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import DateField from "#components/DateField/DateField.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useAddStep } from "#services/trackers/trackerMutations.ts"

interface NewStepFormProps {
  trackerId: string
  onAdded: () => void
}

const NewStepForm = ({ trackerId, onAdded }: NewStepFormProps) => {
  const { t } = useTranslation("trackers")
  const addition = useAddStep()
  const { form, submit } = useSchemaForm(newStepSchema, {
    defaultValues: { text: "", due: null },
    draftKey: `new-plan-step:${trackerId}`,
    onSubmit: (body) => addition.mutateAsync({ params: { id: trackerId }, body }).then(onAdded),
  })
  const { field: dueField } = useController({ control: form.control, name: "due" })

  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="text"
        label={t("step_text")}
        placeholder={t("step_text_placeholder")}
      />
      <DateField
        label={t("step_date")}
        placeholder={t("step_no_date")}
        value={dueField.value}
        onChange={dueField.onChange}
      />
      <Button label={t("add")} isLoading={addition.isPending} onPress={submit} />
    </View>
  )
}

export default NewStepForm

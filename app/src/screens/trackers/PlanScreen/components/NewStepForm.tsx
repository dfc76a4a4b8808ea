import { newStepSchema } from "@sekka/contract"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import CalendarSheet from "#components/CalendarSheet/CalendarSheet.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import SelectField from "#components/SelectField/SelectField.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useAddStep } from "#services/trackers/trackerMutations.ts"
import { getToday } from "#utils/formatDate.ts"

interface NewStepFormProps {
  trackerId: string
  onAdded: () => void
}

const NewStepForm = ({ trackerId, onAdded }: NewStepFormProps) => {
  const { t } = useTranslation("trackers")
  const { formatDay } = useFormatters()
  const calendar = useDisclosure()
  const addition = useAddStep()
  const { form, submit } = useSchemaForm(newStepSchema, {
    defaultValues: { text: "", due: null },
    draftKey: `new-plan-step:${trackerId}`,
    onSubmit: (body) => addition.mutateAsync({ params: { id: trackerId }, body }).then(onAdded),
  })
  const { field: dueField } = useController({ control: form.control, name: "due" })
  const { value: due = null, onChange: setDue } = dueField

  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="text"
        label={t("step_text")}
        placeholder={t("step_text_placeholder")}
      />
      <SelectField
        label={t("step_date")}
        icon={CalendarDays}
        value={due && formatDay(due)}
        placeholder={t("step_no_date")}
        onPress={calendar.open}
      />
      <Button label={t("add")} isLoading={addition.isPending} onPress={submit} />
      <CalendarSheet
        isOpen={calendar.isOpen}
        onClose={calendar.close}
        title={t("step_date")}
        value={due}
        minDate={getToday()}
        onSelect={setDue}
        onClear={() => setDue(null)}
      />
    </View>
  )
}

export default NewStepForm

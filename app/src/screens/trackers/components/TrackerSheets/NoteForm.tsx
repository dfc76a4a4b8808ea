import { TRACKER_LIMITS, trackerChangesSchema, type Tracker } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"

const noteSchema = trackerChangesSchema.pick({ note: true }).required()

interface NoteFormProps {
  tracker: Tracker
  onSubmit: (values: { note: string }) => void
}

const NoteForm = ({ tracker, onSubmit }: NoteFormProps) => {
  const { t } = useTranslation("trackers")
  const { form, submit } = useSchemaForm(noteSchema, {
    defaultValues: { note: tracker.note },
    draftKey: `tracker-note:${tracker.id}`,
    onSubmit,
  })

  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="note"
        label={t("note_title")}
        isLabelHidden
        placeholder={t("note_placeholder")}
        hint={t("only_you")}
        multiline
        counterLimit={TRACKER_LIMITS.noteLength}
      />
      <Button label={t("save")} onPress={submit} />
    </View>
  )
}

export default NoteForm

import { APPLICATION_LIMITS } from "@sekka/contract"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import type { ApplicationFormControl } from "#services/hiring/applicationForm.ts"
import { useTrackerOfJob } from "#services/trackers/useTrackers.ts"

interface NoteFieldProps {
  control: ApplicationFormControl
  jobId: string
}

const NoteField = ({ control, jobId }: NoteFieldProps) => {
  const { t } = useTranslation("hiring")
  const { field: note } = useController({ control, name: "note" })
  const planDraft = useTrackerOfJob(jobId)?.plan?.steps.find(({ kind }) => kind === "apply")?.draft

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t("your_note")}
        placeholder={t("your_note_placeholder")}
        counterLimit={APPLICATION_LIMITS.noteLength}
      />
      {planDraft && note.value === "" ? (
        <Button
          variant="tinted"
          size="medium"
          icon={Sparkles}
          label={t("use_plan_draft")}
          onPress={() => note.onChange(planDraft)}
        />
      ) : null}
    </View>
  )
}

export default NoteField

import {
  PLAN_LIMITS,
  stepChangesSchema,
  type Plan,
  type PlanStep,
  type StepChanges,
} from "@sekka/contract"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useImproveDraft } from "#services/trackers/trackerMutations.ts"

const DRAFT_FIELD_HEIGHT = 220
const stepTextSchema = stepChangesSchema.pick({ text: true, draft: true })

interface EditStepFormProps {
  plan: Plan
  step: PlanStep
  onSubmit: (changes: StepChanges) => void
}

const EditStepForm = ({ plan, step, onSubmit }: EditStepFormProps) => {
  const { t } = useTranslation("trackers")
  const improvement = useImproveDraft()
  const { form, submit } = useSchemaForm(stepTextSchema, {
    defaultValues:
      step.draft === null ? { text: step.text } : { text: step.text, draft: step.draft },
    draftKey: `plan-step:${step.id}`,
    onSubmit,
  })

  const handleImprove = () => {
    const original = form.getValues("draft") ?? ""
    improvement.mutate(
      { params: { id: plan.tracker_id }, body: { draft: original } },
      {
        onSuccess: ({ draft }) => {
          form.setValue("draft", draft)
          showToast(t("draft_improved"), {
            action: { label: t("undo"), onPress: () => form.setValue("draft", original) },
          })
        },
      },
    )
  }

  return (
    <View className="gap-4">
      <FormTextField control={form.control} name="text" label={t("step_text")} />
      {step.draft !== null && (
        <FormTextField
          control={form.control}
          name="draft"
          label={t("step_draft")}
          multiline
          minHeight={DRAFT_FIELD_HEIGHT}
          readOnly={improvement.isPending}
          counterLimit={PLAN_LIMITS.draftLength}
        />
      )}
      <View className="gap-2">
        {step.draft !== null && plan.can_improve_drafts && (
          <Button
            variant="tinted"
            icon={Sparkles}
            label={t(improvement.isPending ? "draft_improving" : "draft_improve")}
            isLoading={improvement.isPending}
            onPress={handleImprove}
          />
        )}
        <Button label={t("save")} onPress={submit} />
      </View>
    </View>
  )
}

export default EditStepForm

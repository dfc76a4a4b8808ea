import {
  canCombineWithTakeDown,
  MODERATION_NOTE_LENGTH,
  moderationDecisionSchema,
  SANCTIONS,
  type ModerationAction,
  type ReportDetails,
} from "@sekka/contract"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Checkbox from "#components/Checkbox/Checkbox.tsx"
import FieldError from "#components/FieldError/FieldError.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import Text from "#components/Text/Text.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useDecideReport } from "#services/moderation/useReports.ts"

interface DecisionFormProps {
  report: ReportDetails
  action: ModerationAction
  onDecided: () => void
}

const DecisionForm = ({ report, action, onDecided }: DecisionFormProps) => {
  const { t } = useTranslation("account")
  const decision = useDecideReport()
  const { form, submit } = useSchemaForm(moderationDecisionSchema, {
    defaultValues: { action, note: "", with_take_down: false },
    draftKey: `decision:${report.id}:${action}`,
    onSubmit: async (body) => {
      await decision.mutateAsync({ params: { id: report.id }, body })
      onDecided()
    },
  })

  return (
    <View className="gap-3">
      <Text color="muted">{t(`action_${action}_hint`)}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t("decision_note")}
        hint={t(SANCTIONS.includes(action) ? "decision_note_shared" : "decision_note_internal")}
        counterLimit={MODERATION_NOTE_LENGTH}
        minHeight={84}
      />
      {canCombineWithTakeDown(action) && report.available_actions.includes("take_down") && (
        <Controller
          control={form.control}
          name="with_take_down"
          render={({ field }) => (
            <Checkbox
              label={t("decision_take_down")}
              isChecked={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FieldError message={decision.error?.message} />
      <Button label={t(`action_${action}`)} isLoading={decision.isPending} onPress={submit} />
    </View>
  )
}

export default DecisionForm

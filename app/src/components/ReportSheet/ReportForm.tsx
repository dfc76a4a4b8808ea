import {
  REPORT_DETAILS_LENGTH,
  reportFieldsSchema,
  type Person,
  type ReportedItem,
  type ReportReason,
} from "@sekka/contract"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Checkbox from "#components/Checkbox/Checkbox.tsx"
import FieldError from "#components/FieldError/FieldError.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useBlockUser } from "#services/blocks/useBlocks.ts"

const detailsSchema = reportFieldsSchema.pick({ details: true })

export interface ReportSubject {
  item: ReportedItem
  /** The item's author, if the sheet should offer to block them. */
  person?: Pick<Person, "id" | "name"> | null
  onBlocked?: () => void
}

interface ReportFormProps extends ReportSubject {
  reason: ReportReason
  onChangeReason: () => void
  onSent: () => void
}

const getDisclosureKey = ({ type }: ReportedItem) =>
  type === "chat" || type === "coach_reply"
    ? (`report_shares_${type}` as const)
    : "report_shares_copy"

const ReportForm = ({
  item,
  person,
  reason,
  onBlocked,
  onChangeReason,
  onSent,
}: ReportFormProps) => {
  const { t } = useTranslation("account")
  const report = useApiMutation("createReport", { isErrorHandled: true })
  const block = useBlockUser()
  const [isBlockChosen, setIsBlockChosen] = useState(false)

  const { form, submit } = useSchemaForm(detailsSchema, {
    defaultValues: { details: "" },
    draftKey: `report:${item.type}:${item.id}`,
    onSubmit: async ({ details }) => {
      // If the block fails, sending again is safe: the server stores a repeated report once.
      await report.mutateAsync({ body: { item, reason, details } })
      if (person && isBlockChosen) await block.mutateAsync({ body: { user_id: person.id } })
      onSent()
      showToast(t("report_done"))
      if (isBlockChosen) onBlocked?.()
    },
  })

  return (
    <View className="gap-3 pt-2">
      <SectionHeader
        title={t(`reason_${reason}`)}
        action={{ label: t("report_change_reason"), onPress: onChangeReason }}
      />
      <FormTextField
        multiline
        control={form.control}
        name="details"
        label={t("report_details")}
        hint={t("optional")}
        counterLimit={REPORT_DETAILS_LENGTH}
        minHeight={84}
      />
      {person && (
        <Checkbox
          label={t("report_block", { name: person.name ?? t("unnamed_person") })}
          description={t("report_block_hint")}
          isChecked={isBlockChosen}
          onChange={setIsBlockChosen}
        />
      )}
      <Banner icon={ShieldCheck} message={t(getDisclosureKey(item))} />
      <FieldError message={(report.error ?? block.error)?.message} />
      <Button
        label={t("report_send")}
        isLoading={report.isPending || block.isPending}
        onPress={submit}
      />
    </View>
  )
}

export default ReportForm

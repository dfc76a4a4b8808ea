import { DEAL_SCOPE_LENGTH, dealTermsSchema, type Conversation } from "@sekka/contract"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import DateField from "#components/DateField/DateField.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import Text from "#components/Text/Text.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useDealMutation } from "#services/chat/useDealMutation.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"
import { getSubject } from "../../../conversationLabels.ts"

interface TermsFormProps {
  conversation: Conversation
  /** The price to start from when nothing has been proposed. */
  suggestedPrice: number | undefined
  onProposed: () => void
}

const TermsForm = ({ conversation, suggestedPrice, onProposed }: TermsFormProps) => {
  const { t } = useTranslation("chat")
  const { id, deal, peer } = conversation
  const { givenName } = usePersonName(peer)
  const propose = useDealMutation("proposeDeal")
  const { form, submit } = useSchemaForm(dealTermsSchema, {
    defaultValues: {
      price_egp: deal?.price_egp ?? suggestedPrice ?? "",
      scope: deal?.scope ?? getSubject(conversation) ?? "",
      delivery_date: deal?.delivery_date ?? null,
    },
    draftKey: `deal:${id}:${deal?.version ?? 0}`,
    onSubmit: (body) => propose.mutateAsync({ params: { id }, body }).then(onProposed),
  })
  const { field, fieldState } = useController({ control: form.control, name: "delivery_date" })

  return (
    <View className="gap-3">
      <FormTextField
        control={form.control}
        name="price_egp"
        inputMode="numeric"
        label={t("deal_price")}
        suffix={t("currency_egp")}
      />
      <FormTextField
        multiline
        minHeight={80}
        control={form.control}
        name="scope"
        label={t("deal_scope")}
        placeholder={t("deal_scope_placeholder")}
        counterLimit={DEAL_SCOPE_LENGTH}
      />
      <DateField
        label={t("delivery_date")}
        placeholder={t("optional")}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Text variant="caption" color="muted">
        {t("proposal_notice", { name: givenName })}
      </Text>
      <Button label={t("send_proposal")} isLoading={propose.isPending} onPress={submit} />
    </View>
  )
}

export default TermsForm

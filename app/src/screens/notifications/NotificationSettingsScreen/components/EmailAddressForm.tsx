import { emailFormSchema } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useRequestCode } from "#services/session/useSentCode.ts"

const EmailAddressForm = () => {
  const { t } = useTranslation("notifications")
  const codeRequest = useRequestCode("add-email")
  const { form, submit } = useSchemaForm(emailFormSchema, {
    defaultValues: { identifier: "" },
    draftKey: "add-email:address",
    onSubmit: (body) => codeRequest.mutateAsync({ body }),
  })

  return (
    <View className="gap-4">
      <FormTextField
        autoFocus
        isLeftToRight
        control={form.control}
        name="identifier"
        label={t("email_label")}
        hint={t("email_hint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {codeRequest.error && <Banner tone="error" message={codeRequest.error.message} />}
      <Button label={t("email_send_code")} isLoading={codeRequest.isPending} onPress={submit} />
    </View>
  )
}

export default EmailAddressForm

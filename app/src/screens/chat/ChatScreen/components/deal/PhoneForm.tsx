import { phoneSchema } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { z } from "zod"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"
import { toNationalPhone } from "#utils/formatIdentifier.ts"

const phoneFormSchema = z.object({ phone_e164: phoneSchema })

const PhoneForm = ({ onSaved }: { onSaved: () => void }) => {
  const { t } = useTranslation("chat")
  const updateMe = useUpdateMe()
  const signInMobile = useCurrentUser().identifiers.find((identifier) => !identifier.includes("@"))
  const { form, submit } = useSchemaForm(phoneFormSchema, {
    defaultValues: { phone_e164: toNationalPhone(signInMobile ?? "") },
    onSubmit: (body) => updateMe.mutateAsync({ body }).then(onSaved),
  })

  return (
    <View className="gap-4">
      <FormTextField
        isLeftToRight
        control={form.control}
        name="phone_e164"
        inputMode="tel"
        autoComplete="tel"
        label={t("phone_label")}
        hint={t("phone_hint")}
        onSubmitEditing={submit}
      />
      <Button label={t("save")} isLoading={updateMe.isPending} onPress={submit} />
    </View>
  )
}

export default PhoneForm

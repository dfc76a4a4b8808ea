import { FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import ContactFields from "#components/ContactFields/ContactFields.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { contactFormSchema, toContactFormValues } from "#services/account/contactForm.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"

const ContactDetailsScreen = ({ navigation }: StackScreenProps<"ContactDetails">) => {
  const { t } = useTranslation("account")
  const user = useCurrentUser()
  const accountUpdate = useUpdateMe()
  const { form, submit } = useSchemaForm(contactFormSchema, {
    defaultValues: toContactFormValues(user),
    draftKey: "contactDetails",
    onSubmit: async (body) => {
      await accountUpdate.mutateAsync({ body })
      showToast(t("saved"))
      if (navigation.isFocused()) navigation.goBack()
    },
  })

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("contacts")} />}
      footer={<Button label={t("save")} isLoading={accountUpdate.isPending} onPress={submit} />}
      contentClassName="mt-2 gap-4"
    >
      <FormProvider {...form}>
        <ContactFields />
      </FormProvider>
    </Screen>
  )
}

export default ContactDetailsScreen

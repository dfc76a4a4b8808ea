import { savedSearchInputSchema } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useFollowSearch } from "#services/notifications/useSavedSearches.ts"

const formSchema = savedSearchInputSchema.pick({ text: true }).required()

const NewSearchForm = ({ onFollowed }: { onFollowed: () => void }) => {
  const { t } = useTranslation("notifications")
  const { followSearch, isPending, error } = useFollowSearch({ isErrorHandled: true })
  const { form, submit } = useSchemaForm(formSchema, {
    defaultValues: { text: "" },
    draftKey: "saved-search",
    onSubmit: (input) => followSearch(input).then(onFollowed),
  })

  return (
    <View className="gap-4">
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label={t("search_label")}
        placeholder={t("search_placeholder")}
        onSubmitEditing={submit}
      />
      {error && !error.fields.text && <Banner tone="error" message={error.message} />}
      <Button label={t("search_submit")} isLoading={isPending} onPress={submit} />
    </View>
  )
}

export default NewSearchForm

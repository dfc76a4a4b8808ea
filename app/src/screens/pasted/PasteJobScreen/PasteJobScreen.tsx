import { pastedTextSchema } from "@sekka/contract"
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import Eraser from "lucide-react-native/icons/eraser"
import Sparkles from "lucide-react-native/icons/sparkles"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { usePasteJobs } from "#services/pasted/pastedJobMutations.ts"
import { usePorts } from "#services/ServicesContext.ts"
import PasteBenefits from "./components/PasteBenefits.tsx"

const FIELD_MIN_HEIGHT = 168

const PasteJobScreen = ({ navigation }: StackScreenProps<"PasteJob">) => {
  const { t } = useTranslation("pasted")
  const { clipboard } = usePorts()
  const isOnline = useIsOnline()
  const pasting = usePasteJobs()

  const { form, submit } = useSchemaForm(pastedTextSchema, {
    defaultValues: { text: "" },
    draftKey: "pasted-ad",
    onSubmit: async (body) => {
      const { items } = await pasting.mutateAsync(
        { body },
        { onError: ({ message }) => form.setError("text", { message }) },
      )
      form.reset({ text: "" })
      navigation.navigate("PastedJobs", { jobIds: items.map(({ id }) => id) })
    },
  })
  const isEmpty = useWatch({ control: form.control, name: "text" }) === ""

  const replaceText = (text: string) => {
    form.setValue("text", text, { shouldDirty: true })
    form.clearErrors()
  }

  const handlePaste = async () => {
    // The system rejects when the person declines to share the clipboard.
    const text = await clipboard.readText().catch(() => "")
    if (text.trim() === "") form.setError("text", { message: t("paste_clipboard_empty") })
    else replaceText(text)
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("paste_title")} />}
      contentClassName="gap-4"
      footer={
        <Button
          icon={Sparkles}
          label={t("paste_submit")}
          isLoading={pasting.isPending}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <View className="gap-1">
        <Text variant="title" role="heading">
          {t("paste_heading")}
        </Text>
        <Text color="muted">{t("paste_intro")}</Text>
      </View>
      {!isOnline && <Banner icon={WifiOff} message={t("paste_offline")} />}
      <FormTextField
        control={form.control}
        name="text"
        label={t("paste_label")}
        placeholder={t("paste_placeholder")}
        multiline
        autoCorrect={false}
        minHeight={FIELD_MIN_HEIGHT}
      />
      {isEmpty ? (
        <Button
          variant="tinted"
          size="medium"
          icon={ClipboardPaste}
          label={t("paste_from_clipboard")}
          onPress={handlePaste}
        />
      ) : (
        <Button
          variant="outline"
          size="medium"
          icon={Eraser}
          label={t("clear")}
          onPress={() => replaceText("")}
        />
      )}
      <PasteBenefits />
    </Screen>
  )
}

export default PasteJobScreen

import { endpoints, isAboutMeEmpty, LIMITS, type AboutMe } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AboutMeSummary from "#components/AboutMeSummary/AboutMeSummary.tsx"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import Text from "#components/Text/Text.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useExtractAboutMe } from "#services/trackers/useAboutMe.ts"

const CV_FIELD_HEIGHT = 180

/** Takes a pasted CV, shows what was read from it, and passes that to `onConfirm` once it is confirmed. */
const CvReader = ({ onConfirm }: { onConfirm: (extracted: AboutMe) => void }) => {
  const { t } = useTranslation("trackers")
  const extraction = useExtractAboutMe()
  const { form, submit } = useSchemaForm(endpoints.extractAboutMe.body, {
    defaultValues: { text: "" },
    draftKey: "pasted-cv",
    onSubmit: (body) => extraction.mutateAsync({ body }),
  })
  const extracted = extraction.data

  if (extracted && !isAboutMeEmpty(extracted)) {
    return (
      <View className="gap-3">
        <Text color="muted">{t("cv_found")}</Text>
        <Card variant="wash">
          <AboutMeSummary aboutMe={extracted} />
        </Card>
        <Button label={t("cv_use")} onPress={() => onConfirm(extracted)} />
        <Button variant="text" size="medium" label={t("cv_back")} onPress={extraction.reset} />
      </View>
    )
  }

  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="text"
        label={t("cv_label")}
        isLabelHidden
        placeholder={t("cv_placeholder")}
        hint={t("cv_hint")}
        multiline
        minHeight={CV_FIELD_HEIGHT}
        counterLimit={LIMITS.pastedTextLength}
      />
      {extracted && <Banner tone="warning" message={t("cv_nothing_found")} />}
      {extraction.error && <Banner tone="error" message={extraction.error.message} />}
      <Button label={t("cv_read")} isLoading={extraction.isPending} onPress={submit} />
    </View>
  )
}

export default CvReader

import { newPracticeSchema } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useStartPractice } from "#services/practice/usePractice.ts"
import EarlierPractices from "./components/EarlierPractices.tsx"
import LanguageField from "./components/LanguageField.tsx"
import SubjectFields from "./components/SubjectFields.tsx"

const PracticeSetupScreen = ({ navigation, route }: StackScreenProps<"PracticeSetup">) => {
  const { t } = useTranslation("practice")
  const { language } = useLanguage()
  const start = useStartPractice()
  const { form, submit } = useSchemaForm(newPracticeSchema, {
    defaultValues: {
      job_id: route.params?.jobId ?? null,
      role: route.params?.role ?? "",
      question_lang: language,
      feedback_lang: language,
    },
    onSubmit: async (body) => {
      const { thread_id: threadId } = await start.mutateAsync({ body })
      // After a slow response, `replace` would remove whichever screen the person has moved to.
      if (navigation.isFocused()) navigation.replace("Practice", { threadId })
    },
  })

  return (
    <Screen
      isScrollable
      contentClassName="gap-5"
      header={<ScreenHeader title={t("title")} />}
      footer={<Button label={t("start")} isLoading={start.isPending} onPress={submit} />}
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t("setup_heading")}
        </Text>
        <Text color="muted">{t("setup_message")}</Text>
      </View>
      <SubjectFields control={form.control} />
      <LanguageField control={form.control} name="question_lang" label={t("question_language")} />
      <LanguageField control={form.control} name="feedback_lang" label={t("feedback_language")} />
      <EarlierPractices onOpen={(threadId) => navigation.navigate("Practice", { threadId })} />
    </Screen>
  )
}

export default PracticeSetupScreen

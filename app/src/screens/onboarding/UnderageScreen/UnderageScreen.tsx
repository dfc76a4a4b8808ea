import { UNDERAGE_MESSAGE } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import type { SignInScreenProps } from "#navigation/onboardingRoutes.ts"
import StepIllustration from "../components/StepIllustration/StepIllustration.tsx"

const UnderageScreen = ({ navigation }: SignInScreenProps<"Underage">) => {
  const { t } = useTranslation("onboarding")
  const { language } = useLanguage()

  return (
    <Screen
      isScrollable
      contentClassName="justify-center gap-3"
      footer={
        <Button
          variant="outline"
          label={t("underage_action")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <StepIllustration name="underage" />
      <Text role="heading" variant="title" align="center" className="mt-2">
        {UNDERAGE_MESSAGE[language]}
      </Text>
      <Text color="muted" align="center">
        {t("underage_message")}
      </Text>
    </Screen>
  )
}

export default UnderageScreen

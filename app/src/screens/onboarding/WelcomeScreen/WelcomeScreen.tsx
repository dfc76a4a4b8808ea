import { useIsFocused } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { StatusBar, View } from "react-native"
import Button from "#components/Button/Button.tsx"
import LanguageSwitch from "#components/LanguageSwitch/LanguageSwitch.tsx"
import Logo from "#components/Logo/Logo.tsx"
import Screen from "#components/Screen/Screen.tsx"
import Text from "#components/Text/Text.tsx"
import type { SignInScreenProps } from "#navigation/onboardingRoutes.ts"
import { useBirthDate } from "#services/onboarding/useSubmitCode.ts"
import WelcomeHero from "./components/WelcomeHero.tsx"

const WelcomeScreen = ({ navigation }: SignInScreenProps<"Welcome">) => {
  const { t } = useTranslation("onboarding")
  const isFocused = useIsFocused()
  const [, , clearBirthDate] = useBirthDate()

  const handleSignInPress = () => {
    clearBirthDate()
    navigation.navigate("SignIn")
  }

  return (
    <Screen
      isScrollable
      isFullBleed
      contentClassName="gap-4"
      footer={
        <>
          <Button label={t("welcome_start")} onPress={() => navigation.navigate("BirthDate")} />
          <Button
            variant="text"
            size="medium"
            label={t("welcome_sign_in")}
            onPress={handleSignInPress}
          />
        </>
      }
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <WelcomeHero />
      <View className="items-center gap-1 pt-1">
        <Logo hasWordmark size={40} />
        <Text role="heading" variant="header" align="center">
          {t("tagline")}
        </Text>
        <Text color="muted" align="center">
          {t("welcome_message")}
        </Text>
      </View>
      <LanguageSwitch />
    </Screen>
  )
}

export default WelcomeScreen

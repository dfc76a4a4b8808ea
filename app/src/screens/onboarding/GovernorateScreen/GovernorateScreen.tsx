import type { GovernorateId } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import GovernoratePicker from "#components/GovernoratePicker/GovernoratePicker.tsx"
import type { SetupScreenProps } from "#navigation/onboardingRoutes.ts"
import { useActiveRole } from "#services/session/useActiveRole.ts"
import StepScreen from "../components/StepScreen.tsx"

const GovernorateScreen = ({ navigation }: SetupScreenProps<"Governorate">) => {
  const { t } = useTranslation("onboarding")
  const { activeRole } = useActiveRole()
  const [city, setCity] = useState<GovernorateId | null>(null)

  const handleContinue = () => {
    if (city) navigation.navigate("Consent", { city })
  }

  return (
    <StepScreen
      step="governorate"
      title={t("governorate_title")}
      message={t(`governorate_message_${activeRole}`)}
      action={{ label: t("continue"), isDisabled: !city, onPress: handleContinue }}
    >
      <GovernoratePicker value={city} onChange={setCity} />
    </StepScreen>
  )
}

export default GovernorateScreen

import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import Card from "#components/Card/Card.tsx"
import SwitchRow from "#components/SwitchRow/SwitchRow.tsx"
import type { SetupScreenProps } from "#navigation/onboardingRoutes.ts"
import { useActiveRole } from "#services/session/useActiveRole.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"
import StepScreen from "../components/StepScreen.tsx"

const ConsentScreen = ({ route }: SetupScreenProps<"Consent">) => {
  const { t } = useTranslation("onboarding")
  const { activeRole } = useActiveRole()
  const accountUpdate = useUpdateMe()
  const [isDigestOn, setIsDigestOn] = useState(false)
  const [hasCheckinConsent, setHasCheckinConsent] = useState(false)

  // Saving the governorate ends onboarding, so it waits until consent has been asked.
  const handleFinish = () =>
    accountUpdate.mutate({
      body: { city: route.params.city, digest_on: isDigestOn, checkins_consent: hasCheckinConsent },
    })

  return (
    <StepScreen
      step="consent"
      title={t("consent_title")}
      message={t(`consent_message_${activeRole}`)}
      action={{
        label: t("consent_action"),
        isLoading: accountUpdate.isPending,
        onPress: handleFinish,
      }}
    >
      <Card variant="outline" padding="none" className="px-4">
        <SwitchRow
          hasDivider
          icon={BriefcaseBusiness}
          label={t("consent_digest")}
          description={t("consent_digest_description")}
          isOn={isDigestOn}
          onChange={setIsDigestOn}
        />
        <SwitchRow
          icon={Sparkles}
          label={t("consent_checkins")}
          description={t("consent_checkins_description")}
          isOn={hasCheckinConsent}
          onChange={setHasCheckinConsent}
        />
      </Card>
    </StepScreen>
  )
}

export default ConsentScreen

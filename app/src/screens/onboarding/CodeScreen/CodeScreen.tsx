import { SIGN_IN_CODE_LENGTH } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import CodeField from "#components/CodeField/CodeField.tsx"
import ResendCodeButton from "#components/ResendCodeButton/ResendCodeButton.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import type { SignInScreenProps } from "#navigation/onboardingRoutes.ts"
import { useBirthDate, useSubmitCode } from "#services/onboarding/useSubmitCode.ts"
import { useRequestCode, useSentCode } from "#services/session/useSentCode.ts"
import { formatIdentifier } from "#utils/formatIdentifier.ts"
import StepScreen from "../components/StepScreen.tsx"

const CodeScreen = ({ navigation }: SignInScreenProps<"Code">) => {
  const { t } = useTranslation("onboarding")
  const [code, setCode] = useState("")
  const [birthDate] = useBirthDate()
  const [sentCode] = useSentCode()
  const codeRequest = useRequestCode()
  const { submitCode, isPending, error, reset } = useSubmitCode((verifiedCode) =>
    navigation.navigate("BirthDate", { verifiedCode }),
  )

  if (!sentCode) return null
  const { identifier, resendAt } = sentCode

  const handleCodeChange = (nextCode: string) => {
    // A seventh digit leaves the code as it was, and must not spend another of the five tries.
    if (nextCode === code) return
    setCode(nextCode)
    reset()
    codeRequest.reset()
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode, birthDate)
  }

  const handleCodeResent = () => {
    handleCodeChange("")
    showToast(t("code_resent"))
  }

  return (
    <StepScreen
      step="code"
      hasProgress={birthDate !== null}
      title={t("code_title")}
      message={t("code_message", { identifier: formatIdentifier(identifier) })}
      action={{
        label: t("continue"),
        isLoading: isPending,
        isDisabled: code.length < SIGN_IN_CODE_LENGTH,
        onPress: () => submitCode(code, birthDate),
      }}
    >
      <CodeField
        label={t("code_label")}
        value={code}
        onChange={handleCodeChange}
        error={(codeRequest.error ?? error)?.message}
      />
      <ResendCodeButton
        resendAt={resendAt}
        isLoading={codeRequest.isPending}
        onPress={() =>
          codeRequest.mutate({ body: { identifier } }, { onSuccess: handleCodeResent })
        }
      />
    </StepScreen>
  )
}

export default CodeScreen

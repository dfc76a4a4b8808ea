import { endpoints } from "@sekka/contract"
import Lock from "lucide-react-native/icons/lock"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import LegalNotice from "#components/LegalSheet/LegalNotice.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { SignInScreenProps } from "#navigation/onboardingRoutes.ts"
import { useBirthDate } from "#services/onboarding/useSubmitCode.ts"
import { isResendPending, useRequestCode, useSentCode } from "#services/session/useSentCode.ts"
import StepScreen from "../components/StepScreen.tsx"

const METHODS = ["mobile", "email"] as const

// The method only chooses the keyboard: the field accepts either kind of identifier.
const INPUT_PROPS = {
  mobile: { inputMode: "tel", autoComplete: "tel", placeholder: "010 1234 5678" },
  email: { inputMode: "email", autoComplete: "email", placeholder: "name@example.com" },
} as const

const SignInScreen = ({ navigation }: SignInScreenProps<"SignIn">) => {
  const { t } = useTranslation("onboarding")
  const [method, setMethod] = useState<(typeof METHODS)[number]>("mobile")
  const [birthDate] = useBirthDate()
  const [sentCode] = useSentCode()
  const codeRequest = useRequestCode()
  const isNewAccount = birthDate !== null

  const { form, submit } = useSchemaForm(endpoints.requestSignInCode.body, {
    defaultValues: { identifier: "" },
    onSubmit: async ({ identifier }) => {
      if (!isResendPending(sentCode, identifier))
        await codeRequest.mutateAsync({ body: { identifier } })
      navigation.navigate("Code")
    },
  })

  return (
    <StepScreen
      step="signIn"
      hasProgress={isNewAccount}
      title={t(isNewAccount ? "sign_in_title_new" : "sign_in_title_returning")}
      message={t("sign_in_message")}
      action={{ label: t("sign_in_action"), isLoading: codeRequest.isPending, onPress: submit }}
    >
      <SegmentedControl
        label={t("sign_in_method")}
        options={METHODS.map((value) => ({ value, label: t(`sign_in_by_${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <FormTextField
        isLeftToRight
        control={form.control}
        name="identifier"
        label={t(`sign_in_${method}`)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
        {...INPUT_PROPS[method]}
      />
      {codeRequest.error ? (
        <Banner tone="error" message={codeRequest.error.message} />
      ) : (
        <Banner icon={Lock} message={t("sign_in_privacy")} />
      )}
      <LegalNotice />
    </StepScreen>
  )
}

export default SignInScreen

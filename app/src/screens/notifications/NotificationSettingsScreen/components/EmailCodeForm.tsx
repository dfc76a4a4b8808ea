import { SIGN_IN_CODE_LENGTH } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import CodeField from "#components/CodeField/CodeField.tsx"
import ResendCodeButton from "#components/ResendCodeButton/ResendCodeButton.tsx"
import Text from "#components/Text/Text.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useAddEmail } from "#services/notifications/useAddEmail.ts"
import { useRequestCode, useSentCode, type SentCode } from "#services/session/useSentCode.ts"
import { formatIdentifier } from "#utils/formatIdentifier.ts"

interface EmailCodeFormProps extends SentCode {
  onVerified: () => void
}

const EmailCodeForm = ({ identifier, resendAt, onVerified }: EmailCodeFormProps) => {
  const { t } = useTranslation(["notifications", "onboarding"])
  const [code, setCode] = useState("")
  const [, , clearPendingEmail] = useSentCode("add-email")
  const codeRequest = useRequestCode("add-email")
  const verification = useAddEmail()

  const handleVerified = () => {
    onVerified()
    clearPendingEmail()
    showToast(t("email_added"))
  }

  const handleCodeChange = (nextCode: string) => {
    setCode(nextCode)
    verification.reset()
    codeRequest.reset()
  }

  return (
    <View className="gap-3">
      <Text color="muted">
        {t("onboarding:code_message", { identifier: formatIdentifier(identifier) })}
      </Text>
      <CodeField
        label={t("onboarding:code_label")}
        value={code}
        onChange={handleCodeChange}
        error={(codeRequest.error ?? verification.error)?.message}
      />
      <Button
        label={t("email_confirm")}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() =>
          verification.mutate({ body: { identifier, code } }, { onSuccess: handleVerified })
        }
      />
      <View>
        <ResendCodeButton
          resendAt={resendAt}
          isLoading={codeRequest.isPending}
          onPress={() =>
            codeRequest.mutate(
              { body: { identifier } },
              { onSuccess: () => showToast(t("onboarding:code_resent")) },
            )
          }
        />
        <Button
          variant="quiet"
          size="medium"
          label={t("email_change")}
          onPress={clearPendingEmail}
        />
      </View>
    </View>
  )
}

export default EmailCodeForm

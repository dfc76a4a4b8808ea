import { isAdult } from "@sekka/contract"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { SignInScreenProps } from "#navigation/onboardingRoutes.ts"
import { useBirthDate, useSubmitCode } from "#services/onboarding/useSubmitCode.ts"
import StepScreen from "../components/StepScreen.tsx"
import { birthDateFormSchema } from "./birthDateForm.ts"
import DatePartsField from "./components/DatePartsField.tsx"

const BirthDateScreen = ({ navigation, route }: SignInScreenProps<"BirthDate">) => {
  const { t } = useTranslation("onboarding")
  const verifiedCode = route.params?.verifiedCode
  const [savedBirthDate, saveBirthDate] = useBirthDate()
  const { submitCode, isPending, error } = useSubmitCode()

  const [year = "", month = "", day = ""] = savedBirthDate?.split("-") ?? []
  const { form, submit } = useSchemaForm(birthDateFormSchema, {
    defaultValues: { birthDate: { day, month, year } },
    onSubmit: ({ birthDate }) => {
      if (!isAdult(birthDate, new Date())) return navigation.navigate("Underage")
      saveBirthDate(birthDate)
      if (verifiedCode) submitCode(verifiedCode, birthDate)
      else navigation.navigate("SignIn")
    },
  })

  return (
    <StepScreen
      step="birthDate"
      title={t("birth_title")}
      message={t(verifiedCode ? "birth_message_no_account" : "birth_message")}
      action={{ label: t("continue"), isLoading: isPending, onPress: submit }}
    >
      <Controller
        control={form.control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DatePartsField
            value={field.value}
            onChange={field.onChange}
            onSubmit={submit}
            error={fieldState.error?.message ?? error?.message}
          />
        )}
      />
    </StepScreen>
  )
}

export default BirthDateScreen

import { selectableRoleSchema, userChangesSchema } from "@sekka/contract"
import LogOut from "lucide-react-native/icons/log-out"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { SetupScreenProps } from "#navigation/onboardingRoutes.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useActiveRole } from "#services/session/useActiveRole.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"
import StepScreen from "../components/StepScreen.tsx"
import RoleChoice from "./components/RoleChoice.tsx"

const nameFormSchema = z.object({
  name: userChangesSchema.shape.name.unwrap(),
  role: selectableRoleSchema,
})

const NameScreen = ({ navigation }: SetupScreenProps<"Name">) => {
  const { t } = useTranslation("onboarding")
  const { signOut } = useServices()
  const user = useCurrentUser()
  const { activeRole } = useActiveRole()
  const accountUpdate = useUpdateMe()

  const { form, submit } = useSchemaForm(nameFormSchema, {
    defaultValues: { name: user.name ?? "", role: activeRole },
    onSubmit: async ({ name, role }) => {
      await accountUpdate.mutateAsync({ body: { name, role_flags: [role] } })
      navigation.navigate("Governorate")
    },
  })

  return (
    <StepScreen
      step="name"
      title={t("name_title")}
      message={t("name_message")}
      action={{ label: t("continue"), isLoading: accountUpdate.isPending, onPress: submit }}
      trailing={
        <IconButton
          isMirrored
          icon={LogOut}
          size={20}
          color="muted"
          label={t("use_another_account")}
          onPress={signOut}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("name_label")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
    </StepScreen>
  )
}

export default NameScreen

import { selectableRoleSchema, userChangesSchema } from "@sekka/contract"
import { xor } from "es-toolkit"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import Checkbox from "#components/Checkbox/Checkbox.tsx"
import Field from "#components/Field/Field.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import GovernorateField from "#components/GovernoratePicker/GovernorateField.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useActiveRole } from "#services/session/useActiveRole.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"
import { useAppDispatch } from "#store/hooks.ts"
import { activeRoleChanged } from "#store/preferencesSlice.ts"
import { formatIdentifier } from "#utils/formatIdentifier.ts"

const detailsSchema = userChangesSchema
  .pick({ name: true, city: true, role_flags: true })
  .required()

const AccountDetailsScreen = ({ navigation }: StackScreenProps<"AccountDetails">) => {
  const { t } = useTranslation(["account", "onboarding"])
  const dispatch = useAppDispatch()
  const user = useCurrentUser()
  const { activeRole } = useActiveRole()
  const accountUpdate = useUpdateMe()

  const { form, submit } = useSchemaForm(detailsSchema, {
    draftKey: "accountDetails",
    defaultValues: {
      name: user.name ?? "",
      city: user.city ?? undefined,
      role_flags: user.role_flags.filter((role) => role !== "moderator"),
    },
    onSubmit: async (body) => {
      await accountUpdate.mutateAsync({ body })
      const [firstRole] = body.role_flags
      if (firstRole && !body.role_flags.includes(activeRole)) dispatch(activeRoleChanged(firstRole))
      showToast(t("saved"))
      if (navigation.isFocused()) navigation.goBack()
    },
  })

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("details_title")} />}
      footer={<Button label={t("save")} isLoading={accountUpdate.isPending} onPress={submit} />}
      contentClassName="gap-5"
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("onboarding:name_label")}
        hint={t("onboarding:name_message")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="city"
        render={({ field }) => <GovernorateField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="role_flags"
        render={({ field, fieldState }) => (
          <Field label={t("details_roles")} error={fieldState.error?.message}>
            {selectableRoleSchema.options.map((role) => (
              <Checkbox
                key={role}
                label={t(`onboarding:role_${role}`)}
                description={t(`onboarding:role_${role}_description`)}
                isChecked={field.value.includes(role)}
                onChange={() => field.onChange(xor(field.value, [role]))}
              />
            ))}
          </Field>
        )}
      />
      <Field label={t("details_sign_in")} hint={t("details_sign_in_hint")}>
        <Card variant="wash" padding="compact" className="gap-1">
          {user.identifiers.map((identifier) => (
            <Text key={identifier}>{formatIdentifier(identifier)}</Text>
          ))}
        </Card>
      </Field>
    </Screen>
  )
}

export default AccountDetailsScreen

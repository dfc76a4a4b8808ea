import type { Job } from "@sekka/contract"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import Field from "#components/Field/Field.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import GovernorateField from "#components/GovernoratePicker/GovernorateField.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import Text from "#components/Text/Text.tsx"
import { usePastedJobForm } from "../usePastedJobForm.ts"
import PayFields from "./PayFields.tsx"

interface PastedJobFormProps {
  job: Job
  onSaved: () => void
}

const PastedJobForm = ({ job, onSaved }: PastedJobFormProps) => {
  const { t } = useTranslation("pasted")
  const { control, submit, isSaving } = usePastedJobForm(job, onSaved)

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("edit_title")} />}
      contentClassName="gap-5"
      footer={<Button label={t("save")} isLoading={isSaving} onPress={submit} />}
    >
      <FormTextField control={control} name="title" label={t("edit_role")} />
      <FormTextField
        control={control}
        name="company"
        label={t("company")}
        placeholder={t("not_stated")}
      />
      <Controller
        control={control}
        name="remote"
        render={({ field }) => (
          <Field label={t("edit_workplace")}>
            <SegmentedControl
              label={t("edit_workplace")}
              options={[
                { value: "remote", label: t("remote") },
                { value: "on_site", label: t("on_site") },
              ]}
              value={field.value ? "remote" : "on_site"}
              onChange={(value) => field.onChange(value === "remote")}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="city"
        render={({ field }) => (
          <GovernorateField
            value={field.value}
            onChange={field.onChange}
            emptyOption={{ label: t("not_stated"), onSelect: () => field.onChange(null) }}
          />
        )}
      />
      <PayFields control={control} adCurrency={job.currency} />
      <Field label={t("edit_original")}>
        <Card variant="wash">
          <Text variant="small" isUserText selectable>
            {job.description}
          </Text>
        </Card>
      </Field>
    </Screen>
  )
}

export default PastedJobForm

import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import DateField from "#components/DateField/DateField.tsx"
import Field from "#components/Field/Field.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import GovernorateField from "#components/GovernoratePicker/GovernorateField.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import type { PostFormControl } from "#services/hiring/postForm.ts"

const BUDGET_FIELDS = ["budget_min", "budget_max"] as const

/** Where the work is done, for how much and by when. */
const TermsFields = ({ control }: { control: PostFormControl }) => {
  const { t } = useTranslation("hiring")
  const { field: remote } = useController({ control, name: "remote" })
  const city = useController({ control, name: "city" })
  const neededBy = useController({ control, name: "needed_by" })

  return (
    <>
      <Field label={t("field_place")}>
        <SegmentedControl
          label={t("field_place")}
          options={[
            { value: "remote", label: t("remote") },
            { value: "onSite", label: t("on_site") },
          ]}
          value={remote.value ? "remote" : "onSite"}
          onChange={(value) => remote.onChange(value === "remote")}
        />
        {!remote.value && (
          <GovernorateField
            isLabelHidden
            value={city.field.value}
            onChange={city.field.onChange}
            error={city.fieldState.error?.message}
          />
        )}
      </Field>
      <View className="flex-row gap-3">
        {BUDGET_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`field_${name}`)}
            suffix={t("currency_egp")}
            inputMode="numeric"
            className="flex-1"
          />
        ))}
      </View>
      <DateField
        label={t("field_needed_by")}
        placeholder={t("field_needed_by_placeholder")}
        value={neededBy.field.value}
        onChange={neededBy.field.onChange}
        error={neededBy.fieldState.error?.message}
      />
    </>
  )
}

export default TermsFields

import { availabilitySchema, type RateUnit } from "@sekka/contract"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Field from "#components/Field/Field.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import RadioRow from "#components/RadioRow/RadioRow.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import type { ProfileFieldProps } from "../useProfileEditor.ts"

const RATE_UNITS: RateUnit[] = ["job", "hour"]

const RateFields = ({ control }: ProfileFieldProps) => {
  const { t } = useTranslation("freelancers")
  return (
    <>
      <Controller
        control={control}
        name="rate_unit"
        render={({ field }) => (
          <SegmentedControl
            label={t("rate_unit")}
            options={RATE_UNITS.map((unit) => ({ value: unit, label: t(`rate_unit_${unit}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="rate_egp"
        label={t("rate")}
        hint={t("rate_hint")}
        suffix={t("currency_egp")}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="availability"
        render={({ field }) => (
          <Field label={t("availability")}>
            <View role="radiogroup" aria-label={t("availability")}>
              {availabilitySchema.options.map((option) => (
                <RadioRow
                  key={option}
                  label={t(`availability_${option}`)}
                  isSelected={field.value === option}
                  onPress={() => field.onChange(option)}
                />
              ))}
            </View>
          </Field>
        )}
      />
    </>
  )
}

export default RateFields

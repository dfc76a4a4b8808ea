import type { PayPeriod } from "@sekka/contract"
import { compact, uniq } from "es-toolkit"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import Field from "#components/Field/Field.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import type { PastedJobControl } from "../usePastedJobForm.ts"

const COMMON_CURRENCIES = ["EGP", "USD", "EUR", "SAR", "AED"]
const PERIODS: PayPeriod[] = ["month", "day", "hour", "job", "year"]

interface PayFieldsProps {
  control: PastedJobControl
  /** Stays on offer even if it is not a common one. */
  adCurrency: string | null
}

const PayFields = ({ control, adCurrency }: PayFieldsProps) => {
  const { t } = useTranslation("pasted")
  const { field: currencyField } = useController({ control, name: "currency" })
  const { field: periodField } = useController({ control, name: "pay_period" })

  return (
    <>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="budget_min"
          label={t("edit_pay_from")}
          inputMode="decimal"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="budget_max"
          label={t("edit_pay_to")}
          placeholder={t("optional")}
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <Field label={t("edit_currency")}>
        <View className="flex-row flex-wrap gap-x-2">
          {uniq(compact([...COMMON_CURRENCIES, adCurrency])).map((currency) => (
            <Chip
              key={currency}
              label={t(`currency_${currency.toLowerCase()}`, { defaultValue: currency })}
              isSelected={currency === currencyField.value}
              onPress={() => currencyField.onChange(currency)}
            />
          ))}
        </View>
      </Field>
      <Field label={t("edit_period")}>
        <View className="flex-row flex-wrap gap-x-2">
          {PERIODS.map((period) => (
            <Chip
              key={period}
              label={t(`period_${period}`)}
              isSelected={period === periodField.value}
              onPress={() => periodField.onChange(period === periodField.value ? null : period)}
            />
          ))}
        </View>
      </Field>
    </>
  )
}

export default PayFields

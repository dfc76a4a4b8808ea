import { GOVERNORATE_NAMES } from "@sekka/contract"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import type { FieldProps } from "#components/Field/Field.tsx"
import SelectField from "#components/SelectField/SelectField.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import type { GovernoratePickerProps } from "./GovernoratePicker.tsx"
import GovernorateSheet from "./GovernorateSheet.tsx"

const GovernorateField = ({
  value,
  onChange,
  emptyOption,
  label,
  ...fieldProps
}: GovernoratePickerProps & Partial<FieldProps>) => {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const sheet = useDisclosure()

  return (
    <>
      <SelectField
        {...fieldProps}
        label={label ?? t("governorate")}
        icon={MapPin}
        value={value ? GOVERNORATE_NAMES[value][language] : emptyOption?.label}
        placeholder={t("governorate_placeholder")}
        onPress={sheet.open}
      />
      <GovernorateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={value}
        onChange={onChange}
        emptyOption={emptyOption}
      />
    </>
  )
}

export default GovernorateField

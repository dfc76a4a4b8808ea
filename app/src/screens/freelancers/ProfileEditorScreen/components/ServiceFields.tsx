import { PROFILE_LIMITS } from "@sekka/contract"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { useFieldArray } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import { BLANK_SERVICE } from "#services/freelancers/profileForm.ts"
import type { ProfileFieldProps } from "../useProfileEditor.ts"

const ServiceFields = ({ control }: ProfileFieldProps) => {
  const { t } = useTranslation("freelancers")
  const { fields, append, remove } = useFieldArray({ control, name: "services" })
  return (
    <View className="gap-3">
      {fields.length === 0 && (
        <Text variant="small" color="muted">
          {t("services_empty")}
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <Card key={id} variant="outline" padding="compact" className="gap-3">
          <FormTextField
            control={control}
            name={`services.${index}.name`}
            label={t("service_name", { number: index + 1 })}
            placeholder={t("service_name_placeholder")}
            trailing={
              <IconButton
                icon={Trash}
                size={18}
                color="muted"
                label={t("remove_item", { name: t("service_name", { number: index + 1 }) })}
                onPress={() => remove(index)}
                className="-me-3"
              />
            }
          />
          <View className="flex-row gap-3">
            <FormTextField
              control={control}
              name={`services.${index}.price_egp`}
              label={t("price")}
              suffix={t("currency_egp")}
              inputMode="numeric"
              className="flex-1"
            />
            <FormTextField
              control={control}
              name={`services.${index}.delivery_days`}
              label={t("delivery_days")}
              placeholder={t("optional")}
              inputMode="numeric"
              className="flex-1"
            />
          </View>
        </Card>
      ))}
      {fields.length < PROFILE_LIMITS.serviceCount && (
        <Button
          variant="tinted"
          size="medium"
          icon={Plus}
          label={t("service_add")}
          onPress={() => append(BLANK_SERVICE)}
        />
      )}
    </View>
  )
}

export default ServiceFields

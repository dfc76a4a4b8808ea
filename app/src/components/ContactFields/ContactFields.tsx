import { MAX_SOCIAL_LINKS } from "@sekka/contract"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { useFieldArray, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import type { ContactFormValues } from "#services/account/contactForm.ts"

/** The phone and social links of the enclosing FormProvider's form. */
const ContactFields = () => {
  const { t } = useTranslation("freelancers")
  const { control } = useFormContext<ContactFormValues>()
  const { fields, append, remove } = useFieldArray({ control, name: "socials" })
  return (
    <>
      <Text variant="small" color="muted" className="-mt-2">
        {t("contacts_hint")}
      </Text>
      <FormTextField
        control={control}
        name="phone_e164"
        label={t("phone")}
        placeholder="01012345678"
        inputMode="tel"
        autoComplete="tel"
        isLeftToRight
      />
      {fields.map(({ id }, index) => {
        const label = t("link_number", { number: index + 1 })
        return (
          <FormTextField
            key={id}
            control={control}
            name={`socials.${index}.url`}
            label={label}
            placeholder="instagram.com/name"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            isLeftToRight
            trailing={
              <IconButton
                icon={Trash}
                size={18}
                color="muted"
                label={t("remove_item", { name: label })}
                onPress={() => remove(index)}
                className="-me-3"
              />
            }
          />
        )
      })}
      {fields.length < MAX_SOCIAL_LINKS && (
        <Button
          variant="tinted"
          size="medium"
          icon={Plus}
          label={t("link_add")}
          onPress={() => append({ url: "" })}
        />
      )}
    </>
  )
}

export default ContactFields

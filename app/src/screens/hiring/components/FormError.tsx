import { useFormState, type Control, type FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import FieldError from "#components/FieldError/FieldError.tsx"
import type { ApiError } from "#services/api/ApiError.ts"

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  requestError: ApiError | null
}

/** Says beside the submit button why a long form was not sent, as the cause may be out of view. */
const FormError = <Values extends FieldValues, Output>({
  control,
  requestError,
}: FormErrorProps<Values, Output>) => {
  const { t } = useTranslation("hiring")
  const { errors } = useFormState({ control })

  if (Object.keys(errors).length > 0) return <FieldError message={t("form_invalid")} />
  // An error about fields has been put on them, and is gone once they are corrected.
  if (!requestError || Object.keys(requestError.fields).length > 0) return null
  return <FieldError message={requestError.message} />
}

export default FormError

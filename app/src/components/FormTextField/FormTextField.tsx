import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form"
import TextField, { type TextFieldProps } from "#components/TextField/TextField.tsx"

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A TextField bound to a react-hook-form field. */
const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        {...props}
        ref={field.ref}
        value={String(field.value ?? "")}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
      />
    )}
  />
)

export default FormTextField

import { zodResolver } from "@hookform/resolvers/zod"
import { createErrorMap } from "@sekka/contract"
import { cloneDeep } from "es-toolkit"
import { useEffect, useState } from "react"
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormProps,
} from "react-hook-form"
import type { z } from "zod"
import { ApiError } from "#services/api/ApiError.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useDraftWriter } from "./useDraft.ts"
import { useLanguage } from "./useLanguage.ts"

interface SchemaFormOptions<Input extends FieldValues, Output> extends Omit<
  UseFormProps<Input, unknown, Output>,
  "resolver" | "defaultValues"
> {
  defaultValues: DefaultValues<Input>
  /** Keeps what is typed on the device until `onSubmit` succeeds. */
  draftKey?: string
  /** Receives the parsed values. If it rejects with an ApiError, its fields show on the form. */
  onSubmit: (values: Output) => unknown
}

/** A react-hook-form form that a contract schema validates, in the person's language. */
export const useSchemaForm = <Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  {
    defaultValues,
    draftKey,
    onSubmit,
    ...options
  }: SchemaFormOptions<NoInfer<Input>, NoInfer<Output>>,
) => {
  const { language } = useLanguage()
  const { store } = useServices()
  const [draft] = useState(() =>
    draftKey ? (store.getState().drafts[draftKey] as DefaultValues<Input> | undefined) : undefined,
  )
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: createErrorMap(language) }),
    defaultValues: { ...defaultValues, ...draft },
    ...options,
  })

  const { saveDraft, clearDraft } = useDraftWriter(draftKey)
  const { subscribe } = form
  useEffect(() => {
    if (!draftKey) return
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // Only a change to a field has a name. The store freezes its input, so it gets a copy.
        if (name) saveDraft(cloneDeep(values))
      },
    })
  }, [draftKey, saveDraft, subscribe])

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values)
      clearDraft()
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      for (const [field, message] of Object.entries(error.fields)) {
        form.setError(field as Path<Input>, { type: "server", message })
      }
    }
  })
  const submit = () => void handleSubmit()

  return { form, submit, clearDraft }
}

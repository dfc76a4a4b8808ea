import { type Job, pastedJobFieldsSchema } from "@sekka/contract"
import { pick } from "es-toolkit"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useCorrectPastedJob } from "#services/pasted/pastedJobMutations.ts"

export const usePastedJobForm = (job: Job, onSaved: () => void) => {
  const correction = useCorrectPastedJob()
  const { form, submit } = useSchemaForm(pastedJobFieldsSchema, {
    defaultValues: {
      ...pick(job, [
        "title",
        "company",
        "city",
        "remote",
        "budget_min",
        "budget_max",
        "pay_period",
      ]),
      currency: job.currency ?? "EGP",
    },
    draftKey: `pasted-job:${job.id}`,
    onSubmit: (body) =>
      correction.mutateAsync({ params: { id: job.id }, body }, { onSuccess: onSaved }),
  })
  return { control: form.control, submit, isSaving: correction.isPending }
}

export type PastedJobControl = ReturnType<typeof usePastedJobForm>["control"]

import { applicationInputSchema, type ApplicationInput } from "@sekka/contract"
import { intersection } from "es-toolkit"
import type { Control } from "react-hook-form"
import { z } from "zod"

interface ApplicationFormValues {
  price_egp: string
  note: string
  portfolio_ids: string[]
  /** Each answer keeps its question, so that a draft stays right when the hirer edits the post. */
  answers: { question: string; text: string }[]
}

export type ApplicationFormControl = Control<ApplicationFormValues, unknown, ApplicationInput>

export const EMPTY_APPLICATION: ApplicationFormValues = {
  price_egp: "",
  note: "",
  portfolio_ids: [],
  answers: [],
}

export const findAnswer = (answers: ApplicationFormValues["answers"], question: string) =>
  answers.find((answer) => answer.question === question)?.text ?? ""

/** `sampleIds` is the current portfolio, which may have lost samples that a draft chose. */
export const createApplicationFormSchema = (questions: string[], sampleIds: string[]) =>
  z
    .transform((values: ApplicationFormValues): z.input<typeof applicationInputSchema> => ({
      ...values,
      portfolio_ids: intersection(values.portfolio_ids, sampleIds),
      answers: questions.map((question) => findAnswer(values.answers, question)),
      questions,
    }))
    .pipe(applicationInputSchema)

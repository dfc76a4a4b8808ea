import { nanoid } from "@reduxjs/toolkit"
import { newJobPostSchema, type NewJobPost, type PostDraft } from "@sekka/contract"
import { dropRightWhile } from "es-toolkit"
import type { Control } from "react-hook-form"
import { z } from "zod"
import { useDraft } from "#hooks/useDraft.ts"

export const NEW_POST_DRAFT_KEY = "post:new"

export const EMPTY_POST: PostDraft = {
  title: "",
  description: "",
  concepts: [],
  city: null,
  remote: true,
  budget_min: null,
  budget_max: null,
  needed_by: null,
  questions: [],
}

export const toPostFormValues = (post: PostDraft, homeCity: PostDraft["city"]) => ({
  client_id: nanoid(),
  title: post.title,
  description: post.description,
  skills: post.concepts,
  city: post.city ?? homeCity,
  remote: post.remote,
  budget_min: String(post.budget_min ?? ""),
  budget_max: String(post.budget_max ?? ""),
  needed_by: post.needed_by,
  questions: post.questions,
})
type PostFormValues = ReturnType<typeof toPostFormValues>

const toPostInput = (values: PostFormValues): z.input<typeof newJobPostSchema> => ({
  ...values,
  skills: values.skills.map(({ id }) => id),
  city: values.remote ? null : values.city,
  budget_min: values.budget_min.trim() || null,
  budget_max: values.budget_max.trim() || null,
  // Dropping a blank from the middle would shift the indexes that errors are reported by.
  questions: dropRightWhile(values.questions, (question) => question.trim() === ""),
})

export const postFormSchema = z.transform(toPostInput).pipe(newJobPostSchema)

export type PostFormControl = Control<PostFormValues, unknown, NewJobPost>

/** The unposted form. `draft` is null until it has a title or a description. */
export const useNewPostDraft = () => {
  const [values, saveDraft, clearDraft] = useDraft<PostFormValues | null>(NEW_POST_DRAFT_KEY, null)
  const hasText = Boolean(values?.title.trim() || values?.description.trim())
  return { draft: hasText ? values : null, saveDraft, clearDraft }
}

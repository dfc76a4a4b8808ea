import { z } from "zod"
import { interviewFeedbackSchema } from "../coach/index.ts"
import { idSchema, languageSchema, timestampSchema, withMessage } from "../core/index.ts"

export const newPracticeSchema = z
  .object({
    job_id: idSchema.nullish(),
    /** Used when there is no `job_id`. */
    role: z.string().trim().max(80).optional(),
    /** Both default to the account's language. */
    question_lang: languageSchema.optional(),
    feedback_lang: languageSchema.optional(),
  })
  .refine(({ job_id: jobId, role }) => jobId ?? role, {
    path: ["role"],
    ...withMessage({
      en: "Pick a saved job or name a role",
      ar: "اختار وظيفة محفوظة أو اكتب اسم الشغلانة",
    }),
  })
export type NewPractice = z.infer<typeof newPracticeSchema>

export const answerFeedbackSchema = interviewFeedbackSchema
  .extend({
    verdict: z.enum([
      "strong",
      "fair",
      "unrated",
      "vague",
      "off_topic",
      "risky",
      "unanswered",
      "unreadable",
    ]),
    /** The parts of a stronger answer, in order. */
    outline: z.array(z.string()),
  })
  .meta({ id: "AnswerFeedback" })
export type AnswerFeedback = z.infer<typeof answerFeedbackSchema>

export const practiceSchema = z
  .object({
    thread_id: idSchema,
    title: z.string(),
    job_id: idSchema.nullable(),
    question_lang: languageSchema,
    feedback_lang: languageSchema,
    total: z.int(),
    answered: z.array(z.object({ question: z.string(), answer: z.string() })),
    /** The next question, or null once all are answered. */
    question: z.string().nullable(),
    /** One entry for each answer, once all are answered. */
    feedback: z.array(answerFeedbackSchema).nullable(),
    updated_at: timestampSchema,
  })
  .meta({ id: "Practice" })
export type Practice = z.infer<typeof practiceSchema>

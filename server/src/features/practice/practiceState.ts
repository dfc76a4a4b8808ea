import { answerFeedbackSchema, idSchema, languageSchema } from "@sekka/contract"
import { z } from "zod"
import type { ThreadRow } from "#features/threads/tables.ts"
import { questionSchema } from "./questions/question.ts"

export const practiceStateSchema = z.object({
  jobId: idSchema.nullable(),
  questionLanguage: languageSchema,
  feedbackLanguage: languageSchema,
  questions: z.array(questionSchema),
  answers: z.array(z.string()),
})
export type PracticeState = z.infer<typeof practiceStateSchema>

export const getQuestionText = ({ questions, questionLanguage }: PracticeState, index: number) =>
  questions[index]?.text[questionLanguage] ?? ""

/** Questions that have not been asked yet stay on the server. */
export const presentPractice = (thread: ThreadRow) => {
  const state = practiceStateSchema.parse(thread.state)
  return {
    thread_id: thread.id,
    title: thread.title,
    job_id: state.jobId,
    question_lang: state.questionLanguage,
    feedback_lang: state.feedbackLanguage,
    total: state.questions.length,
    answered: state.answers.map((answer, index) => ({
      question: getQuestionText(state, index),
      answer,
    })),
    answered_count: state.answers.length,
    question: getQuestionText(state, state.answers.length) || null,
    feedback: z.array(answerFeedbackSchema).nullable().parse(thread.interviewFeedback),
    updated_at: thread.updatedAt,
  }
}

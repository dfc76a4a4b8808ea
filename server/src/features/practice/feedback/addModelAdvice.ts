import type { AnswerFeedback, Language } from "@sekka/contract"
import { z } from "zod"
import type { ServerContext } from "#platform/context.ts"
import { toStorableText } from "#platform/database/storableText.ts"
import { askModel, MODEL_LANGUAGE_NAMES } from "#platform/model/askModel.ts"

const MAX_ANSWER_LENGTH = 500

const adviceSchema = z.object({
  advice: z.array(z.object({ index: z.int().min(0).max(7), text: z.string().max(240) })).max(8),
})

/** Adds a model's advice to answers with substance. It cannot add praise or change a verdict. */
export const addModelAdvice = async (
  context: ServerContext,
  userId: string,
  feedback: AnswerFeedback[],
  answers: string[],
  language: Language,
) => {
  const reviewable = feedback.flatMap(({ q, strengths }, index) =>
    strengths.length > 0
      ? { index, question: q, answer: answers[index]?.slice(0, MAX_ANSWER_LENGTH) }
      : [],
  )
  if (reviewable.length === 0) return feedback

  const output = await askModel(context, userId, {
    instructions: `You coach people for job interviews in Egypt. Return JSON with "advice": for each item of "answers", its "index" and, as "text", one specific sentence in ${MODEL_LANGUAGE_NAMES[language]} on how to improve its content. Do not praise, and do not invent facts about the person.`,
    data: { answers: reviewable },
    outputSchema: adviceSchema,
  })
  return feedback.map((entry, index) => {
    const text =
      entry.strengths.length > 0 &&
      output?.advice.find((advice) => advice.index === index)?.text.trim()
    return text ? { ...entry, improve: [...entry.improve, toStorableText(text)] } : entry
  })
}

import type { Language, NewPractice } from "@sekka/contract"
import { getVisibleJob } from "#features/jobs/visibleJobs.ts"
import { saveTurn } from "#features/threads/threadMessages.ts"
import { getOwnThread, listOwnThreadRows } from "#features/threads/threads.ts"
import { parseJobQuery } from "#language/index.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { addModelAdvice } from "./feedback/addModelAdvice.ts"
import { reviewAnswers } from "./feedback/reviewAnswers.ts"
import {
  getQuestionText,
  practiceStateSchema,
  presentPractice,
  type PracticeState,
} from "./practiceState.ts"
import { chooseQuestions } from "./questions/chooseQuestions.ts"

const STALE_QUESTION = {
  en: "This practice has moved on. Open it again to continue",
  ar: "السؤال ده عدّى خلاص. افتح التمرين تاني عشان تكمّل",
}

export const getPractice = async (context: DataContext, userId: string, threadId: string) =>
  presentPractice(await getOwnThread(context, userId, threadId, ["interview"]))

const listLastAskedTexts = async (context: DataContext, userId: string, title: string) => {
  const { items } = await listOwnThreadRows(context, userId, ["interview"])
  const previous = items.find((thread) => thread.title === title) ?? items[0]
  return previous
    ? practiceStateSchema.parse(previous.state).questions.map(({ text }) => text.en)
    : []
}

export const startPractice = async (
  context: DataContext,
  userId: string,
  input: NewPractice,
  language: Language,
) => {
  const {
    role = "",
    question_lang: questionLanguage = language,
    feedback_lang: feedbackLanguage = language,
  } = input
  const job = input.job_id ? await getVisibleJob(context, userId, input.job_id) : null
  const title = job?.title ?? role
  const subject = { job, conceptIds: job?.skills ?? parseJobQuery(role).concepts }
  const questions = chooseQuestions(
    subject,
    questionLanguage,
    await listLastAskedTexts(context, userId, title),
  )

  const state: PracticeState = {
    jobId: job?.id ?? null,
    questionLanguage,
    feedbackLanguage,
    questions,
    answers: [],
  }
  const { threadId } = await saveTurn(context, { userId, kind: "interview", title, state }, [
    { role: "assistant", text: getQuestionText(state, 0) },
  ])
  return getPractice(context, userId, threadId)
}

const writeFeedback = (
  context: ServerContext,
  userId: string,
  { questions, answers, questionLanguage, feedbackLanguage }: PracticeState,
) =>
  addModelAdvice(
    context,
    userId,
    reviewAnswers(questions, answers, questionLanguage, feedbackLanguage),
    answers,
    feedbackLanguage,
  )

/** Stores or revises an answer. The last one finishes the practice, which then cannot change. */
export const answerQuestion = async (
  context: ServerContext,
  userId: string,
  threadId: string,
  answer: { text: string; index?: number },
) => {
  const thread = await getOwnThread(context, userId, threadId, ["interview"])
  const previous = practiceStateSchema.parse(thread.state)
  const { text, index = previous.answers.length } = answer
  if (previous.answers[index] === text) return presentPractice(thread)
  if (thread.interviewFeedback || index > previous.answers.length)
    throw new ApiError(409, "stale_question", STALE_QUESTION)

  const state = { ...previous, answers: previous.answers.toSpliced(index, 1, text) }
  const isFinished = state.answers.length === state.questions.length
  const asksNewQuestion = !isFinished && index === previous.answers.length
  const interviewFeedback = isFinished ? await writeFeedback(context, userId, state) : null

  await saveTurn(
    context,
    { id: threadId, userId, kind: "interview", title: thread.title, state, interviewFeedback },
    [
      { role: "user", text },
      ...(asksNewQuestion
        ? [{ role: "assistant" as const, text: getQuestionText(state, index + 1) }]
        : []),
    ],
  )
  return getPractice(context, userId, threadId)
}

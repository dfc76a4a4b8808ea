import { endpoints } from "@sekka/contract"
import { listRecentMessages } from "#features/threads/threadMessages.ts"
import {
  deleteOwnThread,
  getOwnThread,
  listOwnThreads,
  presentThread,
} from "#features/threads/threads.ts"
import { defineRoute } from "#platform/http/route.ts"
import { answerMessage, COACH_THREAD_KINDS, startCheckin } from "./conversation.ts"
import { groundMessages } from "./groundMessages.ts"

const MAX_THREAD_MESSAGES = 100

export const coachRoutes = [
  defineRoute(endpoints.sendCoachMessage, async (context, { user, language, body }) => {
    await context.rateLimiter.consume("assistantMessages", user.id)
    return answerMessage(context, user, language, body)
  }),

  defineRoute(endpoints.startCheckin, (context, { user, language, body }) =>
    startCheckin(context, user, language, body.tracker_id),
  ),

  defineRoute(endpoints.listCoachThreads, (context, { user, query }) =>
    listOwnThreads(context, user.id, COACH_THREAD_KINDS, query.cursor),
  ),

  defineRoute(endpoints.getCoachThread, async (context, { user, params }) => {
    const thread = await getOwnThread(context, user.id, params.id)
    const rows = await listRecentMessages(context, thread.id, MAX_THREAD_MESSAGES)
    // Other kinds of thread have attachments of their own, which their own endpoints present.
    const coachRows = COACH_THREAD_KINDS.includes(thread.kind)
      ? rows
      : rows.map((row) => ({ ...row, attachments: null }))
    return {
      ...presentThread(thread),
      messages: await groundMessages(context, user.id, coachRows),
      interview_feedback: thread.interviewFeedback,
    }
  }),

  defineRoute(endpoints.deleteCoachThread, async (context, { user, params }) => {
    await deleteOwnThread(context, user.id, params.id)
    return {}
  }),
]

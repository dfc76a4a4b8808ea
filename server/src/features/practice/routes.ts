import { endpoints } from "@sekka/contract"
import { listOwnThreadRows } from "#features/threads/threads.ts"
import { defineRoute } from "#platform/http/route.ts"
import { answerQuestion, getPractice, startPractice } from "./practices.ts"
import { presentPractice } from "./practiceState.ts"

export const practiceRoutes = [
  defineRoute(endpoints.startPractice, async (context, { user, body, language }) => {
    await context.rateLimiter.consume("assistantMessages", user.id)
    return startPractice(context, user.id, body, language)
  }),

  defineRoute(endpoints.answerPracticeQuestion, (context, { user, params, body }) =>
    answerQuestion(context, user.id, params.id, body),
  ),

  defineRoute(endpoints.getPractice, (context, { user, params }) =>
    getPractice(context, user.id, params.id),
  ),

  defineRoute(endpoints.listPractices, async (context, { user, query }) => {
    const page = await listOwnThreadRows(context, user.id, ["interview"], query.cursor)
    return { ...page, items: page.items.map(presentPractice) }
  }),
]

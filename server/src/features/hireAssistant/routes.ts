import { endpoints } from "@sekka/contract"
import { listOwnThreads } from "#features/threads/threads.ts"
import { defineRoute } from "#platform/http/route.ts"
import { draftPost } from "./drafting/draftPost.ts"
import { answerHireMessage, getHireThread } from "./hireThreads.ts"

export const hireAssistantRoutes = [
  defineRoute(endpoints.sendHireMessage, async (context, { user, body, language }) => {
    await context.rateLimiter.consume("assistantMessages", user.id)
    return answerHireMessage(context, user, body, language)
  }),

  defineRoute(endpoints.draftJobPost, async (context, { user, params, body }) => {
    await context.rateLimiter.consume("assistantMessages", user.id)
    return draftPost(context, user.id, params.id, body.group_index)
  }),

  defineRoute(endpoints.listHireThreads, (context, { user, query }) =>
    listOwnThreads(context, user.id, ["hire"], query.cursor),
  ),

  defineRoute(endpoints.getHireThread, (context, { user, params }) =>
    getHireThread(context, user.id, params.id),
  ),
]

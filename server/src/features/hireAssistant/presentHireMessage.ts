import { toCairoDate, type NeedGroup } from "@sekka/contract"
import { zip } from "es-toolkit"
import { loadFreelancerCards } from "#features/freelancers/loadFreelancerCards.ts"
import type { ThreadMessageRow } from "#features/threads/tables.ts"
import { presentThreadMessage } from "#features/threads/threadMessages.ts"
import type { ServerContext } from "#platform/context.ts"
import { explainFreelancer, type ReasonContext } from "./answering/explainFreelancer.ts"
import { listFilters } from "./filters.ts"
import { getNeedName, isLocalNeed } from "./hireRequest.ts"
import { storedReplySchema, type StoredReply } from "./storedReply.ts"

/** The grounding step: anyone who is missing, paused or hidden from the viewer is dropped. */
const loadGroups = (
  context: ServerContext,
  viewerId: string,
  reply: StoredReply,
  askedAt: Date,
) => {
  const { request, language, groups } = reply
  return Promise.all(
    zip(groups, request.needs.slice(0, groups.length)).map(
      async ([group, need]): Promise<NeedGroup> => {
        const conceptIds = group.conceptIds.slice(0, 1)
        const cards = await loadFreelancerCards(context, viewerId, group.userIds, conceptIds)
        const reasonContext: ReasonContext = {
          conceptIds,
          budget: need.budget,
          neededBy: request.neededBy,
          askedOn: toCairoDate(askedAt),
          city: request.place || isLocalNeed(need, request) ? reply.city : null,
        }
        return {
          title: getNeedName(need)[language],
          note: group.note,
          usual_price: group.usualPrice,
          freelancers: cards.map((card) => ({
            ...card,
            reason: explainFreelancer(card, reasonContext, language),
          })),
        }
      },
    ),
  )
}

export const presentHireMessage = async (
  context: ServerContext,
  viewerId: string,
  message: ThreadMessageRow,
) => {
  const reply = storedReplySchema.safeParse(message.attachments).data
  const groups = reply ? await loadGroups(context, viewerId, reply, message.createdAt) : []
  return {
    ...presentThreadMessage(message),
    groups,
    filters: reply && groups.length > 0 ? listFilters(reply.request, reply.language) : [],
    suggestions: reply?.suggestions ?? [],
  }
}

import { z } from "zod"
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from "../core/index.ts"
import { conversationSchema } from "./conversation.ts"
import { dealTermsSchema } from "./deal.ts"
import { chatMessageSchema } from "./message.ts"
import {
  dealRoleSchema,
  listedReviewSchema,
  newReviewSchema,
  reputationSchema,
  reviewSchema,
} from "./review.ts"

export const CONVERSATION_SEARCH_LENGTH = 100

const dealVersionSchema = z.object({ version: z.int32() })
const roleQuerySchema = z.object({ role: dealRoleSchema.default("freelancer") })
const sequenceQuerySchema = z.coerce.number<number>().pipe(z.int32().nonnegative()).optional()

export const conversationEndpoints = {
  startConversation: defineEndpoint({
    method: "POST",
    path: "/conversations",
    summary: "Open or return the conversation with a freelancer, optionally about one service",
    access: "member",
    body: z.object({ user_id: idSchema, service_name: z.string().max(200).optional() }),
    output: conversationSchema,
  }),
  listConversations: defineEndpoint({
    method: "GET",
    path: "/conversations",
    summary: "List conversations, latest first. q searches people, jobs, services and deal scopes",
    access: "member",
    query: pageQuerySchema.extend({ q: z.string().max(CONVERSATION_SEARCH_LENGTH).optional() }),
    output: createPageSchema(conversationSchema),
  }),
  countUnreadConversations: defineEndpoint({
    method: "GET",
    path: "/conversations/unread",
    summary: "Count the conversations that have unread messages",
    access: "member",
    output: z.object({ count: z.int() }),
  }),
  getConversation: defineEndpoint({
    method: "GET",
    path: "/conversations/:id",
    summary: "Read a conversation",
    access: "member",
    params: idParamsSchema,
    output: conversationSchema,
  }),
  renewConversation: defineEndpoint({
    method: "POST",
    path: "/conversations/:id/renewal",
    summary: "After a finished deal, open or return the pair's conversation for the next one",
    access: "member",
    params: idParamsSchema,
    output: conversationSchema,
  }),
  listMessages: defineEndpoint({
    method: "GET",
    path: "/conversations/:id/messages",
    summary:
      "List messages in order: the latest, or those before or after a sequence number. The cursor continues in the same direction",
    access: "member",
    params: idParamsSchema,
    query: pageQuerySchema.extend({ before: sequenceQuerySchema, after: sequenceQuerySchema }),
    output: createPageSchema(chatMessageSchema),
  }),
  proposeDeal: defineEndpoint({
    method: "PUT",
    path: "/conversations/:id/deal",
    summary: "Propose terms as a new version. Proposing counts as agreeing",
    access: "member",
    params: idParamsSchema,
    body: dealTermsSchema,
    output: conversationSchema.extend({ version: z.int() }),
  }),
  agreeDeal: defineEndpoint({
    method: "POST",
    path: "/conversations/:id/deal/agreement",
    summary: "Agree to a version of the deal. Any but the current one is refused with 409",
    access: "member",
    params: idParamsSchema,
    body: dealVersionSchema,
    output: conversationSchema,
  }),
  declineDeal: defineEndpoint({
    method: "POST",
    path: "/conversations/:id/deal/decline",
    summary: "Decline the other side's proposal",
    access: "member",
    params: idParamsSchema,
    body: dealVersionSchema,
    output: conversationSchema,
  }),
  withdrawDeal: defineEndpoint({
    method: "POST",
    path: "/conversations/:id/deal/withdrawal",
    summary: "Withdraw one's own proposal",
    access: "member",
    params: idParamsSchema,
    body: dealVersionSchema,
    output: conversationSchema,
  }),
  finishDeal: defineEndpoint({
    method: "POST",
    path: "/conversations/:id/deal/finish",
    summary: "Mark an agreed deal finished, which allows reviews",
    access: "member",
    params: idParamsSchema,
    output: conversationSchema,
  }),
  createReview: defineEndpoint({
    method: "POST",
    path: "/conversations/:id/reviews",
    summary: "Review the other participant of a finished deal, once",
    access: "member",
    params: idParamsSchema,
    body: newReviewSchema,
    output: reviewSchema,
  }),
  listReviews: defineEndpoint({
    method: "GET",
    path: "/users/:id/reviews",
    summary: "List the reviews that a person earned as a freelancer or as a hirer, newest first",
    access: "member",
    params: idParamsSchema,
    query: pageQuerySchema.extend(roleQuerySchema.shape),
    output: createPageSchema(listedReviewSchema),
  }),
  getReputation: defineEndpoint({
    method: "GET",
    path: "/users/:id/reputation",
    summary: "Read a person's rating and finished jobs as a freelancer or as a hirer",
    access: "member",
    params: idParamsSchema,
    query: roleQuerySchema,
    output: reputationSchema,
  }),
}

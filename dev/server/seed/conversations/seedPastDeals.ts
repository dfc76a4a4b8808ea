import { randomUUID } from "node:crypto"
import type { DealAction } from "@sekka/contract"
import type { UserRow } from "@sekka/server/features/accounts/tables.ts"
import { refreshReplyTime } from "@sekka/server/features/conversations/replyTime.ts"
import {
  chatMessages,
  conversations,
  participants,
} from "@sekka/server/features/conversations/tables.ts"
import { refreshReputation } from "@sekka/server/features/reviews/reputation.ts"
import { reviews } from "@sekka/server/features/reviews/tables.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { addDays, addMinutes, subDays } from "date-fns"
import { range } from "es-toolkit"
import { PAST_DEAL_TEXTS } from "../../../samples/conversations/pastDeals.ts"
import type { SampleFreelancer } from "../../../samples/freelancers/index.ts"

const DAYS_BETWEEN_DEALS = 11
const WORK_DAYS = 4
const REPLY_MINUTES = [55, 20, 130, 8, 40, 240]

interface PastDeal {
  freelancerId: string
  client: UserRow
  service: SampleFreelancer["services"][number]
  stars: number
  comment: string
  inquiredAt: Date
  replyMinutes: number
}

const pickCyclically = <Item>(items: Item[], index: number) => items[index % items.length] as Item

/** Whole stars whose running total follows `average`. */
const distributeStars = (count: number, average: number) =>
  range(count).map((index) => Math.round((index + 1) * average) - Math.round(index * average))

const buildRows = ({
  freelancerId,
  client,
  service,
  stars,
  comment,
  inquiredAt,
  replyMinutes,
}: PastDeal) => {
  const conversationId = randomUUID()
  const [name, price_egp] = service
  const texts = PAST_DEAL_TEXTS[client.lang]
  const repliedAt = addMinutes(inquiredAt, replyMinutes)
  const finishedAt = addDays(inquiredAt, WORK_DAYS)
  const toEvent = (action: DealAction) => ({
    body: "",
    dealEvent: { action, version: 1, price_egp },
  })
  const messages = [
    { senderId: client.id, sentAt: inquiredAt, body: texts.inquiry(name) },
    { senderId: freelancerId, sentAt: repliedAt, body: texts.reply },
    { senderId: freelancerId, sentAt: repliedAt, ...toEvent("propose") },
    { senderId: client.id, sentAt: repliedAt, ...toEvent("agree") },
    { senderId: client.id, sentAt: finishedAt, ...toEvent("finish") },
  ].map((message, index) => ({ ...message, conversationId, sequence: index + 1, contacts: [] }))

  return {
    messages,
    conversation: {
      id: conversationId,
      hirerId: client.id,
      freelancerId,
      service: { name, price_egp },
      lastSequence: messages.length,
      updatedAt: finishedAt,
      inquiredAt,
      repliedAt,
      dealState: "finished" as const,
      dealVersion: 1,
      dealTerms: { price_egp, scope: name, delivery_date: null },
      dealProposerId: freelancerId,
    },
    participants: [client.id, freelancerId].map((userId) => ({
      conversationId,
      userId,
      readSequence: messages.length,
    })),
    review: {
      conversationId,
      authorId: client.id,
      subjectId: freelancerId,
      subjectRole: "freelancer" as const,
      stars,
      comment,
      createdAt: finishedAt,
    },
  }
}

/** Inserts the finished deals behind each rating in bulk, as playing hundreds would be slow. */
export const seedPastDeals = async (
  context: ServerContext,
  freelancers: (SampleFreelancer & { id: string })[],
  clients: UserRow[],
) => {
  const { db, clock } = context
  const deals = freelancers.flatMap(({ id, services, reviews: history }, freelancerIndex) =>
    distributeStars(history?.count ?? 0, history?.average ?? 0).map((stars, dealIndex) => {
      const variant = 3 * freelancerIndex + dealIndex
      const client = pickCyclically(clients, variant)
      return buildRows({
        freelancerId: id,
        client,
        service: pickCyclically(services, dealIndex),
        stars,
        comment: pickCyclically(PAST_DEAL_TEXTS[client.lang].comments[stars] ?? [""], variant),
        inquiredAt: subDays(clock.now(), (dealIndex + 1) * DAYS_BETWEEN_DEALS),
        replyMinutes: pickCyclically(REPLY_MINUTES, freelancerIndex),
      })
    }),
  )

  await db.insert(conversations).values(deals.map((deal) => deal.conversation))
  await db.insert(participants).values(deals.flatMap((deal) => deal.participants))
  await db.insert(chatMessages).values(deals.flatMap((deal) => deal.messages))
  await db.insert(reviews).values(deals.map((deal) => deal.review))
  for (const { id } of freelancers.filter((freelancer) => freelancer.reviews)) {
    await refreshReputation(context, id)
    await refreshReplyTime(context, id)
  }
}

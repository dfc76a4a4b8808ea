import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm"
import { updateFreelancerStatistics } from "#features/freelancers/statistics.ts"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { conversations, type ChatMessageRow, type ConversationRow } from "./tables.ts"

const SAMPLE_SIZE = 20

/** The median over the latest conversations, so that one slow weekend does not define a person. */
const measureUsualReply = async ({ db }: DataContext, freelancerId: string) => {
  const { inquiredAt, repliedAt } = conversations
  const latest = db
    .select({ seconds: sql`extract(epoch from ${repliedAt} - ${inquiredAt})`.as("seconds") })
    .from(conversations)
    .where(and(eq(conversations.freelancerId, freelancerId), isNotNull(repliedAt)))
    .orderBy(desc(repliedAt))
    .limit(SAMPLE_SIZE)
    .as("latest")
  const median = sql<
    number | null
  >`(percentile_cont(0.5) within group (order by ${latest.seconds}))::integer`
  return getOnlyRow(await db.select({ usualReplySeconds: median }).from(latest))
}

export const refreshReplyTime = (context: DataContext, freelancerId: string) =>
  updateFreelancerStatistics(context, freelancerId, (transactionContext) =>
    measureUsualReply(transactionContext, freelancerId),
  )

/** Notes the time of the hirer's first message and of the freelancer's first answer to it. */
export const recordReplyTime = async (
  context: DataContext,
  conversation: ConversationRow,
  { senderId, sentAt }: ChatMessageRow,
) => {
  const setOnce = (column: "inquiredAt" | "repliedAt") =>
    context.db
      .update(conversations)
      .set({ [column]: sentAt })
      .where(and(eq(conversations.id, conversation.id), isNull(conversations[column])))

  if (senderId === conversation.hirerId) {
    if (!conversation.inquiredAt) await setOnce("inquiredAt")
  } else if (
    conversation.inquiredAt &&
    conversation.inquiredAt <= sentAt &&
    !conversation.repliedAt
  ) {
    await setOnce("repliedAt")
    await refreshReplyTime(context, senderId)
  }
}

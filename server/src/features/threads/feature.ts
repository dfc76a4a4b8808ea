import { eq, getTableColumns } from "drizzle-orm"
import { groupBy } from "es-toolkit"
import type { Feature } from "#platform/feature.ts"
import { threadMessages, threads } from "./tables.ts"
import { presentThreadMessage } from "./threadMessages.ts"
import { presentThread } from "./threads.ts"

export const threadsFeature: Feature = {
  async exportPersonalData({ db }, userId) {
    const threadRows = await db.select().from(threads).where(eq(threads.userId, userId))
    const messageRows = await db
      .select(getTableColumns(threadMessages))
      .from(threadMessages)
      .innerJoin(threads, eq(threads.id, threadMessages.threadId))
      .where(eq(threads.userId, userId))
      .orderBy(threadMessages.position)
    const messagesByThread = groupBy(messageRows, (message) => message.threadId)
    return {
      assistant_threads: threadRows.map((thread) => ({
        ...presentThread(thread),
        messages: messagesByThread[thread.id]?.map(presentThreadMessage),
        interview_feedback: thread.interviewFeedback,
      })),
    }
  },

  async erasePersonalData({ db }, userId) {
    await db.delete(threads).where(eq(threads.userId, userId))
  },
}

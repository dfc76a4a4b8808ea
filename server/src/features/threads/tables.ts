import type { InterviewFeedback, ThreadKind, ThreadMessage } from "@sekka/contract"
import { bigserial, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

/** Private conversations with the assistant: the coach, interview practice and the hire assistant. */
export const threads = pgTable(
  "threads",
  {
    id: idColumn(),
    userId: userIdColumn(),
    kind: text().$type<ThreadKind>().notNull(),
    title: text().notNull(),
    /** What the next turn needs. The feature that owns the kind defines and parses it. */
    state: jsonb().notNull(),
    interviewFeedback: jsonb().$type<InterviewFeedback[]>(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.updatedAt, table.id)],
)
export type ThreadRow = typeof threads.$inferSelect

export const threadMessages = pgTable(
  "thread_messages",
  {
    id: idColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: "cascade" }),
    position: bigserial({ mode: "number" }),
    role: text().$type<ThreadMessage["role"]>().notNull(),
    text: text().notNull(),
    /** Ids of the records shown, chips and suggestions. Cards are drawn from the records on each read. */
    attachments: jsonb(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.threadId, table.position)],
)
export type ThreadMessageRow = typeof threadMessages.$inferSelect

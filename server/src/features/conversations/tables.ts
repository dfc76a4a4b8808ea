import type {
  ContactRange,
  DealEvent,
  DealState,
  DealTerms,
  RequestedService,
} from "@sekka/contract"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { userIdColumn, users } from "#features/accounts/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const conversations = pgTable(
  "conversations",
  {
    id: idColumn(),
    hirerId: userIdColumn(),
    freelancerId: userIdColumn(),
    /** Not a foreign key: a conversation outlives its post and stays apart from the pair's others. */
    jobId: uuid(),
    service: jsonb().$type<RequestedService>(),
    lastSequence: integer().notNull().default(0),
    updatedAt: instantColumn().notNull(),
    /** When the hirer first wrote, and when the freelancer first answered. */
    inquiredAt: instantColumn(),
    repliedAt: instantColumn(),
    dealState: text().$type<DealState>().notNull().default("none"),
    dealVersion: integer().notNull().default(0),
    dealTerms: jsonb().$type<DealTerms>(),
    dealProposerId: uuid().references(() => users.id),
  },
  ({ hirerId, freelancerId, jobId, dealState, dealTerms, dealProposerId }) => [
    index().on(hirerId, freelancerId),
    index().on(freelancerId),
    uniqueIndex("conversations_one_unfinished")
      .on(
        sql`least(${hirerId}, ${freelancerId})`,
        sql`greatest(${hirerId}, ${freelancerId})`,
        sql`coalesce(${jobId}::text, '')`,
      )
      .where(sql`${dealState} <> 'finished'`),
    check("conversations_two_people", sql`${hirerId} <> ${freelancerId}`),
    check(
      "conversations_deal_has_terms",
      sql`(${dealState} <> 'none') = (${dealTerms} is not null and ${dealProposerId} is not null)`,
    ),
  ],
)
export type ConversationRow = typeof conversations.$inferSelect

export const conversationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: "cascade" })

export const participants = pgTable(
  "conversation_participants",
  {
    conversationId: conversationIdColumn(),
    userId: userIdColumn(),
    /** Sending also advances it, so every later message is the peer's and unread. */
    readSequence: integer().notNull().default(0),
    /** Whether the current run of unread messages has had its notification. */
    isNotified: boolean().notNull().default(false),
    viewerSocketId: text(),
    viewingUntil: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
    // Finds the current viewers. An index on viewingUntil would be rewritten at every heartbeat.
    index()
      .on(table.viewerSocketId)
      .where(sql`${table.viewerSocketId} is not null`),
  ],
)

export const chatMessages = pgTable(
  "chat_messages",
  {
    id: uuid().notNull().defaultRandom(),
    conversationId: conversationIdColumn(),
    sequence: integer().notNull(),
    senderId: userIdColumn(),
    clientId: text(),
    /** As typed. Only presentMessage may hand it to a participant. */
    body: text().notNull(),
    /** What is masked until the deal is agreed. */
    contacts: jsonb().$type<ContactRange[]>().notNull(),
    dealEvent: jsonb().$type<DealEvent>(),
    sentAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.sequence] }),
    uniqueIndex().on(table.conversationId, table.senderId, table.clientId),
  ],
)
export type ChatMessageRow = typeof chatMessages.$inferSelect

import { sql } from "drizzle-orm"
import { boolean, index, pgTable, smallint, text, uniqueIndex } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const images = pgTable(
  "images",
  {
    /** Random, and the only secret in the image's URLs. */
    id: idColumn(),
    ownerId: userIdColumn(),
    /** Chosen by the uploader, so that a retried upload is stored once. */
    clientId: text(),
    width: smallint().notNull(),
    height: smallint().notNull(),
    blurhash: text().notNull(),
    caption: text().notNull().default(""),
    /** Another record shows the image, so it outlives its removal from the portfolio. */
    isRetained: boolean().notNull().default(false),
    /** Set while nothing uses the image. A sweep deletes the files and the row once it passes. */
    expiresAt: instantColumn(),
  },
  (table) => [
    uniqueIndex().on(table.ownerId, table.clientId),
    index()
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ],
)
export type ImageRow = typeof images.$inferSelect

/** What it takes to show an image. */
export type ImageDescription = Pick<ImageRow, "id" | "width" | "height" | "blurhash" | "caption">

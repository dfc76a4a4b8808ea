import type { Page } from "@sekka/contract"
import { z } from "zod"
import { reviveStorableText } from "../database/storableText.ts"
import { InvalidInputError } from "./apiErrors.ts"
import { messages } from "./messages.ts"

/** An instant inside a cursor, within the years that PostgreSQL accepts. */
export const cursorInstantSchema = z.iso.datetime().refine((instant) => instant >= "1970")

export const encodeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString("base64url")

/** Returns null for the first page, and throws InvalidInputError for a cursor we did not issue. */
export const decodeCursor = <Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
) => {
  if (!cursor) return null
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString(), reviveStorableText))
  } catch {
    throw new InvalidInputError({ cursor: messages.invalidCursor })
  }
}

/** Cuts a page from `rows`, which were read with a limit of `pageSize + 1`. */
export const toPage = <Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => unknown,
): Page<Row> => {
  const items = rows.slice(0, pageSize)
  const lastItem = items.at(-1)
  const hasMore = rows.length > pageSize && lastItem !== undefined
  return { items, next_cursor: hasMore ? encodeCursor(getPosition(lastItem)) : null }
}

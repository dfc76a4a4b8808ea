import { idSchema } from "@sekka/contract"
import { desc, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import { z } from "zod"
import { cursorInstantSchema, decodeCursor } from "../http/cursor.ts"

/** Pages in descending order of `columns`, whose values `positionSchema` describes. */
export const defineKeyset = (
  columns: PgColumn[],
  positionSchema: z.ZodType<unknown[]> = z.tuple([cursorInstantSchema, idSchema]),
) => ({
  ordering: columns.map((column) => desc(column)),

  /** SQL: the row follows `cursor`. Undefined for the first page. */
  isAfter(cursor: string | undefined) {
    const position = decodeCursor(positionSchema, cursor)
    return position ? sql`${columns} < ${position}` : undefined
  },
})

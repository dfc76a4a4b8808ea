import { z } from "zod"

export const PAGE_SIZE = 20

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() })

export const createPageSchema = <Item extends z.ZodType>(itemSchema: Item) =>
  z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() })

export interface Page<Item> {
  items: Item[]
  next_cursor: string | null
}

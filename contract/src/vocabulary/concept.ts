import { z } from "zod"
import { localizedTextSchema } from "../core/index.ts"

export const conceptIdSchema = z.string().min(1).max(80)

/** A trade, occupation or skill of the vocabulary. */
export const conceptSchema = z
  .object({
    id: conceptIdSchema,
    kind: z.enum(["trade", "occupation", "skill"]),
    name: localizedTextSchema,
  })
  .meta({ id: "Concept" })
export type Concept = z.infer<typeof conceptSchema>

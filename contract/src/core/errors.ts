import { z } from "zod"

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      /** A message for each invalid field, keyed by its dotted path. */
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: "Error" })

export type ErrorBody = z.infer<typeof errorBodySchema>

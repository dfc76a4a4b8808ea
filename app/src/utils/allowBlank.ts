import { z } from "zod"

/** The schema of an optional text field: blank text is null, and other text must pass `schema`. */
export const allowBlank = <Output>(schema: z.ZodType<Output>) =>
  z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(schema.nullable())

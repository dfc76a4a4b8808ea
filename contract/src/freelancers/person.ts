import { z } from "zod"
import { idSchema } from "../core/index.ts"
import { imageSchema } from "./image.ts"

export const userIdParamsSchema = z.object({ user_id: idSchema })

/** What anyone may know of an account. An erased account has no name and no photo. */
export const personSchema = z
  .object({ id: idSchema, name: z.string().nullable(), photo: imageSchema.nullable() })
  .meta({ id: "Person" })
export type Person = z.infer<typeof personSchema>

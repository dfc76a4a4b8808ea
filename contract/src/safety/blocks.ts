import { z } from "zod"
import {
  createPageSchema,
  defineEndpoint,
  emptyOutputSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "../core/index.ts"
import { personSchema, userIdParamsSchema } from "../freelancers/index.ts"

export const blockSchema = z
  .object({
    blocker_id: idSchema,
    blocked_id: idSchema,
    person: personSchema,
    created_at: timestampSchema,
  })
  .meta({ id: "Block" })
export type Block = z.infer<typeof blockSchema>

export const blockEndpoints = {
  blockUser: defineEndpoint({
    method: "POST",
    path: "/blocks",
    summary: "Block someone. Repeating it changes nothing",
    access: "member",
    body: z.object({ user_id: idSchema }),
    output: emptyOutputSchema,
  }),
  listBlocks: defineEndpoint({
    method: "GET",
    path: "/blocks",
    summary: "List the people the signed-in account has blocked, latest first",
    access: "member",
    query: pageQuerySchema,
    output: createPageSchema(blockSchema),
  }),
  unblockUser: defineEndpoint({
    method: "DELETE",
    path: "/blocks/:user_id",
    summary: "Lift the signed-in account's own block on someone",
    access: "member",
    params: userIdParamsSchema,
    output: emptyOutputSchema,
  }),
}

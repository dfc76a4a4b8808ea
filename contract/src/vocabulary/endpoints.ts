import { z } from "zod"
import { createPageSchema, defineEndpoint } from "../core/index.ts"
import { conceptSchema } from "./concept.ts"

export const vocabularyEndpoints = {
  searchSkills: defineEndpoint({
    method: "GET",
    path: "/skills",
    summary: "Find occupations and skills, best match first",
    access: "member",
    query: z.object({ q: z.string().max(200).optional() }),
    output: createPageSchema(conceptSchema),
  }),
}

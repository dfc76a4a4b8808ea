import { z } from "zod"

/** What a person's partners in an agreed deal may see. */
export const contactDetailsSchema = z.object({
  phone_e164: z.string().nullable(),
  socials: z.array(z.string()),
})
export type ContactDetails = z.infer<typeof contactDetailsSchema>

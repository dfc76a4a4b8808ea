import { phoneSchema, webLinkSchema, type User } from "@sekka/contract"
import { z } from "zod"
import { allowBlank } from "#utils/allowBlank.ts"
import { toNationalPhone } from "#utils/formatIdentifier.ts"

/** Links are objects because react-hook-form's field arrays cannot hold strings. */
export const contactFormSchema = z.object({
  phone_e164: allowBlank(phoneSchema),
  socials: z
    .array(z.object({ url: allowBlank(webLinkSchema) }))
    .transform((links) => links.flatMap(({ url }) => url ?? [])),
})
export type ContactFormValues = z.input<typeof contactFormSchema>

export const toContactFormValues = (user: User): ContactFormValues => ({
  phone_e164: toNationalPhone(user.phone_e164 ?? ""),
  socials: user.socials.map((url) => ({ url })),
})

import { z } from "zod"
import { identifierSchema, isEmailIdentifier } from "../accounts/index.ts"
import { parseOrReport } from "../core/index.ts"

const parseEmailIdentifier = (text: string) =>
  isEmailIdentifier(text) ? (identifierSchema.safeParse(text).data ?? null) : null

/** The address for digests and check-ins: a sign-in identifier that is not a mobile number. */
export const emailFormSchema = z.object({
  identifier: z.string().transform(
    parseOrReport(parseEmailIdentifier, {
      en: "Enter an e-mail address, like name@example.com",
      ar: "اكتب إيميل صحيح، زي name@example.com",
    }),
  ),
})

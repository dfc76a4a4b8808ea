import { z } from "zod"
import { stripDirectionMarks, withMessage, type LocalizedText } from "../core/index.ts"
import { findContacts } from "./findContacts.ts"

// The isolate keeps the groups of a number in order inside the Arabic sentence.
const describeContact = (quote: string): LocalizedText => ({
  en: `Remove “${quote}”. Contacts show once you both agree a deal`,
  ar: `شيل «\u2068${quote}\u2069». بيانات التواصل بتظهر بعد الاتفاق`,
})

/** Text that strangers read and that may be empty. A contact in it is an error that quotes it. */
export const createOptionalPublicTextSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .superRefine((text, context) => {
      const [contact] = findContacts(text)
      if (!contact) return
      const quote = stripDirectionMarks(text.slice(contact.start, contact.end))
      context.addIssue({ code: "custom", ...withMessage(describeContact(quote)) })
    })

/** Required text that strangers read. */
export const createPublicTextSchema = (maxLength: number) =>
  createOptionalPublicTextSchema(maxLength).min(1)

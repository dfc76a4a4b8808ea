import { findContacts, toLatinDigits } from "@sekka/contract"

const MIN_DIALABLE_LENGTH = 7

const toDialString = (phone: string) => toLatinDigits(phone).replace(/[^\d+]/g, "")

export const getCallUrl = (phone: string) => `tel:${toDialString(phone)}`

export const getWhatsAppUrl = (phoneE164: string) => `https://wa.me/${phoneE164.replace("+", "")}`

export const getWebUrl = (link: string) => (/^https?:/i.test(link) ? link : `https://${link}`)

/** Keeps a number on one line and left to right; an Arabic sentence would reverse its groups. */
export const formatInlineContact = (contact: string) =>
  `\u2066${toLatinDigits(contact).replace(/ /g, "\u00A0")}\u2069`

/** Returns the contacts in `text` that a phone can open. Spelled-out ones are left as text. */
export const findOpenableContacts = (text: string) =>
  findContacts(text).flatMap(({ kind, start, end }) => {
    const quote = text.slice(start, end)
    const isDialable =
      !/[a-z\u0621-\u064A]/i.test(quote) && toDialString(quote).length >= MIN_DIALABLE_LENGTH
    if (kind === "phone" && isDialable) return [{ quote, url: getCallUrl(quote) }]
    if (kind === "email" && /^\S+@\S+\.\S+$/.test(quote)) return [{ quote, url: `mailto:${quote}` }]
    if (kind === "link" && /^(https?:\/\/)?[\w.]+\/\S+$/i.test(quote))
      return [{ quote, url: getWebUrl(quote) }]
    return []
  })

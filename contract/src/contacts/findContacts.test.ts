import { readFileSync } from "node:fs"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { createErrorMap } from "../core/index.ts"
import { findContacts, findContactsAfter } from "./findContacts.ts"
import { CONTACT_MASK, maskContacts } from "./maskContacts.ts"
import { createPublicTextSchema } from "./publicText.ts"

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 }

/** The fixtures are model-written messages, one a line, with each contact in ⟦ and ⟧. */
const readMessages = (fileName) =>
  readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), "utf8")
    .trim()
    .split("\n")

const mask = (text) => maskContacts(text, findContacts(text)).text

describe("written messages", () => {
  it.each(readMessages("withContacts.txt"))("masks exactly the contact in %s", (line) => {
    expect(mask(line.replace(/[⟦⟧]/g, ""))).toBe(line.replace(/⟦.+?⟧/g, CONTACT_MASK))
  })

  it.each(readMessages("withoutContacts.txt"))("leaves %s untouched", (line) => {
    expect(mask(line)).toBe(line)
  })
})

describe("generated messages", () => {
  const DIGIT_SCRIPTS = ["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "０１２３４５６７８９"]
  const mobileNumber = fc.stringMatching(/^01[0125][0-9]{8}$/)
  const cutIndexes = fc.uniqueArray(fc.integer({ min: 1, max: 10 }))

  const splitAt = (text, indexes) =>
    [0, ...indexes.toSorted((first, second) => first - second)].map((start, index, starts) =>
      text.slice(start, starts[index + 1]),
    )

  it("masks a mobile number in any digits, grouping and separator", () => {
    const property = fc.property(
      mobileNumber,
      cutIndexes,
      fc.constantFrom(...DIGIT_SCRIPTS),
      fc.constantFrom(" ", "-", ".", " - ", "_", "/", "،", "\n", "\u200B", "*"),
      fc.constantFrom("كلمني على ", "call ", "ra2my: ", "", "السعر 1500 "),
      (number, indexes, script, separator, prefix) => {
        const written = splitAt(number, indexes)
          .join(separator)
          .replace(/\d/g, (digit) => script[digit])
        expect(mask(`${prefix}${written} ok`)).toBe(`${prefix}${CONTACT_MASK} ok`)
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it("shows at most six digits of a number split over messages", () => {
    const cutsAfterPrefix = fc.uniqueArray(fc.integer({ min: 3, max: 10 }))
    const property = fc.property(mobileNumber, cutsAfterPrefix, (number, indexes) => {
      const delivered = splitAt(number, indexes).map(
        (part, index, parts) =>
          maskContacts(part, findContactsAfter(parts.slice(0, index), part)).text,
      )
      expect(delivered.join("").replace(/\D/g, "").length).toBeLessThanOrEqual(6)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it("leaves any list of prices after a date untouched", () => {
    const property = fc.property(
      fc.date({ min: new Date("2026-01-01"), max: new Date("2030-01-01"), noInvalidDate: true }),
      fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1, maxLength: 5 }),
      fc.constantFrom(" ", "-", " - ", ", ", " او ", "\n"),
      (date, multiples, separator) => {
        const prices = multiples.map((multiple) => multiple * 50).join(separator)
        expect(findContacts(`${date.toLocaleDateString("en-GB")} ${prices}`)).toEqual([])
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it("returns ordered ranges inside any text", () => {
    const fragment = fc.oneof(mobileNumber, fc.emailAddress(), fc.string({ unit: "grapheme" }))
    const property = fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join("")
      const offsets = [
        0,
        ...findContacts(text).flatMap(({ start, end }) => [start, end]),
        text.length,
      ]
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second))
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe("text that strangers read", () => {
  it.each(["en", "ar"])("is refused with an error that quotes the contact, in %s", (language) => {
    const result = createPublicTextSchema(100).safeParse("Logos, 0106 543 2198", {
      error: createErrorMap(language),
    })
    expect(result.error.issues[0].message).toContain("0106 543 2198")
  })
})

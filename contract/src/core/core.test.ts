import fc from "fast-check"
import { describe, expect, it } from "vitest"
import {
  addCalendarDays,
  detectMainScript,
  formatNumber,
  parseEgyptianPhone,
  parseWholeNumber,
  priceSchema,
  toCairoDate,
  webLinkSchema,
} from "./index.ts"

describe("prices", () => {
  it.each([
    ["1500", 1500],
    ["1,500", 1500],
    ["1.500", 1500],
    ["١٬٥٠٠", 1500],
    ["۱۵۰۰", 1500],
    [" 1 000 000 ", 1_000_000],
    [1, 1],
  ])("reads %s as %i", (input, expected) => {
    expect(priceSchema.parse(input)).toBe(expected)
  })

  it.each(["", "0", "1.5", "0.500", "15,00", "-5", "1000001", 2.5, 1e21])("refuses %s", (input) => {
    expect(priceSchema.safeParse(input).success).toBe(false)
  })

  it("reads back any number that it formatted", () => {
    fc.assert(
      fc.property(fc.nat(), (value) => {
        expect(parseWholeNumber(formatNumber(value))).toBe(value)
      }),
      { seed: 1 },
    )
  })
})

describe("phone numbers", () => {
  it.each([
    "01012345678",
    "+20 10 1234 5678",
    "00201012345678",
    "٠١٠١٢٣٤٥٦٧٨",
    "\u202A010-1234-5678\u202C",
  ])("reads %s", (text) => {
    expect(parseEgyptianPhone(text)).toBe("+201012345678")
  })

  it.each(["0101234567", "01312345678", "+966501234567", "call 01012345678"])(
    "refuses %s",
    (text) => {
      expect(parseEgyptianPhone(text)).toBeNull()
    },
  )
})

describe("web links", () => {
  it("adds a missing scheme", () => {
    expect(webLinkSchema.parse("behance.net/mona")).toBe("https://behance.net/mona")
  })

  it.each(["javascript:alert(1)", "ftp://files.example", "tel:01012345678", "mona"])(
    "refuses %s",
    (link) => {
      expect(webLinkSchema.safeParse(link).success).toBe(false)
    },
  )
})

describe("Cairo dates", () => {
  it.each([
    ["2027-01-10T21:59:00Z", "2027-01-10"],
    ["2027-01-10T22:00:00Z", "2027-01-11"],
    ["2027-07-10T21:00:00Z", "2027-07-11"],
  ])("at %s it is %s", (instant, expected) => {
    expect(toCairoDate(new Date(instant))).toBe(expected)
  })

  it("adds days across a clock change", () => {
    expect(addCalendarDays("2027-04-29", 2)).toBe("2027-05-01")
  })
})

describe("detectMainScript", () => {
  it.each([
    ["Excel مطلوب وخبرة سنة", "ar"],
    ["I work in المنصورة", "en"],
    ["123", null],
  ])("reads %s as %s", (text, expected) => {
    expect(detectMainScript(text)).toBe(expected)
  })
})

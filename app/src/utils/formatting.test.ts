import { createI18n } from "#locales/createI18n.ts"
import { formatClockTime, formatDay, formatDaysAgo } from "./formatDate.ts"
import { formatPay } from "./formatMoney.ts"
import { getDirectionMark, getUserTextDirection } from "./textDirection.ts"

const translators = { en: createI18n("en").t, ar: createI18n("ar").t }

describe("dates", () => {
  // Already Friday 8 January in Cairo.
  beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-07T22:30:00Z") }))
  afterEach(() => jest.useRealTimers())

  it.each([
    ["Today", formatDay, "en", "2027-01-08"],
    ["Sun 10 Jan", formatDay, "en", "2027-01-10"],
    ["Thu 31 Dec 2026", formatDay, "en", "2026-12-31"],
    ["الحد 10 يناير", formatDay, "ar", "2027-01-10"],
    ["من يومين", formatDaysAgo, "ar", "2027-01-06T12:00:00Z"],
    ["12:05 AM", formatClockTime, "en", "2027-01-07T22:05:00Z"],
    ["2:14 م", formatClockTime, "ar", "2027-07-01T11:14:00Z"],
  ])("formats %s", (expected, format, language, value) => {
    expect(format(translators[language], value)).toBe(expected)
  })
})

describe("formatPay", () => {
  it.each([
    ["EGP 8,000–10,000 a month", 8000, 10000, "month"],
    ["EGP 400", 400, 400, "job"],
    ["Up to EGP 90 an hour", null, 90, "hour"],
    [null, null, null, null],
  ])("formats %s", (expected, min, max, period) => {
    expect(
      formatPay(translators.en, {
        budget_min: min,
        budget_max: max,
        currency: "EGP",
        pay_period: period,
      }),
    ).toBe(expected)
  })
})

describe("text direction", () => {
  it("follows the main script, not the first letter", () => {
    expect(getUserTextDirection("Excel مطلوب في الشغل", "en")).toBe("rtl")
  })

  it("adds a mark when the first letter would mislead", () => {
    expect(getDirectionMark("Excel مطلوب", "rtl")).toBe("\u200F")
  })
})

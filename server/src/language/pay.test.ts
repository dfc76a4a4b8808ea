import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { findMoneyMentions, findPay, parsePayField } from "./pay.ts"

const summarizePay = (pay) => pay && [pay.min, pay.max, pay.currency, pay.period]

describe("findPay", () => {
  test.each([
    ["المرتب ٨ آلاف", [8000, 8000, null, "month"]],
    ["معايا ألفين ونص", [2500, 2500, null, null]],
    ["بخمستلاف جنيه", [5000, 5000, "EGP", null]],
    ["ميزانيتي ألف وخمسمية", [1500, 1500, null, "job"]],
    ["مرتب خمسة وعشرين ألف", [25000, 25000, null, "month"]],
    ["المرتب 7 الاف و500", [7500, 7500, null, "month"]],
    ["الراتب 8.000 - 10.000 ج.م", [8000, 10000, "EGP", "month"]],
    ["من 6 لـ 9 آلاف شهرياً", [6000, 9000, null, "month"]],
    ["ما بين 5000 و 7000 جنيه", [5000, 7000, "EGP", null]],
    ["الراتب:\n٩٬٥٠٠", [9500, 9500, null, "month"]],
    ["اليومية 350ج", [350, 350, "EGP", "day"]],
    ["الساعة بـ 60 جنيه", [60, 60, "EGP", "hour"]],
    ["مرتب 3000 ريال قطري", [3000, 3000, "QAR", null]],
    ["8k", [8000, 8000, null, null]],
    ["$500", [500, 500, "USD", null]],
    ["12-15k EGP net per month", [12000, 15000, "EGP", "month"]],
    ["two thousand pounds", [2000, 2000, "EGP", null]],
    ["3ayez 10 alaf fel shahr", [10000, 10000, null, "month"]],
    ["alfen w nos", [2500, 2500, null, null]],
    ["Bonus up to 3,000 EGP. Salary 11,000 EGP", [11000, 11000, "EGP", "month"]],
    ["مرتب 1500 جنيه في الأسبوع", [1500, 1500, "EGP", null]],
  ])("reads %j", (text, expected) => {
    expect(summarizePay(findPay(text))).toEqual(expected)
  })

  test.each([
    "خبرة من 2 ل 4 سنين",
    "مرتب مجزي للتواصل 01098765432",
    "مرتب ثابت والسن من 22 ل 35",
    "3ayez sho8l mo7aseb 5ebra 3 sneen",
    "صفحة عليها 50 ألف متابع",
    "رسوم الملف 200 جنيه",
    "Commission 10%",
  ])("finds no pay in %j", (text) => {
    expect(findPay(text)).toBeNull()
  })

  test.each([
    ["فوق ١٠ آلاف", "at_least"],
    ["مش أقل من 9000 جنيه", "at_least"],
    ["15k+", "at_least"],
    ["under 2k", "at_most"],
    ["7000 جنيه + حوافز", null],
  ])("reads the bound of %j", (text, expected) => {
    expect(findPay(text).bound).toBe(expected)
  })

  test("gives a range in the original text, diacritics included", () => {
    const text = "مُحاسِب فوق ٨ آلاف شهرياً في طنطا"
    const { start, end } = findPay(text)
    expect(text.slice(start, end)).toBe("فوق ٨ آلاف شهرياً")
  })
})

describe("parsePayField", () => {
  test.each([
    ["9000 to 14000", [9000, 14000, null, null]],
    ["$15.00 - $40.00", [15, 40, "USD", null]],
    ["$60-$85k/year", [60000, 85000, "USD", "year"]],
    ["EGP 7,000 - EGP 9,000 a month", [7000, 9000, "EGP", "month"]],
    ["$88,000 SGD", [88000, 88000, "SGD", null]],
    ["6500.0", [6500, 6500, null, null]],
    ["Confidential", null],
    ["0", null],
    ["Commission up to 50K", null],
  ])("reads %j", (text, expected) => {
    expect(summarizePay(parsePayField(text))).toEqual(expected)
  })
})

test("every mention is an ordered, positive range inside the text", () => {
  const word = fc.constantFrom(
    "مرتب",
    "من",
    "ل",
    "-",
    "ألف",
    "ونص",
    "k",
    "$",
    "ج",
    "٥",
    "1.500",
    "0",
  )
  const textArbitrary = fc.array(fc.oneof(word, fc.string())).map((words) => words.join(" "))
  fc.assert(
    fc.property(textArbitrary, (text) =>
      findMoneyMentions(text).every(
        ({ min, max, start, end }) => min > 0 && min <= max && start < end && end <= text.length,
      ),
    ),
    { seed: 1, numRuns: 500 },
  )
})

import { describe, expect, test } from "vitest"
import { findDeadline, parseDate } from "./dates.ts"

// Monday, noon in Cairo.
const NOW = new Date("2027-01-11T10:00:00Z")

describe("parseDate", () => {
  test.each([
    ["2027-01-05T08:30:00Z", "2027-01-05T08:30"],
    ["Tue, 05 Jan 2027 08:30:00 +0000", "2027-01-05T08:30"],
    ["2027-01-05", "2027-01-04T22:00"],
    ["2026-07-05 14:00", "2026-07-05T11:00"],
    ["5/1/2027 2:15 PM", "2027-01-05T12:15"],
    ["٥/١/٢٠٢٧", "2027-01-04T22:00"],
    ["05.01.27", "2027-01-04T22:00"],
    ["12/25/2026", "2026-12-24T22:00"],
    ["01/05/2027", "2027-01-04T22:00"],
    ["27/12/2026 21:34:00 GMT", "2026-12-27T21:34"],
    ["٥ يناير ٢٠٢٧", "2027-01-04T22:00"],
    ["January 5th, 2027", "2027-01-04T22:00"],
    ["5-Jan-27", "2027-01-04T22:00"],
    ["20 ديسمبر", "2026-12-19T22:00"],
    ["46392", "2027-01-04T22:00"],
    ["1799137800", "2027-01-05T08:30"],
    ["منذ يومين", "2027-01-09T10:00"],
    ["منذ ٣ ساعات", "2027-01-11T07:00"],
    ["من أسبوع", "2027-01-04T10:00"],
    ["امبارح", "2027-01-10T10:00"],
    ["Posted 30+ days ago", "2026-12-12T10:00"],
    ["an hour ago", "2027-01-11T09:00"],
    ["2d", "2027-01-09T10:00"],
    ["today", "2027-01-11T10:00"],
  ])("reads %j", (text, expected) => {
    expect(parseDate(text, NOW)).toEqual(new Date(`${expected}Z`))
  })

  test.each(["", "soon", "31/02/2027", "01/05/1444", "999999999 years ago"])(
    "rejects %j",
    (text) => {
      expect(parseDate(text, NOW)).toBeNull()
    },
  )

  test("puts a future date without a year after today", () => {
    expect(parseDate("5 Jan", NOW, "future")).toEqual(new Date("2028-01-04T22:00Z"))
  })
})

describe("findDeadline", () => {
  test.each([
    ["عايز لوجو قبل الخميس ضروري", "2027-01-14", "قبل الخميس"],
    ["يوم الاتنين الجاي", "2027-01-18", "يوم الاتنين الجاي"],
    ["I need it this week", "2027-01-14", "this week"],
    ["الأسبوع الجاي", "2027-01-21", "الأسبوع الجاي"],
    ["محتاجه بعد بكرة", "2027-01-13", "بعد بكرة"],
    ["محتاجه بكرة", "2027-01-12", "بكرة"],
    ["خلال ٣ أيام", "2027-01-14", "خلال ٣ أيام"],
    ["a menu in two weeks", "2027-01-25", "in two weeks"],
    ["قبل آخر الشهر", "2027-01-31", "قبل آخر الشهر"],
    ["ready by 20/1 please", "2027-01-20", "by 20/1"],
    ["logo abl el khamees", "2027-01-14", "abl el khamees"],
  ])("reads %j", (text, date, phrase) => {
    const deadline = findDeadline(text, NOW)
    expect([deadline.date, text.slice(deadline.start, deadline.end)]).toEqual([date, phrase])
  })

  test.each(["مصور في 6 أكتوبر", "300 جنيه في اليوم", "a logo for my shop"])(
    "finds none in %j",
    (text) => {
      expect(findDeadline(text, NOW)).toBeNull()
    },
  )

  test("counts from the date in Cairo", () => {
    expect(findDeadline("tomorrow", new Date("2027-01-11T22:30:00Z")).date).toBe("2027-01-13")
  })
})

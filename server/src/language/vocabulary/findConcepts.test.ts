import { describe, expect, test } from "vitest"
import { findConcepts } from "./findConcepts.ts"
import { findTitleConcepts } from "./findTitleConcepts.ts"
import { suggestConceptIds } from "./suggestConcepts.ts"

const findIds = (text, mode) => findConcepts(text, mode).map((match) => match.id)

describe("in a typed request", () => {
  test.each([
    ["a feminine form", "صيدلانية", "pharmacist"],
    ["a plural with prefixes", "وللمترجمين", "translator"],
    ["a construct plural", "مهندسي مبيعات", "sales-engineer"],
    ["a missing letter", "acountant", "accountant"],
    ["swapped letters", "recuriter", "recruiter"],
    ["Franco", "mo7asba", "accountant"],
    ["Franco without digits", "mohandes madany", "civil-engineer"],
    ["Franco with the article", "5edmet el 3omala", "customer-service-agent"],
    ["English in Arabic letters", "ريسيبشونيست", "receptionist"],
    ["a loan word written as two", "سوفت وير تيستر", "software-tester"],
    ["a spelled-out acronym", "اتش اس اي", "safety-specialist"],
    ["a role in one language and a field in the other", "مدير HR", "hr-manager"],
    ["C++", "c++", "cpp"],
    ["C#", "C#", "csharp"],
    [".NET", ".NET", "dotnet"],
    ["UI/UX", "UI/UX", "ui-ux-designer"],
  ])("reads %s", (_, text, expectedId) => {
    expect(findIds(text, "query")).toEqual([expectedId])
  })

  test.each(["make it quick", "ازيك عامل ايه", "ana msh 3aref a3mel eh", "عندي حساب"])(
    "finds nothing in %s",
    (text) => {
      expect(findIds(text, "query")).toEqual([])
    },
  )
})

describe("in prose", () => {
  test("ignores names that are also ordinary words", () => {
    expect(findIds("Go the extra mile and keep your word.", "prose")).toEqual([])
  })

  test("gives the span of each mention", () => {
    const text = "يشترط إجادة الإكسل وPhotoshop"

    const quotes = findConcepts(text, "prose").map(({ start, end }) => text.slice(start, end))

    expect(quotes).toEqual(["الإكسل", "Photoshop"])
  })
})

describe("in a title", () => {
  test.each([
    ["Accountant (Cost)", "cost-accountant"],
    ["Electrical Site Engineer", "electrical-engineer"],
    ["Electrical Site Engineer", "site-engineer"],
    ["Ticketing Executive", "ticketing-agent"],
    ["Senior graphic desiner", "graphic-designer"],
  ])("reads %s as %s", (title, expectedId) => {
    expect(findTitleConcepts(title).get(expectedId)).toBeGreaterThan(0.8)
  })

  test.each([
    ["CEO Personal Assistant", "executive-assistant", "general-manager"],
    ["Purchasing Specialist - Restaurant", "procurement-specialist", "restaurant-worker"],
  ])("is surer that %s is %s than %s", (title, mainId, otherId) => {
    const confidences = findTitleConcepts(title)

    expect(confidences.get(mainId)).toBeGreaterThan(confidences.get(otherId))
  })
})

describe("while typing", () => {
  test.each([
    ["accou", "accountant"],
    ["photosh", "photoshop"],
    ["graphic des", "graphic-designer"],
    ["محاس", "accountant"],
    ["mo7as", "accountant"],
    ["logo", "logo-design"],
    ["فوتوشب", "photoshop"],
  ])("suggests for %s first %s", (text, expectedId) => {
    expect(suggestConceptIds(text)[0]).toBe(expectedId)
  })
})

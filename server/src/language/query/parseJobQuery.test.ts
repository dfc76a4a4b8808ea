import { jobQuerySchema } from "@sekka/contract"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { listQueryChips, removeQueryChip } from "./chips.ts"
import { detectLanguage } from "./detectLanguage.ts"
import { mergeFollowUp } from "./mergeFollowUp.ts"
import { parseJobQuery } from "./parseJobQuery.ts"

describe("a request", () => {
  test.each([
    ["عايز شغل محاسب في القاهرة", { concepts: ["accountant"], cities: ["cairo"], keywords: [] }],
    ["driver in Mansoura, Dakahlia", { towns: ["mansoura"], cities: [] }],
    ["سواق في طنطا او الغربية", { towns: ["tanta"], cities: ["gharbia"] }],
    ["nurse, not in Cairo", { cities: [], excluded_cities: ["cairo"] }],
    ["motargem mn el beet", { concepts: ["translator"], remote: true }],
    ["مصمم بس مش اونلاين", { concepts: ["designer"], remote: false }],
    ["كاشير من غير خبرة", { concepts: ["cashier"], level: "entry" }],
    ["مهندس مدني خبرة ٨ سنين", { level: "senior", experience_years: 8 }],
    ["mo7aseb 5ebra sanateen", { level: "mid", experience_years: 2 }],
    ["عندي ٢٥ سنة وعايز شغل", { experience_years: null }],
    ["باريستا بارت تايم", { job_types: ["part_time"] }],
    ["محاسب فوق ٨ آلاف", { min_pay: 8000, keywords: [] }],
    ["خريج ٢٠٢٤", { min_pay: null }],
    ["سيلز بس مش تيلي سيلز", { concepts: ["salesperson"], exclusions: ["telesales-agent"] }],
    ["مش عايز كول سنتر ولا سيلز", { exclusions: ["call-center-agent", "salesperson"] }],
    ["anything except sales in Giza", { exclusions: ["salesperson"], cities: ["giza"] }],
    ["خريج تجارة وشاطر في الإكسل", { concepts: [], background: ["accounting-finance", "excel"] }],
    ["law graduate looking for HR", { concepts: ["hr-specialist"], background: ["lawyer"] }],
    ["I was a teacher for 6 years and want to move into HR", { level: null }],
    ["I have a passion for marketing", { concepts: ["marketer"], towns: [] }],
    ["I managed and developed a sales team", { concepts: ["salesperson"] }],
    ["كاشير في الإجازة", { concepts: ["cashier"], towns: [] }],
    ["محاسب عقارات خبرة ١٢ سنة", { concepts: ["accountant"], level: "senior" }],
    ["accountant or real estate sales", { concepts: ["accountant", "real-estate-agent"] }],
    ["مش لاقي شغل محاسبة", { concepts: ["accountant"], exclusions: [] }],
    ["صيدلي ومش عايز مبيعات", { concepts: ["pharmacist"], exclusions: ["salesperson"] }],
    ["I have no degree and want sales", { concepts: ["salesperson"], exclusions: [] }],
    ["معنديش كورس وعايز مبيعات", { concepts: ["salesperson"], exclusions: [] }],
    ["no experience in sales", { concepts: ["salesperson"], level: "entry" }],
    ["مش عايز غير محاسبة", { concepts: ["accountant"], exclusions: [] }],
    ["I can't travel outside Giza", { cities: ["giza"], excluded_cities: [] }],
    ["sales, nothing to do with insurance", { exclusions: ["insurance-specialist"] }],
    ["change career from teaching to HR", { concepts: ["hr-specialist"], exclusions: ["teacher"] }],
    ["عايز احول من التدريس للمبيعات", { concepts: ["salesperson"], exclusions: ["teacher"] }],
    ["بعيد عن الزربكس والمبيعات", { concepts: [], exclusions: ["salesperson"] }],
    ["sales team", { concepts: ["salesperson"] }],
    ["mohandes mabiat", { concepts: ["sales-engineer"] }],
    ["5arig tegara", { background: ["accounting-finance"], exclusions: [] }],
    ["طباخ في فندق", { concepts: ["chef"], background: ["hotel-worker"] }],
    ["pharmacist in quality control", { concepts: ["pharmacist", "quality-specialist"] }],
    ["I work in sales and want marketing", { concepts: ["marketer"], background: ["salesperson"] }],
    ["مهندس كهربا موقع", { concepts: ["electrical-engineer"] }],
    ["مدرس عربي او انجليزي", { concepts: ["arabic-teacher", "english-teacher"] }],
    ["شغل في مدن القناة", { cities: ["port-said", "ismailia", "suez"] }],
    ["شغل حقيقي ومضمون من البيت", { remote: true, keywords: [] }],
    ["jobs at Zorbix", { concepts: [], keywords: ["zorbix"] }],
  ])("%s", (text, expected) => {
    expect(parseJobQuery(text)).toMatchObject(expected)
  })

  test("of any text gives a valid query", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", maxLength: 60 }), (text) => {
        jobQuerySchema.parse(parseJobQuery(text))
      }),
      { seed: 1 },
    )
  })
})

describe("a follow-up", () => {
  const previous = parseJobQuery("junior accountant in Giza")

  test.each([
    ["في اسكندرية بس", { concepts: ["accountant"], cities: ["alexandria"], level: "entry" }],
    ["only remote", { cities: [], remote: true }],
    ["or remote", { cities: ["giza"], remote: true }],
    ["والقاهرة كمان", { cities: ["giza", "cairo"] }],
    ["في أي مكان", { cities: [], remote: null }],
    ["with Excel", { concepts: ["accountant", "excel"] }],
    ["طب كاشير", { concepts: ["cashier"], cities: ["giza"] }],
    ["لا في اسكندرية", { cities: ["alexandria"], excluded_cities: [] }],
    ["no, senior", { level: "senior" }],
  ])("%s", (text, expected) => {
    expect(mergeFollowUp(previous, text)).toMatchObject(expected)
  })

  test("reads a skill offered as an alternative as its occupation", () => {
    const query = mergeFollowUp(parseJobQuery(".NET developer"), "or Java too")

    expect(query.concepts).toEqual(["dotnet-developer", "java-developer"])
  })

  test.each([
    ["in Giza", ["zorbix"]],
    ["any job in Giza", []],
  ])("%s after an unknown word leaves the keywords %j", (text, expected) => {
    expect(mergeFollowUp(parseJobQuery("zorbix"), text).keywords).toEqual(expected)
  })
})

describe("chips", () => {
  const query = parseJobQuery("مبيعات في الجيزة من البيت فوق 8000 مش تيلي سيلز")

  test("name each part that was understood", () => {
    expect(listQueryChips(query).map((chip) => chip.label.en)).toEqual([
      "Salesperson",
      "Giza",
      "Remote",
      "From EGP 8,000",
      "Not Telesales agent",
    ])
  })

  test.each(listQueryChips(query))("removing $id leaves the others", (removedChip) => {
    const expectedChips = listQueryChips(query).filter((chip) => chip.id !== removedChip.id)

    expect(listQueryChips(removeQueryChip(query, removedChip.id))).toEqual(expectedChips)
  })

  test("removing the subject does not leave a search for words that were never shown", () => {
    const remainder = removeQueryChip(parseJobQuery("zorbix accountant"), "concepts:accountant")

    expect(remainder.keywords).toEqual([])
  })
})

test.each([
  ["I want an accounting job", "en"],
  ["عايز شغل accountant", "ar"],
  ["عايز senior flutter developer", "ar"],
  ["3ayez sho8l frontend", "ar"],
  ["mohandes madany", "ar"],
  ["flutter developer", null],
])("the language of %s is %s", (text, expected) => {
  expect(detectLanguage(text)).toBe(expected)
})

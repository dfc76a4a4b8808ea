import { LANGUAGES } from "@sekka/contract"
import { describe, expect, it } from "vitest"
import { getConcept } from "#language/index.ts"
import { EXAMPLE_NEEDS, suggestions } from "../messages.ts"
import { readHireMessage } from "./readHireMessage.ts"
import { SITUATIONS } from "./situations/findSituations.ts"

/** Sunday 10 January 2027. */
const NOW = new Date("2027-01-10T10:00:00Z")

const read = (text) => readHireMessage(text, NOW, "en")
const readConceptIds = (text) => read(text).needs.map((need) => need.conceptId)

describe("needs", () => {
  it.each([
    ["عايز لوجو وتصوير منيو لكافيه", ["logo-design", "food-photography"]],
    ["a menu designed plus someone to run our Instagram", ["menu-design", "page-management"]],
    ["3ayez sabak w kahrabaey", ["plumber", "electrician"]],
  ])("finds each piece of work in %s", (text, expected) => {
    expect(readConceptIds(text)).toEqual(expected)
  })

  it.each([
    "لوجو لمحل حلويات ومخبوزات",
    "أنا محامي وعايز لوجو",
    "A logo for my online store",
    "I'm a photographer and I need a logo",
    "dentist logo",
    "عايزة لوجو بالعربي لمشروع كروشيه",
    "The website is ready, now we need a logo",
    "عايز لوجو للمخازن والمبيعات",
    "3ayez logo le ma7al 7alawiat",
    "مش عايز موقع، عايز لوجو",
  ])("takes only the logo from %s", (text) => {
    expect(readConceptIds(text)).toEqual(["logo-design"])
  })

  it.each([
    ["محتاج سباك يصلح الحنفية", "leak-repair"],
    ["My sink is leaking, I need a plumber", "leak-repair"],
    ["a photographer for my wedding", "wedding-photography"],
    ["خطوبة اختي وعايزين حد يصورنا", "wedding-photography"],
    ["7ad yenazamly 3eed milad", "party-planning"],
    ["photos of the menu", "food-photography"],
    ["get my site on the first page of google", "seo"],
  ])("reads %s as one need", (text, expected) => {
    expect(readConceptIds(text)).toEqual([expected])
  })

  it("ignores a tool of another trade", () => {
    expect(read("el takyeef beynazel maya").needs).toMatchObject([{ detailIds: [] }])
  })

  it("keeps a language as a detail of the work", () => {
    expect(read("motargem faransawy").needs).toMatchObject([{ detailIds: ["french"] }])
  })
})

describe("work that is described instead of named", () => {
  it.each([
    ["There's water coming through the bathroom ceiling", "leak-repair"],
    ["الصفحة بتاعتي نايمة ومحدش بيرد على الرسايل", "page-management"],
    ["استلمت شقة ومش عارفة افرشها", "room-design"],
    ["el page beta3ty nayma", "page-management"],
    ["التكييف بينزل مية ومش بيسقع", "ac-repair"],
  ])("is found in %s", (text, expected) => {
    expect(readConceptIds(text)).toEqual([expected])
  })

  it.each([
    ["موقعي مش بيظهر في جوجل", "seo"],
    ["I have a contract in Arabic that I need in English", "legal-translation"],
    ["محتاج حد يدير حسابات المطعم على السوشيال", "page-management"],
  ])("outweighs the work that %s only mentions", (text, expected) => {
    expect(readConceptIds(text)).toEqual([expected])
  })

  it("narrows the named work", () => {
    expect(readConceptIds("I need a website where customers can order")).toEqual(["online-store"])
  })

  it("is a second need after a conjunction", () => {
    expect(readConceptIds("محتاجة لوجو وحد يمسك الانستا")).toEqual([
      "logo-design",
      "page-management",
    ])
  })

  it("is not what the hirer's shop sells", () => {
    expect(readConceptIds("عندي محل موبايلات وعايز اظبط الحسابات")).toEqual(["bookkeeping"])
  })

  it("is only guessed from a subject without a sign", () => {
    expect(read("something for the lawn")).toMatchObject({
      needs: [],
      guessedConceptId: "landscaping",
    })
  })

  it("is always a concept of the vocabulary", () => {
    expect(SITUATIONS.map(([id]) => id).filter((id) => !getConcept(id))).toEqual([])
  })
})

describe("terms", () => {
  it.each([
    ["لوجو ميزانيتي ٥ آلاف", [5000]],
    ["لوجو ب ١٠٠٠ ومنيو ب ٨٠٠", [1000, 800]],
    ["logo fe 7dood 600", [600]],
    ["100 photos of my products for 1500", [1500]],
    ["a cake for 60 people", []],
    ["logo, call me on 01012345678", []],
  ])("reads the budget of %s", (text, expected) => {
    expect(read(text).budgetMentions.map(({ max }) => max)).toEqual(expected)
  })

  it("reads the place and the deadline", () => {
    expect(read("مصور في سموحة، اسكندرية قبل الخميس")).toMatchObject({
      place: { governorateId: "alexandria", townId: "smouha" },
      deadline: { date: "2027-01-14" },
    })
  })

  it("does not take a brand that resembles a town for a place", () => {
    expect(read("an app like talabat").place).toBeNull()
  })

  it("answers Franco in Arabic", () => {
    expect(read("3ayez 7ad ye3mel logo").language).toBe("ar")
  })
})

describe.each(LANGUAGES)("the assistant's own suggestions in %s", (language) => {
  it.each(Object.entries(suggestions))("understands %s", (cue, suggestion) => {
    const { cues, needs } = read(suggestion[language])

    expect(cues).toContain(cue)
    expect(needs).toEqual([])
  })

  it.each(EXAMPLE_NEEDS)("finds the work in $en", (example) => {
    expect(read(example[language]).needs).toHaveLength(1)
  })
})

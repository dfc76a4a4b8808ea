import { BROWSE_TRADES } from "@sekka/contract"
import { expect, test } from "vitest"
import { getConcept } from "#language/index.ts"
import { FIT } from "./computeFits.ts"
import { tagProfile } from "./tagProfile.ts"

const getFits = (profile) =>
  tagProfile({ headline: "", bio: "", skills: [], services: [], captionsByImageId: {}, ...profile })
    .fitByConceptId

test("a service implies the occupation that sells it", () => {
  expect(getFits({ skills: ["leak-repair"] }).get("plumber")).toBe(FIT.implied)
})

test("an occupation makes its typical services likely", () => {
  expect(getFits({ skills: ["plumber"] }).get("leak-repair")).toBe(FIT.likely)
})

test("a shared service implies no sibling of the stated occupation", () => {
  expect(getFits({ skills: ["english-teacher", "language-lessons"] }).has("arabic-teacher")).toBe(
    false,
  )
})

test("a client's business in a service name is not offered work", () => {
  const fits = getFits({ skills: ["graphic-designer"], services: [{ name: "لوجو لمحل حلويات" }] })
  expect([fits.get("logo-design"), fits.get("desserts")]).toEqual([FIT.stated, undefined])
})

test("a caption adds no work of another occupation", () => {
  const fits = getFits({ skills: ["electrician"], captionsByImageId: { first: "إضاءة أوضة نوم" } })
  expect(fits.has("custom-furniture")).toBe(false)
})

test("every trade that Browse offers is in the vocabulary", () => {
  expect(BROWSE_TRADES.filter(({ id }) => !getConcept(id))).toEqual([])
})

import { expect, test } from "vitest"
import { readWorkplace } from "./readWorkplace.ts"

const read = (fields) => readWorkplace({ title: "Designer", description: "", ...fields })

test.each([
  ["Maadi, Cairo, Egypt", { city: "cairo", townId: "maadi", otherCities: [] }],
  ["Obour City, Cairo, Egypt", { city: "cairo", townId: "obour-city", otherCities: ["qalyubia"] }],
  ["المهندسين، الجيزة", { city: "giza", townId: "mohandessin" }],
  ["Egypt", { city: null, eligibility: "eligible" }],
  ["Alexandria, VA", { city: null, eligibility: "ineligible" }],
  ["الدمام، المنطقة الشرقية", { city: null, eligibility: "ineligible" }],
  ["ميدان لبنان، الجيزة", { city: "giza", eligibility: "eligible" }],
  ["Riyadh, Saudi Arabia", { eligibility: "ineligible" }],
  ["Head office", { eligibility: "unclear" }],
])("reads the location %s", (location, expected) => {
  expect(read({ location })).toMatchObject(expected)
})

test.each([
  ["Worldwide", "", "eligible"],
  ["EMEA, UK", "", "eligible"],
  ["Remote", "Work from anywhere in the world.", "eligible"],
  ["Canada, USA", "", "ineligible"],
  ["South Africa", "", "ineligible"],
  ["Remote", "Must reside in the United States.", "ineligible"],
  ["Remote", "You are authorized to work in the U.S. without sponsorship.", "ineligible"],
  ["Remote", "Work from anywhere in Germany.", "ineligible"],
  ["Anywhere", "مطلوب شخص مقيم في السعودية", "ineligible"],
  ["Remote", "This role is UK only.", "ineligible"],
  ["Remote", "You need to reside in the Pacific time zone.", "ineligible"],
  ["Springfield", "", "ineligible"],
  ["Remote", "Benefits include a 401(k) match.", "ineligible"],
  ["Remote", "You must be able to work with us daily.", "unclear"],
  ["Remote", "You should be located within a Europe time zone.", "unclear"],
  ["Dubai, United Arab Emirates", "", "unclear"],
])("a remote job at %s that says %j is %s", (location, description, expected) => {
  expect(read({ location, description, arrangement: "remote" }).eligibility).toBe(expected)
})

test("reads the place from the ad when there is no location", () => {
  expect(read({ description: "مطلوب لفرع الزقازيق" })).toMatchObject({ city: "sharqia" })
})

test("an ad for work abroad is ineligible even if its interviews are in Egypt", () => {
  const workplace = read({ description: "مطلوب للعمل بالسعودية. المقابلات في القاهرة" })

  expect(workplace).toMatchObject({ city: null, eligibility: "ineligible" })
})

test.each([
  ["This is a fully remote role.", true],
  ["العمل من المنزل", true],
  ["This is not a remote position.", false],
  ["You will support remote sites.", false],
])("reads whether %j is remote", (description, expected) => {
  expect(read({ location: "Cairo", description }).remote).toBe(expected)
})

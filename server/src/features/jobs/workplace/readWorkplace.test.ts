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
  ["خارج مصر", { eligibility: "ineligible" }],
  ["Zorbix Town, Other", { eligibility: "ineligible" }],
  ["Maadi, Other", { city: "cairo", eligibility: "eligible" }],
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
  ["Remote", "Applicants must be US-based.", "ineligible"],
  ["Remote", "Full time, Remote (Canada).", "ineligible"],
  ["Remote", "Full time, Remote (Europe or Africa).", "eligible"],
  ["Remote", "You will spend two days a week in our Leeds office.", "ineligible"],
  ["Remote", "This is a hybrid role in Leeds.", "ineligible"],
  ["Remote", "You will run a hybrid cloud.", "unclear"],
  ["Remote", "This is a remote opportunity within the UK.", "ineligible"],
  ["Remote", "This role is located in Canada.", "ineligible"],
  ["Remote", "We are a remote company based in Mexico.", "unclear"],
  ["Remote", "Remote, US business hours.", "unclear"],
  ["Remote", "Remote (US hours).", "unclear"],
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
  [{ title: "Designer in Qatar" }, "ineligible"],
  [{ description: "مطلوب مصمم للعمل بالكويت" }, "ineligible"],
  [{ description: "The position is based in Doha, Qatar." }, "ineligible"],
  [{ title: "Designer - Qatar" }, "unclear"],
  [{ title: "Designer - Qatar", arrangement: "remote" }, "eligible"],
  [{ title: "Designer with experience in Qatar" }, "eligible"],
  [{ description: "The position is based in Doha or Cairo." }, "eligible"],
])("a job filed under Cairo with %o is %s", (fields, expected) => {
  expect(read({ location: "Cairo, Egypt", ...fields }).eligibility).toBe(expected)
})

test.each([
  { title: "Designer - Qatar" },
  { title: "Designer (LATAM)", location: "Remote" },
  { description: "الراتب 3000 ريال والسكن على الشركة" },
])("a job with no Egyptian location and %o is ineligible", (fields) => {
  expect(read(fields).eligibility).toBe("ineligible")
})

test.each([
  ["This is a fully remote role.", true],
  ["العمل من المنزل", true],
  ["This is not a remote position.", false],
  ["You will support remote sites.", false],
])("reads whether %j is remote", (description, expected) => {
  expect(read({ location: "Cairo", description }).remote).toBe(expected)
})

import { describe, expect, test } from "vitest"
import { deriveJobFields } from "#features/jobs/tagging/deriveJobFields.ts"
import { parseJobQuery } from "#language/index.ts"
import { explainMatch } from "./explainMatch.ts"
import { createJobScorer } from "./scoreJob.ts"

const NOW = new Date("2027-01-10T10:00:00Z")
const PREFERENCES = { homeCity: null, skillIds: [] }
const SALARY = { currency: "EGP", payPeriod: "month" }

const createJob = ({ title = "Accountant", description = "", ...fields }) => ({
  ...deriveJobFields({ source: "external", title, description, skills: [], listedSkills: [] }),
  title,
  city: "cairo",
  otherCities: [],
  townId: null,
  remote: false,
  eligibility: "eligible",
  jobTypes: [],
  budgetMax: null,
  scamSigns: [],
  postedAt: NOW,
  ...fields,
})

const scoreJob = (text, fields) =>
  createJobScorer(parseJobQuery(text), PREFERENCES, NOW)(createJob(fields))

test.each([
  ["accountant in Maadi", { townId: "maadi" }, { townId: "heliopolis" }],
  ["accountant, good at Excel", { description: "Excel is a must." }, {}],
  ["fresh graduate accountant", { title: "Junior Accountant" }, {}],
  ["accountant above 8000", { ...SALARY, budgetMax: 9000 }, {}],
  ["accountant", {}, { postedAt: new Date("2026-11-01") }],
  ["accountant", {}, { eligibility: "unclear" }],
  ["accountant", {}, { scamSigns: [{ kind: "upfront_fee", quote: "fee" }] }],
  ["accountant", {}, { title: "Accountant - German Speaker" }],
  ["كول سنتر ألماني", { title: "German Customer Service" }, { title: "Call Center Agent" }],
  ["laravel backend", { title: "Laravel Developer" }, { title: "Backend Developer" }],
  ["mobile apps with Flutter", { title: "Flutter Developer" }, { title: "تطوير تطبيق موبايل" }],
  ["financial controller", { title: "Financial Controller" }, { title: "CFO" }],
])("%s prefers %o to %o", (text, betterJob, worseJob) => {
  expect(scoreJob(text, betterJob).score).toBeGreaterThan(scoreJob(text, worseJob).score)
})

test.each([
  ["accountant in Aswan", {}],
  ["remote accountant", {}],
  ["accountant, not in Cairo", {}],
  ["fresh graduate accountant", { title: "Senior Accountant" }],
  ["part time accountant", { jobTypes: ["full_time"] }],
  ["accountant above 8000", { ...SALARY, budgetMax: 6000 }],
  ["dentist", { title: "Java Developer", description: "Our app is used by dentists." }],
])("%s rules out %o", (text, job) => {
  expect(scoreJob(text, job).score).toBe(0)
})

test.each([
  ["Tax Accountant", true],
  ["Auditor", false],
])("whether %s is a direct match for an accountant is %s", (title, expected) => {
  expect(scoreJob("accountant", { title }).isDirectMatch).toBe(expected)
})

describe("the reason", () => {
  const explain = (text, fields, language = "en", skillIds = []) =>
    explainMatch(createJob(fields), parseJobQuery(text), { homeCity: null, skillIds }, language)
  const graduateJob = { description: "Fresh graduates are welcome. Excel is a must." }

  test.each([
    ["en", "Takes fresh graduates and asks for Excel, which you have"],
    ["ar", "بيقبلوا حديثي التخرج، وطالبين إكسل، وده عندك"],
  ])("names the level and the person's own skill in %s", (language, expected) => {
    expect(explain("junior accountant", graduateJob, language, ["excel"])).toBe(expected)
  })

  test("does not claim a skill that the person has not stated", () => {
    expect(explain("accountant", graduateJob)).toBe("Takes fresh graduates and asks for Excel")
  })

  test("says when a job is only related work", () => {
    expect(explain("accountant", { title: "Auditor" })).toBe("Close to accountant work")
  })

  test("says when a job is in a nearby town", () => {
    const job = { city: "dakahlia", townId: "talkha" }

    expect(explain("accountant in Mansoura", job)).toBe("A short commute from Mansoura")
  })

  test("is left out when there is nothing to add", () => {
    expect(explain("accountant", {})).toBeNull()
  })
})

import { describe, expect, test } from "vitest"
import { listOccupationIds } from "./jobTags.ts"
import { readJobTypes } from "./readJobTypes.ts"
import { readSeniority } from "./readSeniority.ts"
import { tagJob } from "./tagJob.ts"

const readOccupations = (title, description = "") =>
  listOccupationIds(tagJob({ title, description, listedSkills: [], chosenConceptIds: [] }))

describe("occupations", () => {
  test("are not taken from a passing mention", () => {
    expect(readOccupations("Secretary", "You will assist our lawyers.")).toEqual(["secretary"])
  })

  test("are inferred from the service that a title asks for", () => {
    expect(readOccupations("محتاج لوجو لمحل")).toEqual(["brand-designer"])
  })

  test("are narrowed by the skills of the ad", () => {
    const description =
      "Build Flutter apps in Dart. Flutter and Dart, with Flutter tests, and Firebase."

    expect(readOccupations("Software Engineer (Flutter)", description)).toContain(
      "flutter-developer",
    )
  })

  test.each([
    ["Inspect the line against ISO 9001.", "quality-engineer"],
    ["Write Selenium tests in Java against a REST API, using Git.", "software-tester"],
  ])("that share a title are told apart by %j", (description, expectedId) => {
    expect(readOccupations("Quality Control Engineer", description)[0]).toBe(expectedId)
  })

  test("follow the field of an operations title", () => {
    expect(readOccupations("Logistics Operations Coordinator")[0]).toBe("logistics-specialist")
  })

  test("do not make a developer of whoever sells software", () => {
    expect(readOccupations("Software Pre Sales Engineer")).not.toContain("software-developer")
  })

  test("include the manager of the field for a manager's title", () => {
    expect(readOccupations("Talent Acquisition Manager")).toEqual(["recruiter", "hr-manager"])
  })
})

test.each([
  ["Junior Accountant", "", { level: "entry", requiredYears: null }],
  ["Accountant", "Fresh graduates are welcome.", { level: "entry", requiredYears: 0 }],
  ["Accountant", "3-5 years of experience.", { level: "mid", requiredYears: 3 }],
  ["محاسب", "خبرة من ٥ إلى ٧ سنوات", { level: "senior", requiredYears: 5 }],
  ["محاسب", "خبرة سنتين على الأقل", { level: "mid", requiredYears: 2 }],
  ["Accountant", "A firm with 25 years of experience.", { level: null, requiredYears: null }],
  ["Finance Manager", "", { level: "manager" }],
  ["Account Manager", "", { level: null }],
  ["Staff Nurse", "", { level: null }],
  ["Lead Generation Agent", "", { level: null }],
])("reads the seniority of %s with %j", (title, description, expected) => {
  expect(readSeniority(title, description)).toMatchObject(expected)
})

test.each([
  ["Accountant", "FULL_TIME", ["full_time"]],
  ["Accountant", "contract, part-time", ["part_time", "freelance"]],
  ["HR Intern", null, ["internship"]],
  ["Contract Manager", null, []],
  ["Internal Auditor", "دوام كامل", ["full_time"]],
])("reads the job types of %s, %s", (title, employmentType, expected) => {
  expect(readJobTypes(title, employmentType)).toEqual(expected)
})

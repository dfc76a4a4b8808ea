import { EMPTY_ABOUT_ME } from "@sekka/contract"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { toConcepts } from "#language/index.ts"
import { assessJobFit } from "./assessJobFit.ts"
import { splitClauses } from "./clauses.ts"
import { findExperienceYears } from "./experienceYears.ts"
import { extractRequirements } from "./extractRequirements.ts"

const listLabels = (description, title = "Vacancy") =>
  extractRequirements({ title, description }).map(({ label, isPreferred }) =>
    isPreferred ? `${label.en} (plus)` : label.en,
  )

describe("splitClauses", () => {
  it.each([
    [
      "Keep the books tidyPrepare monthly reports",
      ["Keep the books tidy", "Prepare monthly reports"],
    ],
    [
      "Degree in a related field Strong Excel skills",
      ["Degree in a related field", "Strong Excel skills"],
    ],
    ["B.Sc. in physics. Node.js and JavaScript", ["B.Sc. in physics", "Node.js and JavaScript"]],
    ["- .NET basics\n1. SQL\n2-4 years", [".NET basics", "SQL", "2-4 years"]],
  ])("splits %j", (text, expected) => {
    expect(splitClauses(text)).toEqual(expected)
  })
})

describe("findExperienceYears", () => {
  it.each([
    ["3-5 years of experience", 3],
    ["At least two years in retail", 2],
    ["خبرة لا تقل عن ٤ سنوات", 4],
    ["خبرة من سنتين إلى أربع سنوات", 2],
    ["لا يشترط خبرة", 0],
    ["Age 22 to 30 years, experience in sales", null],
    ["A two year contract", null],
  ])("reads %j as %j", (text, expected) => {
    expect(findExperienceYears(text)).toBe(expected)
  })
})

describe("extractRequirements", () => {
  it.each([
    [
      "alternatives as one requirement",
      "Knowledge of Tableau, Looker or Power BI",
      ["Tableau, Looker or Power BI"],
    ],
    ["musts before pluses", "SAP is a plus. Excel is a must.", ["Excel", "SAP (plus)"]],
    ["a plus in brackets", "Good English (German is a plus)", ["English", "German (plus)"]],
    [
      "no skill from a degree's subject",
      "Bachelor's degree in statistics",
      ["A degree in statistics"],
    ],
    ["nothing from the benefits", "Benefits:\n• Free English and Excel courses", []],
    ["nothing from the company's history", "Our company has 12 years of experience.", []],
    [
      "a subject that the vocabulary lacks",
      "Knowledge of beehive inspection",
      ["beehive inspection"],
    ],
    [
      "an Arabic ad",
      "الشروط\n• دبلوم تجارة\n• خبرة سنتين\n• يفضل إجادة الإكسل",
      ["A diploma in commerce", "2 years of experience", "Excel (plus)"],
    ],
  ])("reads %s", (_case, description, expected) => {
    expect(listLabels(description)).toEqual(expected)
  })

  it("puts the trade's own skills before office basics", () => {
    expect(
      listLabels("Knowledge of Microsoft Office. Knowledge of Primavera.", "Planning Engineer"),
    ).toEqual(["Primavera", "Microsoft Office"])
  })

  it("quotes only what the ad says, word for word", () => {
    const fragment = fc.constantFrom(
      "Requirements:",
      "Strong",
      "Excel",
      "or",
      "SQL",
      "3 years of experience",
      "خبرة",
      "إجادة",
      "degree",
      "\n",
      "•",
      ".",
      "(",
      "with many different teams",
    )
    const descriptions = fc
      .array(fragment, { maxLength: 60, size: "max" })
      .map((fragments) => fragments.join(" "))
    fc.assert(
      fc.property(descriptions, (description) =>
        extractRequirements({ title: "Vacancy", description }).every(({ quote }) =>
          description.includes(quote),
        ),
      ),
      { seed: 7 },
    )
  })
})

describe("assessJobFit", () => {
  it.each([
    ["Knowledge of SQL", { skills: toConcepts(["mysql"]) }, "met"],
    ["Knowledge of MySQL", { skills: toConcepts(["sql"]) }, "missing"],
    ["Knowledge of SQL", {}, "unknown"],
    ["Degree in accounting", { education: "خريج تجارة" }, "met"],
    ["Degree in accounting", { education: "دبلوم تجارة" }, "missing"],
    ["Degree in accounting", { education: "طالب في كلية تجارة" }, "unknown"],
    ["Degree in civil engineering", { education: "BSc mechanical engineering" }, "missing"],
    ["Degree in civil engineering", { education: "بكالوريوس هندسة" }, "unknown"],
    ["Degree in geology", { education: "BCom" }, "unknown"],
    ["Fluent English", { languages: [{ id: "english", level: "good" }] }, "missing"],
    ["3 years of experience", { experience_years: 3 }, "met"],
    ["3 years of experience", { experience_years: 0 }, "missing"],
  ])("rates %j for %j as %s", (description, aboutMe, expected) => {
    const [requirement] = assessJobFit(
      { title: "Vacancy", description },
      { ...EMPTY_ABOUT_ME, ...aboutMe },
    )
    expect(requirement.status).toBe(expected)
  })
})

import { EMPTY_ABOUT_ME, toAboutMeInput } from "@sekka/contract"
import { describe, expect, it } from "vitest"
import { extractAboutMe, findAboutMeAdditions } from "./extractAboutMe.ts"

const extractFacts = (text) => toAboutMeInput(extractAboutMe(text))

describe("a chat message", () => {
  it.each([
    ["خريج تجارة وشاطر في الإكسل", { education: "خريج تجارة", skills: ["excel"] }],
    [
      "عندي خبرة سنتين وبتكلم إنجليزي ممتاز",
      { experience_years: 2, languages: [{ id: "english", level: "fluent" }] },
    ],
    ["I studied law and I want an Excel job", { education: "I studied law" }],
    ["accountant job in Mansoura, I just graduated", { experience_years: 0 }],
    ["I know Photoshop but not Figma", { skills: ["photoshop"] }],
    ["بعرف إكسل ومش شاطر في الفوتوشوب", { skills: ["excel"] }],
    ["عندي 25 سنة وخبرة 3 سنين", { experience_years: 3 }],
    ["I studied law. Any ideas", { education: "I studied law" }],
    ["ba3raf excel", { skills: ["excel"] }],
  ])("reads %j", (text, expected) => {
    expect(extractFacts(text)).toEqual({ ...EMPTY_ABOUT_ME, ...expected })
  })

  it.each([
    "عايز شغل إكسل",
    "شغل لخريج حقوق",
    "jobs that need 3 years of experience",
    "I don't know SQL",
    "I have a question about Excel",
    "عندي مقابلة بالإنجليزي",
    "I have never used SAP",
  ])("finds no claim in %j", (text) => {
    expect(extractFacts(text)).toEqual(EMPTY_ABOUT_ME)
  })
})

describe("a CV", () => {
  it("is read by its sections, without the objective", () => {
    const cv =
      "OBJECTIVE\nTo learn SAP\nEDUCATION\nBSc in Computer Science, Tanta University\nEXPERIENCE\nWeb developer at Nile Soft\nSKILLS\nPHP, MySQL\nLANGUAGES\nArabic: native | French: basic"
    expect(extractFacts(cv)).toEqual({
      education: "BSc in Computer Science, Tanta University",
      experience_years: null,
      experience: "Web developer at Nile Soft",
      skills: ["php", "mysql"],
      languages: [
        { id: "arabic", level: "fluent" },
        { id: "french", level: "basic" },
      ],
    })
  })

  it("is read in Arabic, with headings on the same line", () => {
    const cv =
      "المؤهل الدراسي: ليسانس حقوق\nالخبرات: خبرة ٣ سنوات في مكتب محاماة\nالمهارات: وورد، إكسل"
    expect(extractFacts(cv)).toMatchObject({
      education: "ليسانس حقوق",
      experience_years: 3,
      skills: ["word", "excel"],
    })
  })
})

describe("findAboutMeAdditions", () => {
  it("offers nothing that is already saved", () => {
    const aboutMe = extractAboutMe("خريج تجارة وشاطر في الإكسل")
    expect(findAboutMeAdditions(aboutMe, aboutMe)).toBeNull()
  })
})

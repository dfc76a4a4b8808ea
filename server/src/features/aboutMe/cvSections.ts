import { splitClauses } from "#features/requirements/clauses.ts"
import { toHeadingKey } from "#features/requirements/adSections.ts"
import { createLookup } from "#language/patterns.ts"

export type CvSection = "education" | "experience" | "skills" | "languages" | "objective" | "other"

const MIN_CV_SECTION_COUNT = 2

const lookUpHeading = createLookup<CvSection>({
  education:
    "education(?:al background)?|academic (?:background|qualifications)|التعليم|الدراسه|المؤهل(?:ات)?(?: \\p{L}+)?",
  experience:
    "(?:(?:work|professional) )?experiences?|(?:employment|work) history|internships?|الخبر(?:ه|ات)(?: \\p{L}+)?|التدريب",
  skills:
    "(?:\\p{L}+ )?skills|tools|courses|certifications?|certificates|المهارات(?: \\p{L}+)?|الدورات(?: \\p{L}+)?|الكورسات",
  languages: "languages?|اللغات",
  objective: "(?:career )?objective|interests|hobbies|references|الهدف(?: \\p{L}+)?|الهوايات",
  other:
    "(?:professional )?summary|profile|projects|personal (?:information|details|data)|نبذه(?: \\p{L}+)?|البيانات الشخصيه",
})

/** Splits a CV into its lines, each with the section it stands under. */
export const readCvLines = (text: string) => {
  let section: CvSection | null = null
  return splitClauses(text).flatMap((clause) => {
    const [label = ""] = clause.split(":")
    const heading = lookUpHeading(toHeadingKey(label))
    section = heading ?? section
    const line = heading ? clause.slice(label.length + 1).trim() : clause
    return line === "" ? [] : [{ text: line, section }]
  })
}

/** Whether `text` is laid out as a CV, with an education section and at least one more. */
export const isCv = (text: string) => {
  const sections = new Set(readCvLines(text).flatMap(({ section }) => section ?? []))
  return sections.has("education") && sections.size >= MIN_CV_SECTION_COUNT
}

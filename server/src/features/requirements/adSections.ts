import { compileWords, createLookup, normalizeText } from "#language/patterns.ts"
import { DUTY_VERB, splitClauses } from "./clauses.ts"

type Section = "requirements" | "preferred" | "duties" | "employer"

export interface AdClause {
  text: string
  /** Null for a clause that reads as none of the sections, such as an introduction. */
  section: Section | null
}

const lookUpHeading = createLookup<Section>({
  preferred:
    "(?:preferred|desired|desirable|bonus|additional)(?: (?:qualifications|skills|experience|requirements|points))?|" +
    "(?:nice|good) to haves?|pluses|يفضل|مميزات اضافيه",
  requirements:
    "(?:(?:job|key|minimum|basic|required|technical|essential) )?" +
    "(?:requirements?|qualifications?|skills)(?: (?:and )?(?:requirements|qualifications|skills|experience|required))?|" +
    "must haves?|who you are|about you|your profile|what (?:we re|we are) looking for|what you(?: ll| will)? (?:need|bring)|" +
    "(?:ال)?(?:شروط|متطلبات|مؤهلات|مهارات)(?: \\p{L}+)?|المطلوب|محتاجين منك",
  duties:
    "(?:(?:job|key|main|your) )?(?:responsibilities|duties|tasks)(?: (?:and )?(?:responsibilities|duties))?|" +
    "scope of work|what you(?: ll| will) (?:do|be doing)|(?:ال)?(?:مهام|مس[ؤئ]وليات)(?: \\p{L}+)?|هتعمل ايه|الشغل",
  employer:
    "(?:(?:our|job|compensation|perks) (?:and )?)?(?:benefits|perks)(?: (?:and )?(?:perks|include))?|(?:what )?we offer|" +
    "why (?:join|work).{0,30}|about (?:us|the company)|who we are|company (?:description|overview)|what s in it for you|" +
    "(?:ال)?(?:مزايا|مميزات)(?: \\p{L}+)?|عن الشركه",
})

const REQUIREMENT_CUE = compileWords(
  "experienced?|knowledge|proficien(?:t|cy)|familiar(?:ity)?|understanding|command of|fluen(?:t|cy)|" +
    "degree|bachelor(?:'?s)?|b\\.?sc|graduates?|certifi(?:ed|cates?|cations?)|skills?|skilled|must|required|" +
    "expertise|background in|a plus|licen[cs]e|(?:good|excellent|strong) (?:in|english)|" +
    "خبره|اجاده|اتقان|[يت]جيد|[يت]تقن|معرفه|المام|يشترط|شرط|مؤهل|بكالوريوس|ليسانس|دبلوم|خريج(?:ه|ي)?|رخصه|[يت]فضل|لازم",
)
const PREFERENCE_CUE = compileWords(
  "plus|preferred|preferabl[ey]|ideally|advantage(?:ous)?|an asset|desirable|bonus|nice to have|يفضل|افضليه|ميزه|يا ?ريت",
)
const EMPLOYER_CUE = compileWords(
  "we (?:offer|provide|have been|are an?)|our (?:mission|company)|is an? (?:leading|global)|founded|equal opportunity|" +
    "(?:medical|social|health) insurance|salary|تامين(?:ات)? (?:اجتماعي|طبي|صحي)ه?|تامينات|مرتب|راتب",
)
export const GERUND_OPENING =
  /^(?!Accounting|Marketing|Engineering|Working|Living|Having|Being|Outstanding|Willing|Training|Starting|Leading|Looking|Seeking|Hiring|Exciting|Ongoing|Morning|Bring)[A-Z][a-z]{2,}ing [a-z]/
export const DUTY_OPENING = new RegExp(`^(?:${DUTY_VERB}),? `, "i")

export const toHeadingKey = (text: string) =>
  normalizeText(text)
    .text.replace(/\P{L}+/gu, " ")
    .trim()

const classifyClause = (text: string, heading: Section | null): Section | null => {
  if (heading) return heading
  if (DUTY_OPENING.test(text)) return "duties"
  const normalized = normalizeText(text).text
  if (EMPLOYER_CUE.test(normalized)) return "employer"
  if (REQUIREMENT_CUE.test(normalized)) return "requirements"
  return GERUND_OPENING.test(text) ? "duties" : null
}

/**
 * Whether what `clause` mentions at `index` is optional. In "3 years, preferably in retail" and
 * "English (German is a plus)" the cue covers only what follows the comma or the bracket.
 */
export const isPreferredAt = ({ text, section }: AdClause, index: number) => {
  if (section === "preferred") return true
  const cue = PREFERENCE_CUE.exec(normalizeText(text).text)
  if (!cue) return false
  const isLeadingCue = /preferably|ideally|فضل|ريت/.test(cue[0])
  const openBracketIndex = text.slice(0, cue.index).search(/\([^)]*$/)
  return index >= (isLeadingCue ? cue.index : openBracketIndex)
}

/** Splits a description into clauses, each classified by its heading or else by its wording. */
export const readAdClauses = (description: string) => {
  const clauses: AdClause[] = []
  let heading: Section | null = null

  for (const paragraph of description.split(/\n\s*\n/)) {
    let endsWithHeading = false
    for (const clause of splitClauses(paragraph)) {
      const [label = ""] = clause.split(":")
      const newHeading = lookUpHeading(toHeadingKey(label))
      heading = newHeading ?? heading
      const text = newHeading ? clause.slice(label.length + 1).trim() : clause
      endsWithHeading = text === ""
      if (!endsWithHeading) clauses.push({ text, section: classifyClause(text, heading) })
    }
    // Job boards append the requirements as a last paragraph with no heading of its own.
    if (!endsWithHeading) heading = null
  }
  return clauses
}

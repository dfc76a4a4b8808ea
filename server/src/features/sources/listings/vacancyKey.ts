import { findPlaces, splitWords } from "#language/index.ts"
import { computeHash } from "#platform/hashing.ts"
import type { Posting } from "../postings/posting.ts"

const toWordSet = (list: string) => new Set(splitWords(list))

const COMPANY_FORMS = toWordSet(
  "شركة مجموعة مؤسسة جروب the al el co company corp corporation group inc llc ltd limited plc gmbh sae شمم ذمم",
)
const DOTTED_COMPANY_FORM = / (?:s a e|l l c|[شذ] م م)$/
const ANONYMOUS_WORDS = toWordSet(
  "confidential undisclosed anonymous hidden private a leading reputable multinational employer سري سرية غير معلنة معلن كبرى رائدة خاصة",
)
const TITLE_FILLERS = toWordSet(
  "مطلوب عاجل وظيفة فرع في urgent hiring wanted needed branch in egypt مصر",
)
const TITLE_ABBREVIATIONS = new Map([
  ["sr", "senior"],
  ["jr", "junior"],
  ["rep", "representative"],
])
const DANGLING_ENDING = /(?:[\s\-–|,،()]|(?<= )(?:in|في|فرع)(?= |$))+$/

const stripArticle = (word: string) => word.replace(/^ال(?=..)/, "")

/** "Nour" and "Nour S.A.E." get one key. An employer that is not named gets an empty one. */
export const toCompanyKey = (company: string | null) => {
  const words = splitWords(company ?? "")
    .join(" ")
    .replace(DOTTED_COMPANY_FORM, "")
    .split(" ")
    .map(stripArticle)
    .filter((word) => !COMPANY_FORMS.has(word))
  return words.every((word) => ANONYMOUS_WORDS.has(word)) ? "" : words.join("")
}

/** "Sales Rep - Tanta" becomes "Sales Rep". */
export const removePlaces = (title: string) =>
  findPlaces(title)
    .reduceRight((rest, { start, end }) => rest.slice(0, start) + rest.slice(end), title)
    .replace(DANGLING_ENDING, "") || title

const toTitleKey = (title: string) =>
  splitWords(removePlaces(title))
    .filter((word) => !TITLE_FILLERS.has(word))
    .map((word) => TITLE_ABBREVIATIONS.get(word) ?? stripArticle(word))
    .join("")

/** Postings with different keys are never the same vacancy. */
export const toVacancyKey = ({ title, company }: Posting) =>
  computeHash(`${toTitleKey(title)}|${toCompanyKey(company)}`)

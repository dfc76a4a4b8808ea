import { findConcepts, findPlaces } from "#language/index.ts"
import { findInSource, joinAlternatives, normalizeText } from "#language/patterns.ts"
import { COST_LABELS, EXTRA_LABELS, PAY_LABELS } from "#language/pay/payWords.ts"
import { DETAIL_WORDS, EMPLOYER_NOUNS, TITLE_LEAD_INS, TITLE_TERMINATORS } from "./adWords.ts"

export interface RolePhrase {
  title: string
  /** Where the title starts and ends in the text that was read. */
  start: number
  end: number
  /** The vocabulary's id for the role, if it knows it. */
  occupationId: string | null
}

export const MAX_TITLE_LENGTH = 60

const WORD_END = String.raw`(?![\p{L}\d])`
const LEAD_IN = new RegExp(
  String.raw`^(?:(?!\.net)[^\p{L}\d]|(?:${TITLE_LEAD_INS})${WORD_END})*`,
  "u",
)
const DETAIL_START = new RegExp(`^(?:${DETAIL_WORDS})${WORD_END}`, "u")
const MONEY_LABEL_START = new RegExp(
  `^(?:ال)?(?:${joinAlternatives(PAY_LABELS)}|${EXTRA_LABELS}|${COST_LABELS})${WORD_END}`,
  "u",
)
const PREPOSITIONAL_WORD = String.raw`(?:لل|بال)\p{L}+|ب(?:${EMPLOYER_NOUNS}|احدي?|كبري|فرع|مدينه|محافظه|منطقه|نظام|موتوسيكل|عربيه|سياره)|ل(?!غ|حام|يزر|وج|ود|حوم|ياق|وح|ينكس|اراف|اب|ايك|اعب)\p{L}{2,}`
const TITLE_END = new RegExp(
  [
    String.raw`(?<=^| )(?:${TITLE_TERMINATORS}|${PREPOSITIONAL_WORD}|\d[\d.,]*[kج]?)${WORD_END}`,
    String.raw`[^\p{L}\d &/+#.'-]| [-+]|- |\.(?![a-z])| {2}`,
  ].join("|"),
  "gu",
)
const ROLE_PREFIX = new RegExp(`^(?:ل(?!ل|${EMPLOYER_NOUNS})|(?:بنت|بنات|شاب|شباب|انسه|انسات) )`)
const WORKER_START = /^(?:عامل|عمال|موظف|فني|مشرف|مساعد|اخصائي|مس[ؤئ]ول|مندوب|سائق|مهندس)/
const DANGLING_END = /(?:[\s&/.-]| (?:و|and|or|el))+$/i

export const findOccupations = (text: string) =>
  findConcepts(text, "title").filter(({ kind }) => kind === "occupation")

export const truncateAtWord = (text: string, maxLength: number) =>
  text.length <= maxLength ? text : text.slice(0, maxLength + 1).replace(/\s+\S*$|.$/u, "")

const startsWithRole = (text: string) =>
  WORKER_START.test(normalizeText(text).text) || findOccupations(text)[0]?.start === 0

/** «حاجتها لصيدلي» attaches a preposition to the role, and «بنت مودريتور» puts a person first. */
const countPrefixLetters = (text: string) => {
  const length = findInSource(text, ROLE_PREFIX)[0]?.end ?? 0
  return length > 0 && startsWithRole(text.slice(length)) ? length : 0
}

/** Reads the role that `text` starts with: «سواق رخصة تانية لمخزن» gives «سواق». */
export const readRolePhrase = (text: string): RolePhrase | null => {
  const leadInEnd = findInSource(text, LEAD_IN)[0]?.end ?? 0
  const start = leadInEnd + countPrefixLetters(text.slice(leadInEnd, leadInEnd + MAX_TITLE_LENGTH))
  const rest = text.slice(start, start + 2 * MAX_TITLE_LENGTH)
  const [occupation] = findOccupations(rest)
  const isInsideOccupation = (index: number) =>
    occupation && index > occupation.start && index < occupation.end

  const placeStarts = findPlaces(rest).filter((place) => place.start !== occupation?.start)
  const boundaries = [...findInSource(rest, TITLE_END), ...placeStarts].map((range) => range.start)
  const length = Math.min(rest.length, ...boundaries.filter((index) => !isInsideOccupation(index)))
  const title = truncateAtWord(rest.slice(0, length), MAX_TITLE_LENGTH).replace(DANGLING_END, "")
  if (title.length < 2 || DETAIL_START.test(normalizeText(title).text)) return null

  const occupationId = occupation && occupation.start < title.length ? occupation.id : null
  // «الربح 500» names no role, but "Cost Accountant" does.
  if (!occupationId && MONEY_LABEL_START.test(normalizeText(title).text)) return null
  return { title, start, end: start + title.length, occupationId }
}

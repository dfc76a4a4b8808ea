import { getTradeId } from "#language/index.ts"
import { compileWords, findInSource, normalizeText } from "#language/patterns.ts"
import {
  EMPLOYER_NOUNS,
  GENERIC_ROLES,
  HIRING_CUES,
  REFERRAL_CUES,
  REQUEST_CUES,
  TITLE_LABELS,
  TRAILING_CUES,
  WEAK_CUES,
} from "./adWords.ts"
import {
  findOccupations,
  MAX_TITLE_LENGTH,
  readRolePhrase,
  type RolePhrase,
  truncateAtWord,
} from "./rolePhrase.ts"

export interface LineRole extends RolePhrase {
  /**
   * - label: «الوظيفة: محاسب».
   * - cue: «مطلوب محاسب».
   * - heading: the line starts with the role.
   * - mention: it is somewhere in the line, which counts only if the ad has nothing better.
   */
  evidence: "label" | "cue" | "heading" | "mention"
}

const LABEL = new RegExp(String.raw`^\P{L}*(?:${TITLE_LABELS})(?: #?\d| ال\p{L}+)?[ *]*:`, "u")
const HIRING_CUE = compileWords(HIRING_CUES, "g")
const REQUEST_CUE = compileWords(`${REQUEST_CUES}|${REFERRAL_CUES}`, "g")
const REFERRAL_CUE = compileWords(REFERRAL_CUES)
const FINAL_REQUEST_CUE = new RegExp(String.raw` (?:${REQUEST_CUES})\P{L}*$`, "u")
const WEAK_CUE_BEFORE = new RegExp(`(?:${WEAK_CUES})(?: (?:عمل|شغل|خاليه|شاغره))?\\P{L}*$`, "u")
const TRAILING_CUE = new RegExp(String.raw`^(?: \(.*\))? (?:${TRAILING_CUES})\b`, "i")
const GENERIC_ROLE = new RegExp(`^(?:${GENERIC_ROLES})$`, "u")
const EMPLOYER_NAME = new RegExp(
  String.raw`^(?:${EMPLOYER_NOUNS}|تعلن|يعلن|اعلان|جروب)(?: |$)|\b(?:jobs|careers|group|company|inc|ltd|llc|solutions|agency|academy|studios?|clinics?|school|hotel)$`,
  "u",
)
const EMPLOYER_BEFORE = new RegExp(String.raw`(?:${EMPLOYER_NOUNS}) $`, "u")
// In «لحضانة ومدرسة» the last word is a school, not a teacher.
const EMPLOYER_PAIR = new RegExp(`[لب](?:${EMPLOYER_NOUNS}) و ?(?:${EMPLOYER_NOUNS})$`, "u")
const TASK_PREPOSITION = /^ لل?(?=ت|فرز|كتاب|[اإ]دخال)/
// «كاشير وويتر», «كاشير - طباخ», "a cook and two waiters"; not "Sales and Marketing Manager".
const ROLE_SEPARATOR =
  /(?:[،,]|(?<=[\u0621-\u064A]) ?[-–/+]| و|(?:,? and|,) (?:an?|two|three|\d+)|(?<=s) and) ?(?:عدد )?\p{Nd}* ?$/u
// In a list that a comma has begun, a bare "and" separates roles too.
const LAST_ITEM_SEPARATOR = /(?<=, [^,]+) (?:and|&) $/
const LIST_ITEM = /^\P{L}/u
const MAX_HEADING_WORD_COUNT = 7

const readPhraseAt = (line: string, offset: number) => {
  const phrase = readRolePhrase(line.slice(offset))
  return phrase && { ...phrase, start: phrase.start + offset, end: phrase.end + offset }
}

/** «مدرسة النيل» is a school, but «مدرسة رياض اطفال» is an occupation of several words. */
const isEmployerName = (title: string) =>
  EMPLOYER_NAME.test(normalizeText(title).text) &&
  !findOccupations(title).some(
    ({ start, end }) => start === 0 && /^مدرس[ةه] /.test(title.slice(0, end)),
  )

/** In «مطلوب للعمل بمصنع في طنطا فني صيانة» the role comes well after the cue. */
const readLaterRole = (line: string, offset: number) => {
  const starts = findOccupations(line.slice(offset)).map(({ start }) => offset + start)
  const start = starts.find(
    (index) => !EMPLOYER_BEFORE.test(normalizeText(line.slice(0, index)).text),
  )
  const phrase = start === undefined ? null : readPhraseAt(line, start)
  return phrase && !isEmployerName(phrase.title) ? phrase : null
}

export const isGenericRole = ({ title }: RolePhrase) => GENERIC_ROLE.test(normalizeText(title).text)

/** «بنات لتجميع اقلام» names the role by its task. */
const appendTask = (line: string, people: RolePhrase): RolePhrase => {
  const preposition = TASK_PREPOSITION.exec(line.slice(people.end))
  const task = preposition && readPhraseAt(line, people.end + preposition[0].length)
  if (!task) return people
  return {
    ...task,
    start: people.start,
    title: truncateAtWord(line.slice(people.start, task.end), MAX_TITLE_LENGTH),
  }
}

const readCuedRole = (line: string) => {
  const hiringCueEnds = findInSource(line, HIRING_CUE).map(({ end }) => end)
  const cueEnds = [...hiringCueEnds, ...findInSource(line, REQUEST_CUE).map(({ end }) => end)]
  const phrases = cueEnds
    .flatMap((end) => readPhraseAt(line, end) ?? [])
    .filter(({ title }) => findInSource(title, HIRING_CUE).length === 0)
  const phrase = phrases.find(({ occupationId }) => occupationId) ?? phrases[0]
  if (phrase && !isGenericRole(phrase)) return phrase
  const offset = phrase?.end ?? hiringCueEnds[0]
  const laterRole = offset === undefined ? null : readLaterRole(line, offset)
  return laterRole ?? (phrase && appendTask(line, phrase))
}

const readFirstRole = (line: string): LineRole | null => {
  const [label] = findInSource(line, LABEL)
  const labelledRole = label && readPhraseAt(line, label.end)
  if (labelledRole) return { ...labelledRole, evidence: "label" }

  const heading = readRolePhrase(line)
  if (heading && TRAILING_CUE.test(line.slice(heading.end))) return { ...heading, evidence: "cue" }
  const cuedRole = readCuedRole(line)
  if (cuedRole) {
    const hasWeakCue = WEAK_CUE_BEFORE.test(normalizeText(line.slice(0, cuedRole.start)).text)
    return { ...cuedRole, evidence: hasWeakCue && !cuedRole.occupationId ? "mention" : "cue" }
  }

  const isHeading =
    heading &&
    heading.title.split(" ").length <= MAX_HEADING_WORD_COUNT &&
    !isEmployerName(heading.title) &&
    !FINAL_REQUEST_CUE.test(normalizeText(line).text) &&
    findInSource(line, HIRING_CUE).length === 0
  const isCertain = isHeading && (heading.occupationId !== null || LIST_ITEM.test(line))
  const mention = isCertain ? null : readLaterRole(line, heading?.end ?? 0)
  if (mention) return { ...mention, evidence: "mention" }
  return isHeading ? { ...heading, evidence: "heading" } : null
}

/** «سكرتيرة / موظفة استقبال» gives two names of one job. */
const isAlternativeTitle = (
  line: string,
  { start, occupationId }: LineRole,
  other: { id: string; start: number },
) =>
  occupationId !== null &&
  getTradeId(occupationId) === getTradeId(other.id) &&
  line.split("/").length === 2 &&
  line.slice(start, other.start).includes("/")

/** Finds the next role in a list written on one line, and where the one before it must end. */
const readNextRole = (line: string, previous: LineRole) => {
  for (const { id, start, end } of findOccupations(line)) {
    if (start <= previous.start || EMPLOYER_PAIR.test(normalizeText(line.slice(0, end)).text))
      continue
    if (isAlternativeTitle(line, previous, { id, start })) continue
    const before = line.slice(0, start)
    const separator = ROLE_SEPARATOR.exec(before) ?? LAST_ITEM_SEPARATOR.exec(before)
    const hasAttachedAnd =
      line[start] === "و" && findOccupations(line.slice(start + 1))[0]?.id === id
    if (id === previous.occupationId || !(separator || hasAttachedAnd)) continue
    const phrase = readPhraseAt(line, hasAttachedAnd ? start + 1 : start)
    if (phrase && namesPerson(phrase.title)) return { phrase, boundary: separator?.index ?? start }
  }
  return null
}

// The vocabulary also knows an occupation by its activity, as in «فني كهرباء وصيانة».
const ACTIVITY =
  /^(?:ال\S+|ت\S\Sي\S|\S\Sا\Sه|مبيعات|حسابات|مشتريات|شبكات|حلويات|اعلانات|كهرباء?|مونتاج|سوشيال|جرافيك|برمجه|خدمه|\S+ing)$/u

/** Whether a phrase names someone who works («مصمم», "Designer"), and not the work («تصميم»). */
export const namesPerson = (title: string) => {
  const words = normalizeText(title).text.split(" ")
  const headWord = /^[a-z]/.test(words[0] ?? "") ? words.at(-1) : words[0]
  return !ACTIVITY.test(headWord ?? "")
}

/** Reads the roles that one line of an ad announces. */
export const readLineRoles = (line: string): LineRole[] => {
  // The role may follow an opening such as "URGENT!!" or «بتدور على شغل؟».
  const sentenceRoles = [...line.matchAll(/(?:[^!?؟.]|\.(?! ))+[?؟]?/g)]
    .filter(
      ([sentence]) => !/[?؟]$/.test(sentence) || REFERRAL_CUE.test(normalizeText(sentence).text),
    )
    .flatMap(({ 0: sentence, index }) => {
      const role = readFirstRole(sentence)
      const isFirstSentence = !/\p{L}/u.test(line.slice(0, index))
      if (!role || (role.evidence === "heading" && !isFirstSentence)) return []
      return { ...role, start: role.start + index, end: role.end + index }
    })
  let role =
    sentenceRoles.find(({ evidence }) => evidence === "label" || evidence === "cue") ??
    sentenceRoles.find(({ occupationId }) => occupationId) ??
    sentenceRoles[0]

  const roles: LineRole[] = []
  while (role) {
    const next = role.evidence === "cue" ? readNextRole(line, role) : null
    const title = line.slice(role.start, Math.min(role.end, next?.boundary ?? role.end)).trim()
    roles.push({ ...role, title })
    role = next ? { ...next.phrase, evidence: "cue" } : undefined
  }
  return roles
}

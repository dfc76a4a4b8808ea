import { findPlaces } from "#language/index.ts"
import { findInSource } from "#language/patterns.ts"
import { EMPLOYER_NOUNS, HIRING_CUES, REQUEST_CUES } from "./adWords.ts"
import type { AdRole } from "./findRoles.ts"
import { MAX_TITLE_LENGTH, truncateAtWord } from "./rolePhrase.ts"

const LABELLED_NAME =
  /(?<=^\P{L}{0,4}(?:company(?: name)?|employer|(?:اسم )?الشركه|جهه العمل) ?: ?)\S.*/mu
const CAPITALIZED_NAME = String.raw`[A-Z][\w&'.-]*(?: (?:[A-Z&][\w&'.-]*|of|for(?= [A-Z]))){0,4}`
const NAME_BEFORE_VERB = new RegExp(
  String.raw`(?<![\w'])(?!We\b|Our\b|The company)${CAPITALIZED_NAME}(?=(?: in [\w ]{3,30})? (?:is (?:\w+ly )?(?:hiring|looking|seeking|growing|expanding)|needs|seeks))`,
)
const NAME_AFTER_PREPOSITION = new RegExp(
  String.raw`(?<=\b(?:at|[Jj]oin|I am \w+ from) )${CAPITALIZED_NAME}`,
)
const NAME_END = `${HIRING_CUES}|${REQUEST_CUES}|[يت]علن|عن|في|ف|من|علي|فرع|ترخيص|بمرتب|براتب|خبره|بال\\S+|بمدينه|بمحافظه|بمنطقه`
// «شركة كبرى» and «مصنع ملابس» say what the employer is, not who.
const DESCRIPTIVE_WORD =
  "كبري|كبيره?|رائده|عالميه|خاصه?|جديده?|شهيره?|معروفه?|محاماه|ملابس|مقاولات|ادويه|شحن|مواد|اسنان|سياحيه?|مباشره"
const ARABIC_NAME = new RegExp(
  String.raw`(?<=(?:^|\P{L})[لب]?)(?<!(?:${HIRING_CUES}) )(?:${EMPLOYER_NOUNS})(?! (?:${DESCRIPTIVE_WORD})(?!\p{L}))(?: (?!(?:${NAME_END})(?!\p{L}))(?:د[./] ?)?\p{L}+){1,4}`,
  "u",
)
const NAME_UNDER_TITLE = new RegExp(
  `^(?!(?:Full|Part)[ -][Tt]ime|Remote|Hybrid|On-site)${CAPITALIZED_NAME}(?= [·|–-] |$)`,
)

const findText = (text: string, pattern: RegExp) => {
  const [range] = findInSource(text, pattern)
  return range && text.slice(range.start, range.end)
}

/** Cuts «مطعم الشبكة بطنطا» before the place. A name that is only a place is no name. */
const removePlace = (name: string) => {
  const place = findPlaces(name).find(
    ({ start, end }) => name[start] === "ب" || end - start === name.length,
  )
  const rest = name.slice(0, place?.start).replace(/[\s.*]+$/, "")
  return place && !rest.includes(" ") ? "" : rest
}

export const readCompany = (lines: string[], firstRole: AdRole) => {
  // A title such as «أمين مخزن» must not be read as an employer.
  const { lineIndex, start, end } = firstRole
  const text = lines
    .map((line, index) =>
      index === lineIndex ? `${line.slice(0, start)}…${line.slice(end)}` : line,
    )
    .join("\n")
  const lineUnderTitle =
    firstRole.evidence === "heading" && !firstRole.marker ? lines[lineIndex + 1] : ""
  const names = [
    findText(text, LABELLED_NAME),
    NAME_BEFORE_VERB.exec(text)?.[0],
    findText(text, ARABIC_NAME),
    NAME_UNDER_TITLE.exec(lineUnderTitle ?? "")?.[0],
    NAME_AFTER_PREPOSITION.exec(text)?.[0],
  ]
  const name = names.map((candidate) => removePlace(candidate ?? "")).find(Boolean)
  return name ? truncateAtWord(name, MAX_TITLE_LENGTH) : null
}

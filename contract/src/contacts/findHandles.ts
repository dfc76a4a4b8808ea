import type { TextRange } from "./normalizeText.ts"
import {
  CONTACT_REQUEST,
  FILE_EXTENSION,
  findRanges,
  MAIL_PROVIDER,
  toAlternation,
  TOP_LEVEL_DOMAIN,
  toWordPattern,
} from "./patterns.ts"

const CONTEXT_LENGTH = 60

/** Words that follow an at sign in source code or in shorthand such as "@home". */
const AT_KEYWORD = toAlternation(`
  media import keyframes font-face supports container layer apply tailwind mixin include extend
  override component injectable input output autowired entity test params? returns? property
  deprecated latest everyone mentions? all here home work noon night midnight office least once
  week(?:end|day)s? (?:sun|mon|tues|wednes|thurs|fri|satur)day morning evening`)

const AT_HANDLE = new RegExp(
  String.raw`(?<![a-z\d])@(?!${AT_KEYWORD}(?![\w-]|\.\w))\d?[a-z_]{2}[\w.]{0,30}\w(?![\w(]|[\w-]*/\w)`,
  "g",
)

const USERNAME_WORD = toAlternation(
  String.raw`user\s?name handle يوزر(?:\s?نيم)? يوزري معرف user\sbe?ta3[iy]`,
)
const PLATFORM = toWordPattern(String.raw`
  insta(?:gram)? ig face(?:book)? fb messenger tele(?:gram)? tg my\shandle tik\s?tok snap(?:chat)? twitter
  linked\s?in discord skype behance threads ا?نست[اه]?(?:[جغق]رام)? فيس(?:\s?بوك)? ما?سنجر
  تي?لي?[جغق]رام تي?لي تيك\s?توك سناب(?:\s?شات|ي)? انستاي تويتر لينكد\s?ان ديسكورد سكايب بيهانس
  ${MAIL_PROVIDER} اكونتي حسابي صفحتي ايميلي user\s?name يوزر(?:\s?نيم)? يوزري user\sbe?ta3[iy]`)
const POSSESSIVE = toAlternation("بتاعي بتاعتي باسم اسمي اسمه اسمها")

const ANY_PLATFORM = new RegExp(PLATFORM)
const LATIN_TOKEN = new RegExp(
  String.raw`(?:(?<![\w./])|(?<=${PLATFORM}/))\w[\w.-]{2,40}\w(?:#\d{4})?`,
  "g",
)

// A single trailing 2, 3, 5 or 7 is a Franco letter, as in "mashro3".
const USERNAME_SHAPE =
  /^(?=.*[a-z]{3})(?:.*(?:_|[a-z]\.\w|\d\.[a-z]|#).*|.*[a-z]{3}(?:\d{2,}[a-z]*|[0169]))$/
const FILE_OR_SITE = new RegExp(
  String.raw`\.(?:${FILE_EXTENSION}|${TOP_LEVEL_DOMAIN})$|_(?:v?\d|final|id|code|key|token|url)$|^utm_`,
)
/** Two sentences with no space after the full stop: "daily.Let me know". */
const JOINED_SENTENCES = new RegExp(
  String.raw`^[a-z]+\.${toAlternation(`
    i we you it the this that let can could will do does is are if so and but also please thanks
    what when how ana enta law bas`)}$`,
)
/** What people in the trade write after a platform's name. */
const WORK_TERM = new RegExp(
  `^${toAlternation(`
    reel post stor(?:y|ie) video photo cover banner carousel caption content design article
    highlight campaign marketing management business private public verified page account profile
    thumbnail password insight screenshot template follower comment message strategy tomorrow setup inactive
    pixel daily weekly monthly required optional admin none done free later [a-z]+(?:ation|ment|ising|ics)`)}s?(?:$|_)`,
)

const NEAR_PLATFORM = new RegExp(String.raw`${PLATFORM}(?:[^\s.!?؟]*\s){0,5}[^\s\w]{0,3}$`)
const BEFORE_PLATFORM = new RegExp(
  String.raw`^\s(?:\(|(?:on|3ala|3al|fe|fel|da|علي|ع|في|ده|دا)\s(?:el\s)?|(?=عال))${PLATFORM}`,
)
const USERNAME_INTRODUCTION = new RegExp(
  String.raw`(?:${PLATFORM}\s(?:${POSSESSIVE}|(?:${USERNAME_WORD}|id)(?:\sis|\s?:))|(?:${USERNAME_WORD}|(?:اسمي|اكونتي|حسابي)\s(?:علي|ع|في))\s${PLATFORM})\s?:?\s$|${PLATFORM}@$`,
)
const PLATFORM_LABEL = new RegExp(String.raw`${PLATFORM}\s?[:=]\s?$`)
const DIRECTLY_AFTER_PLATFORM = new RegExp(
  String.raw`${PLATFORM}\s(?:(?:be?ta3t?[iy]|3ala|as|at|under|is|علي)\s|(?<=[\u0621-\u064A]\s))$`,
)
const ACCOUNT_NAME_IS = new RegExp(String.raw`(?:my\s${PLATFORM}\sis|user\s?name(?:\sis)?)\s$`)
const INVITATION = new RegExp(
  `${CONTACT_REQUEST}|${toWordPattern("ابعتي?(?:لي)? eb3at(?:l[iy])?")}`,
)
/** Long enough to be joined words, and without the ending of an English adjective or adverb. */
const COMPOUND_NAME = /^\w{7,}(?<!ing|ed|ly|ive|ble|ful|nal)$/
const SHORT_PLURAL = /^[a-z]{3,6}s$/
const CLAUSE_END = /^(?:$|\n|\s[^\w&+(-])/

const ON_PLATFORM = String.raw`(?:(?:علي|ع|في|on|3ala|3al)\s(?:el\s)?)?${PLATFORM}`
const SEARCH_REQUEST = toAlternation(String.raw`
  (?:دوري?|ابحثي?)(?:\s(?:عليا|عني|علينا))? [هح]?تلاقي(?:ني|نا) ضيفي?ني صفحت(?:ي|نا) (?:find|add)\sme`)
const NAME_INTRODUCTION = toAlternation(String.raw`
  (?:اسمي|esm[iy])\s${ON_PLATFORM}(?:\sهو)?
  my\s(?:name\s${ON_PLATFORM}|${PLATFORM}\sname)\sis
  ${SEARCH_REQUEST}\s${ON_PLATFORM}\s(?:باسم|اسمها|under)`)
/** A profile's display name, which has several words: «اسمي على الفيس نور سمير». */
const PROFILE_NAME = new RegExp(
  String.raw`(?<=${NAME_INTRODUCTION}\s?:?\s)(?:[a-z]+(?![\w.-]*\w)(?: [a-z]+\b){0,2}|[\u0621-\u064A]+(?: [\u0621-\u064A]+){0,2})`,
  "g",
)

/** An ordinary word counts as a username only where the sentence presents it as one. */
const isNamedHandle = (text: string, { start, end }: TextRange) => {
  const token = text.slice(start, end)
  if ([FILE_OR_SITE, JOINED_SENTENCES, WORK_TERM].some((pattern) => pattern.test(token)))
    return false
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
  const after = text.slice(end, end + CONTEXT_LENGTH)
  if (USERNAME_SHAPE.test(token)) return NEAR_PLATFORM.test(before) || BEFORE_PLATFORM.test(after)
  if (!/^\d?[a-z]{2}/.test(token) || ANY_PLATFORM.test(token)) return false
  if (SHORT_PLURAL.test(token)) return USERNAME_INTRODUCTION.test(before)
  if (COMPOUND_NAME.test(token)) {
    if (DIRECTLY_AFTER_PLATFORM.test(before) && INVITATION.test(`${before} ${after}`)) return true
    if (ACCOUNT_NAME_IS.test(before) && !/^ [a-z]/.test(after)) return true
  }
  return (
    USERNAME_INTRODUCTION.test(before) || (PLATFORM_LABEL.test(before) && CLAUSE_END.test(after))
  )
}

export const findHandles = (text: string) => {
  const atHandles = findRanges(text, AT_HANDLE)
  if (!ANY_PLATFORM.test(text)) return atHandles
  const namedHandles = findRanges(text, LATIN_TOKEN).filter((token) => isNamedHandle(text, token))
  return [...atHandles, ...namedHandles, ...findRanges(text, PROFILE_NAME)]
}

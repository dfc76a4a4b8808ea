import { findContacts } from "@sekka/contract"
import { sumBy } from "es-toolkit"
import { findScamSigns } from "#features/scams/findScamSigns.ts"
import { parseWebUrl } from "#features/sources/webUrl.ts"
import { compileWords, normalizeText } from "#language/patterns.ts"
import { findPay } from "#language/pay.ts"
import { REQUEST_CUES, TITLE_LABELS, TRAILING_CUES } from "./adWords.ts"

const LINK =
  /(?:https?:\/\/|www\.|(?<![\w@.-])(?!(?:asp|vb|ado)\.net|socket\.io)(?:[a-z\d-]{1,63}\.){1,4}(?:com|net|org|eg|io|co|me|in|ly)\/[a-z\d])[^\s<>«»"]*[^\s<>«»".,،!?؟)]/i
const MAX_WORDS_BESIDE_LINK = 12
const MIN_AD_WORD_COUNT = 6
const MIN_AD_SCORE = 3

const OWN_LINK = compileWords(
  "my (?:portfolio|cv|resume|profile|work|site|website|linkedin|github)|بتاعي|بتاعتي|اعمالي|شغلي|بروفايلي",
)
const SEEKER_VOICE = compileWords(
  [
    "(?:عاو?ي?زه?|محتاجه?|بدور علي|ابحث عن|باحث عن|مطلوب|3aye?za?|me?7taga?) (?:شغل|وظيفه|عمل|فرصه|sho8l|shoghl)(?![^\\n]*[?؟])",
    "i(?:'m| am)? (?:want|need|looking for|seeking)|انا (?:خريجه?|طالبه?|عندي|اشتغلت)|خبرتي|find me|دور ?لي",
  ].join("|"),
)
const CV_HEADING = compileWords(
  [
    "curriculum vitae|(?:career )?objective|personal (?:information|details|data)|date of birth|marital status|nationality|references|^education|^(?:work|professional) (?:experience|history)|^projects|^languages|^courses|^summary|20\\d\\d ?[-–] ?(?:present|now)",
    "(?:بيانات|معلومات) (?:ال)?شخصيه|تاريخ الميلاد|حاله الاجتماعيه|هدف الوظيفي|^(?:ال)?(?:سيره (?:ال)?ذاتيه|تعليم|خبرات|دورات|لغات)|حتي الان",
  ].join("|"),
  "gm",
)

const EMPLOYER_VOICE = compileWords(
  `مطلوب(?:ه|ين)?|محتاجين|عاو?ي?زين|طالبين|[يتن]طلب|نبحث عن|بندور علي|[يت]علن|فرصه? (?:عمل|شغل|تعيين|توظيف)|باب (?:ال)?(?:تعيين|توظيف)|ناقصنا|وظائف (?:خاليه|شاغره)|وظيفه (?:خاليه|شاغره)|متاح وظيفه|hiring|vacanc(?:y|ies)|open roles|(?:we|are|is|re) (?:looking for|seeking|need)|needs an?|join our|about the (?:job|role)|job description|الوصف الوظيفي|matl[ou]+ba?|me?[7h]tag[ei]+n|${TRAILING_CUES}|^(?:${TITLE_LABELS})(?= ?:)`,
  "m",
)
const REQUEST = compileWords(REQUEST_CUES)
const QUESTION = /[?؟]|^(?:who|what|which|any|is|are|ايه|مين|هل|في|فين) /
const HOW_TO_APPLY = compileWords(
  "للتواصل|للتقديم|للاستفسار|قدم الان|ابعت(?:ي|وا)?|يرجي|كلمنا|واتس(?:اب)?|apply|send (?:your|us)|cvs? to|whatsapp|eb3at[ou]?",
)
const TERMS = compileWords(
  "شروط|يشترط|مميزات|مواعيد|شيفت|تامينات|خبره|requirements|responsibilities|qualifications|benefits|experience|5ebra",
)

const countWords = (text: string) => text.match(/\p{L}+/gu)?.length ?? 0

const scoreAdText = (source: string) => {
  const { text } = normalizeText(source)
  const hasEmployerVoice = EMPLOYER_VOICE.test(text)
  const hasInstructions = HOW_TO_APPLY.test(text)
  const isPersonal =
    SEEKER_VOICE.test(text) || (text.match(CV_HEADING)?.length ?? 0) >= (hasEmployerVoice ? 3 : 1)
  if (
    countWords(text) < MIN_AD_WORD_COUNT ||
    (isPersonal && !(hasEmployerVoice && hasInstructions))
  )
    return 0

  const lineCount = source.trim().split("\n").length
  const signals = [
    hasInstructions,
    findContacts(source).length > 0,
    lineCount >= 3,
    findScamSigns(source).length > 0,
  ]
  // A question to the coach can name pay and experience too.
  if (signals.includes(true) || lineCount > 1 || !QUESTION.test(text)) {
    signals.push(TERMS.test(text), findPay(source) !== null)
  }
  return (
    sumBy(signals, Number) + (hasEmployerVoice ? 2 : Number(lineCount > 1 && REQUEST.test(text)))
  )
}

const isAdText = (text: string) => scoreAdText(text) >= MIN_AD_SCORE

/** Text that the person submitted as an ad needs less evidence than a message to the coach. */
export const isPlausibleAd = (text: string) => scoreAdText(text) >= MIN_AD_SCORE - 1

/** Returns the link if `text` is a link to an ad, with at most a few words beside it. */
export const findPastedLink = (text: string) => {
  const [link] = LINK.exec(text) ?? []
  if (!link) return null
  const rest = text.replace(link, "")
  const isOnlyLink =
    countWords(rest) <= MAX_WORDS_BESIDE_LINK &&
    !OWN_LINK.test(normalizeText(rest).text) &&
    !isAdText(rest)
  return isOnlyLink ? parseWebUrl(link) : null
}

/** Tells a pasted ad or link from a message to the coach or a CV. */
export const isPastedJob = (text: string) => findPastedLink(text) !== null || isAdText(text)

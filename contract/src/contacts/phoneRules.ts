import { isPossiblePhoneNumber, isValidPhoneNumber } from "libphonenumber-js/max"
import type { DigitGroup } from "./digitGroups.ts"
import { toWordPattern } from "./patterns.ts"

/** Consecutive digit groups that may together be one phone number. */
export interface PhoneCandidate {
  groups: DigitGroup[]
  digits: string
  /** The few words before the first group. */
  precedingText: string
  /** The few words after the last group. */
  followingText: string
  /** Another group follows the last one, with only a separator between them. */
  hasAdjacentGroup: boolean
}

const MOBILE_NUMBER = /^(?:(?:00)?20)?01[0125]\d{8}$/
const MOBILE_PREFIX = /^01[0125]/
const UNPREFIXED_MOBILE_NUMBER = /^(?:20)?1[0125]\d{8}$/
const MOBILE_GROUP_LENGTHS = /^(?:(?:2,)?(?:10|2,8|3,7|2,4,4|3,3,4|3,4,3)|4,4,4|5,3,4|1(?:,1)+)$/
const ADDITION_SIGN = /\d(?:\+|\s\+\s)$/
const MIN_PARTIAL_DIGIT_COUNT = 7
const MOBILE_DIGIT_COUNT = 11
const MAX_SERIES_STEP = 10

const compileCue = (words: string) =>
  new RegExp(String.raw`${toWordPattern(words)}(?:\D|\d[a-z]){0,16}$`)

const PHONE_CUE = compileCue(String.raw`
  رقمي نمرتي نمره تل[ي]?فوني? موبايلي? محمول جوالي? فون ارضي واتس(?:اب)? كلمو?ني كلميني اتصلي? رني?
  فودافون اوران?ج محفظتي انستا\s?باي vodafone etisalat insta\s?pay
  my\snumber call phone mobile mob cell tel landline wh?att?s\s?(?:app?)? ra[2kq]a?m[iy] nemr\w+ kall?[ei]mn[iy]`)

const PHONE_CUE_AFTER = new RegExp(
  String.raw`^\s?${toWordPattern(String.raw`
    (?:ده|دا|دي)\s(?:رقمي|نمرتي) (?:زودي?|حطي?|ضيفي?|ناقص|قبله|قبلها|من\sغير)\s(?:ال)?(?:صفر|زيرو)
    is\smy\snumber da\sra[2kq]a?m[iy] (?:add|without)\s(?:a\s|the\s)?zero`)}`,
)

const REFERENCE_CUE = compileCue(String.raw`
  فاتوره طلب اوردر شحنه بوليصه تتبع ايصال عمليه تحويل حواله مرجعي? كود باركود سيريال ضريبي تجاري قومي حساب صوره?
  invoice inv po quote order tracking shipment receipt transaction ref reference code barcode serial sku isbn id
  موديل عداد part model uuid account ticket build timestamp img dsc photos? fato+ra`)

const isRound = ({ digits }: DigitGroup) => /^[1-9]\d*0$/.test(digits)
const isPrice = ({ digits }: DigitGroup) => /^[1-9](?:0|\d{0,4}[05]0)$/.test(digits)
const hasMobilePrefixGroup = ({ groups }: PhoneCandidate) =>
  MOBILE_PREFIX.test(groups[0]?.digits ?? "")
const hasQuantity = ({ groups }: PhoneCandidate) => groups.some((group) => group.isQuantity)
const hasExitCode = ({ digits, precedingText }: PhoneCandidate) =>
  digits.startsWith("00") ||
  (/(?:\+|plus|زايد|بلس)[\s(]?$/.test(precedingText) && !ADDITION_SIGN.test(precedingText))

const hasOnlySeparators = ({ groups }: PhoneCandidate) =>
  groups.slice(1).every(({ gap }) => gap === "separator")

/** Returns the digits with a space for each gap of words: «01 فبراير 2027» gives "01 2027". */
const getSpacedDigits = ({ groups }: PhoneCandidate) =>
  groups
    .map(({ digits, gap }, index) => (index === 0 || gap === "separator" ? digits : ` ${digits}`))
    .join("")

/** Lists and ranges of prices end in zeros: "1000 1200 1500". */
const isRoundList = ({ groups }: PhoneCandidate) =>
  groups.length > 1 && groups.slice(1).every(isRound)

/** Years, pages and sizes rise in small steps: "2011 2012 2015". */
const isSeries = ({ groups }: PhoneCandidate) => {
  const values = groups.map(({ digits }) => Number(digits))
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0))
  return steps.length > 1 && steps.every((step) => step > 0 && step <= MAX_SERIES_STEP)
}

/** The conditions for every form that is less distinctive than a whole mobile number. */
const hasNoOtherReading = (candidate: PhoneCandidate) =>
  hasOnlySeparators(candidate) &&
  !isSeries(candidate) &&
  !hasQuantity(candidate) &&
  (PHONE_CUE.test(candidate.precedingText) || !REFERENCE_CUE.test(candidate.precedingText))

/** A whole mobile number is accepted unless it is plainly a date or a label followed by prices. */
const isMobileNumber = (candidate: PhoneCandidate) => {
  const { digits, groups } = candidate
  if (!MOBILE_NUMBER.test(digits) || /^01 20[2-4]\d /.test(getSpacedDigits(candidate))) return false
  if (hasOnlySeparators(candidate) && hasExitCode(candidate)) return true
  if (hasOnlySeparators(candidate) && hasMobilePrefixGroup(candidate))
    return !(hasQuantity(candidate) && groups.slice(-1).every(isPrice))
  return !hasQuantity(candidate) && !(groups.length > 1 && groups.slice(1).every(isPrice))
}

const matchInternationalNumber =
  (isPhoneNumber: (e164: string) => boolean) => (candidate: PhoneCandidate) => {
    const { digits, groups } = candidate

    return (
      hasExitCode(candidate) &&
      /^(?:00)?[1-9]\d{9,13}$/.test(digits) &&
      hasOnlySeparators(candidate) &&
      !groups.every((group) => group.isQuantity || (isRound(group) && group.digits.length <= 6)) &&
      isPhoneNumber(`+${digits.replace(/^00/, "")}`)
    )
  }

/** Number words give only an approximate length: «تلاته وعشرين» reads as 3 and 20. */
const isSpelledNumber = (candidate: PhoneCandidate) => {
  const { digits, groups } = candidate
  const spelledCount = groups.filter((group) => group.isSpelled).length
  const hasTrailingNumber = !groups.at(-1)?.isSpelled && digits.length > MOBILE_DIGIT_COUNT
  if (spelledCount === 0 || hasTrailingNumber) return false
  if (hasQuantity(candidate) || isRoundList(candidate)) return false
  // One of the words may be misspelled.
  if (!hasOnlySeparators(candidate))
    return (
      spelledCount >= MIN_PARTIAL_DIGIT_COUNT &&
      digits.length < MOBILE_DIGIT_COUNT &&
      /^01\d* \d+$/.test(getSpacedDigits(candidate))
    )
  if (MOBILE_PREFIX.test(digits)) return digits.length >= MIN_PARTIAL_DIGIT_COUNT
  return /^0\d{8}/.test(digits) || (spelledCount >= 8 && !"12345678910".includes(digits))
}

/** No amount starts with zero, so this covers landlines, Gulf numbers and incomplete mobiles. */
const isZeroPrefixedNumber = (candidate: PhoneCandidate) => {
  const { digits, groups } = candidate
  const minDigitCount = hasMobilePrefixGroup(candidate) ? MIN_PARTIAL_DIGIT_COUNT : 9
  const hasAreaCode = groups[0]?.digits !== "0" || groups.length === digits.length
  return (
    /^0[1-9]/.test(digits) &&
    hasAreaCode &&
    digits.length >= minDigitCount &&
    (digits.length <= MOBILE_DIGIT_COUNT + 1 || groups.length === 1) &&
    hasNoOtherReading(candidate)
  )
}

const isLandlineNumber = (candidate: PhoneCandidate) =>
  /^0(?:3\d{7}|[24-9]\d{8})$/.test(candidate.digits) && isZeroPrefixedNumber(candidate)

const isMobileNumberWithoutZero = (candidate: PhoneCandidate) => {
  const { digits, groups } = candidate
  if (!UNPREFIXED_MOBILE_NUMBER.test(digits) || /0{7}$/.test(digits)) return false
  if (groups.length === 1 && digits.startsWith("20")) return true
  const groupLengths = groups.map((group) => group.digits.length).join()
  return (
    MOBILE_GROUP_LENGTHS.test(groupLengths) &&
    !(groups.length > 2 && isRoundList(candidate)) &&
    hasNoOtherReading(candidate)
  )
}

/** Arab countries east of Egypt have the codes 961 to 974. */
const isGulfNumberWithoutPlus = (candidate: PhoneCandidate) =>
  /^9[67]\d{9,10}$/.test(candidate.digits) &&
  hasNoOtherReading(candidate) &&
  isValidPhoneNumber(`+${candidate.digits}`)

const isReversedMobileNumber = (candidate: PhoneCandidate) =>
  [1, MOBILE_DIGIT_COUNT].includes(candidate.groups.length) &&
  /^\d{8}[0125]10$/.test(candidate.digits) &&
  hasNoOtherReading(candidate)

/** Right-to-left text shows spaced groups in reverse, so some people type the last group first. */
const isMobileNumberInReversedGroups = (candidate: PhoneCandidate) => {
  const groups = [...candidate.groups].reverse()
  return (
    /^(?:01[0125]|20$)/.test(groups[0]?.digits ?? "") &&
    /^2?01[0125]\d{8}$/.test(groups.map(({ digits }) => digits).join("")) &&
    !candidate.hasAdjacentGroup &&
    !hasQuantity(candidate) &&
    !groups.slice(1).some(isPrice)
  )
}

/** Any long number next to words such as "call me on". */
const isAnnouncedNumber = (candidate: PhoneCandidate) =>
  /^\d{7,13}$/.test(candidate.digits) &&
  !candidate.digits.endsWith("000") &&
  !(
    candidate.groups.length > 1 &&
    candidate.groups.every(({ digits }) => /(?:[05]|99)$/.test(digits))
  ) &&
  (PHONE_CUE.test(candidate.precedingText) || PHONE_CUE_AFTER.test(candidate.followingText)) &&
  hasNoOtherReading(candidate)

/** Rules that know the exact length come first, so that a number next to a phone stays visible. */
export const PHONE_RULES = [
  isMobileNumber,
  matchInternationalNumber(isValidPhoneNumber),
  matchInternationalNumber(isPossiblePhoneNumber),
  isSpelledNumber,
  isLandlineNumber,
  isZeroPrefixedNumber,
  isMobileNumberWithoutZero,
  isGulfNumberWithoutPlus,
  isReversedMobileNumber,
  isMobileNumberInReversedGroups,
  isAnnouncedNumber,
]

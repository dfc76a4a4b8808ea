import {
  DOT,
  FILE_EXTENSION,
  findRanges,
  LETTER,
  NOT_FRAMEWORK,
  MAIL_PROVIDER,
  SPELLED_AT,
  SPELLED_DOT,
  TOP_LEVEL_DOMAIN,
} from "./patterns.ts"

const WORD = String.raw`[a-z\d][\w+-]{0,40}`
const LOCAL_PART = String.raw`(?<![\w.+-])_?${WORD}(?:(?:${DOT}|\sunderscore\s)${WORD}){0,4}`
/** A local part that is no ordinary word, because it holds a dot, an underscore or a number. */
const DISTINCT_LOCAL_PART = String.raw`(?=[a-z][a-z\d]{0,40}(?:[._]\w|\d\d))${LOCAL_PART}`
const SUFFIX = String.raw`(?:${DOT}${TOP_LEVEL_DOMAIN}){1,2}(?!${LETTER})`

const EMAIL_ADDRESS = new RegExp(
  [
    // The lookahead spares file names such as logo@2x.png.
    String.raw`${LOCAL_PART}@(?:${WORD}\.){1,4}(?!${FILE_EXTENSION}\b)[a-z]{2,12}`,
    String.raw`${LOCAL_PART}\s?(?:@|[(\[{]\s?(?:at|@|ات)\s?[)\]}]|\sات\s)\s?${WORD}\s?(?:[.,]\s?${TOP_LEVEL_DOMAIN}\b|${SUFFIX})`,
    // "Look at shop.com" is a sentence, so a bare "at" needs a second sign of an address.
    String.raw`${LOCAL_PART}${SPELLED_AT}${NOT_FRAMEWORK}${WORD}(?=${SPELLED_DOT})${SUFFIX}`,
    String.raw`${DISTINCT_LOCAL_PART}${SPELLED_AT}${NOT_FRAMEWORK}${WORD}${SUFFIX}`,
    String.raw`(?<=(?:mail|ميلي?)(?:\sis|\sme|\sبتاعي)?:?\s)(?!me\s|us\s)${LOCAL_PART}${SPELLED_AT}${WORD}${SUFFIX}`,
    String.raw`(?:${LOCAL_PART}|(?<!${LETTER})${LETTER}{2,20})(?:\s?@\s?|\sات\s)${MAIL_PROVIDER}(?:${SUFFIX})?`,
    String.raw`${LOCAL_PART}(?:${SPELLED_AT}|[#*&])${MAIL_PROVIDER}${SUFFIX}`,
    String.raw`${LOCAL_PART}@instapay`,
    String.raw`${DISTINCT_LOCAL_PART}(?<!\.${FILE_EXTENSION})\s(?:(?:at|on|3ala|3al|علي|ع)\s(?:el\s)?)?${MAIL_PROVIDER}(?:${SUFFIX})?`,
  ].join("|"),
  "g",
)

/** Every address has one of these, and testing for them is much faster than for an address. */
const ADDRESS_SIGN = new RegExp(String.raw`@|(?<!${LETTER})(?:at|ات)(?!${LETTER})|${MAIL_PROVIDER}`)

export const findEmailAddresses = (text: string) =>
  ADDRESS_SIGN.test(text) ? findRanges(text, EMAIL_ADDRESS) : []

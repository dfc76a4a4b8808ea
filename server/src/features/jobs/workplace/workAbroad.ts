import { compileWords, toWordsSource } from "#language/patterns.ts"
import { EGYPT, FOREIGN_PLACES } from "./worldRegions.ts"

/** Normalized text. */
interface Ad {
  title: string
  description: string
}

/** A foreign place that is not listed together with Egypt, as in "Dubai or Cairo". */
const ONLY_FOREIGN_PLACE = `${toWordsSource(FOREIGN_PLACES)}(?![^\\n.]{0,25}(?:egypt|cairo|مصر))`

const compilePlacePattern = (leadIns: string) =>
  new RegExp(`(?:${leadIns}):? (?:في |الي |بدوله |the )?(?:\\p{L}+, )?${ONLY_FOREIGN_PLACE}`, "u")

const STATED_PLACE = compilePlacePattern(
  "للعمل|للسفر|مكان العمل|مقر العمل|(?:position|role|job)(?: is| will be)? (?:based|located) in",
)
const POSSIBLE_PLACE = compilePlacePattern("relocat(?:e|ion) to|locations?")
const TITLE_PLACE = compilePlacePattern("(?<!experienced?|خبره) (?:in|في)")
const TITLE_SUFFIX = new RegExp(`[-–|,،(] ?(?:${FOREIGN_PLACES})[ .)]*$`, "u")
const GULF_PAY = compileWords("\\d ?(?:ريال|درهم|دينار|sar|aed|qar|kwd)|(?:sar|aed|qar|kwd) ?\\d")
const EGYPT_NAME = compileWords(EGYPT)

export const namesEgypt = (normalizedText: string) => EGYPT_NAME.test(normalizedText)

/** Whether the ad says that the work is abroad, as a recruiter's ad filed under Cairo may. */
export const statesWorkAbroad = ({ title, description }: Ad) =>
  STATED_PLACE.test(`${title}\n${description}`) || (TITLE_PLACE.test(title) && !namesEgypt(title))

/** Whether the ad names a country that may be the place of work, or only the market served. */
export const suggestsWorkAbroad = ({ title, description }: Ad) =>
  POSSIBLE_PLACE.test(`${title}\n${description}`) ||
  (TITLE_SUFFIX.test(title) && !namesEgypt(title))

export const paysInGulfCurrency = ({ description }: Ad) => GULF_PAY.test(description)

import type { Eligibility } from "@sekka/contract"
import { partition } from "es-toolkit"
import { compileWords, normalizeText, toWordsSource } from "#language/patterns.ts"
import { EGYPT, FOREIGN_AREAS, FOREIGN_PLACES, REGIONS_WITH_EGYPT } from "./worldRegions.ts"

export interface EligibilityFacts {
  location: string
  /** The title and the description. */
  adText: string
  isInEgypt: boolean
  /** Whether the ad names a foreign place that its location does not. */
  mayBeAbroad?: boolean
  isRemote: boolean
}

const FOREIGN_AREA = compileWords(FOREIGN_AREAS)
const FOREIGN_PLACE = compileWords(FOREIGN_PLACES)
/** The code of a state or country: "Dallas, TX". */
const FOREIGN_CODE = /, ?(?!eg)[a-z]{2}$/
const AREA_WITH_EGYPT = compileWords(`${EGYPT}|${REGIONS_WITH_EGYPT}`)

const REMOTE_WORK =
  "remote(?:ly)?(?:[ -](?:role|position|job|opportunity|work|working|first))?[ ,:(/–-]+"

/** Each of these is followed by where an applicant has to live or be allowed to work. */
const RESIDENCE_LEAD_INS = [
  "(?:must|need to|needs to|have to|required to|should)(?: \\p{L}+){0,3}[ -](?:based|located|reside|residing|live|citizen|living|resident|within)",
  "(?:candidates?|applicants?|developers?|engineers?|someone|those|you are|you're)(?: \\p{L}+){0,2} (?:based|located|residing|living|reside) (?:in|within)",
  "(?:authori[sz]ed|authori[sz]ation|eligible|eligibility|right|permit|able) to (?:legally )?work",
  "(?:open|available|limited|restricted) (?:only )?to (?:\\p{L}+ )?(?:candidates|applicants|residents|citizens|people|individuals|anyone|those)",
  "only (?:consider|accept|hir)\\p{L}*",
  "(?:be|being) an? (?:legal |permanent )?(?:resident|citizen)",
  "citizens? (?:and|or) (?:permanent )?residents?",
  "anywhere (?:in|within|across)",
  `${REMOTE_WORK}(?:(?:based )?(?:in|within|from|across)|(?:open|available) to)`,
  "(?:role|position|job) (?:is|will be) (?:based|located)",
  "(?:يعيش|مقيم|مقيمه|مقيمين|متواجد|الاقامه|التواجد) (?:في|داخل)",
]
const RESIDENCE_RULE = new RegExp(
  [
    `${toWordsSource(RESIDENCE_LEAD_INS.join("|"))}[^\\n.;]{0,70}`,
    toWordsSource(`(?:${FOREIGN_AREAS})[ -]only`),
    toWordsSource("(?:usa|uk|eu|canada|europe|latam)(?:[ -]based)?[ ,/–-]+remote"),
    `${REMOTE_WORK}${toWordsSource(FOREIGN_AREAS)}[^\\n.;]{0,40}`,
    `location ?(?::|- ) ?[^\\n.;]{0,40}`,
    `[\\p{L} /]{2,24}[ -](?:based (?:candidates|applicants|only|role|position)|(?:residents|citizens|nationals|candidates) only|citizenship (?:is )?required|work authori[sz]ation)`,
  ].join("|"),
  "gu",
)
/** "A Europe time zone" is not a place, and may include Egypt. */
const NAMED_TIME_ZONE = /\p{L}+ (?:time ?zone|(?:working |business )?hours)/gu
const NORTH_AMERICAN_ZONE =
  /(?:resid|located|based|liv).*\b(?:pacific|mountain|eastern|[ecmp]st)\b(?! euro)/

/** What a remote ad's location says when it names no place. */
const NOT_A_PLACE =
  /^$|remote|home|flexible|virtual|online|multiple|various|n\/a|zone|\b(?:[ce]et|utc|gmt)\b|\p{Script=Arabic}/u
const EGYPT_MENTION = /egypt|\begp\b|\p{Script=Arabic}/u

const OPEN_TO_THE_WORLD =
  /anywhere in the world|work from anywhere(?! (?:in|within))|(?:hire|hiring|candidates|applicants|remote)\W+(?:\p{L}+ ){0,3}(?:globally|worldwide|any country)/u

/** Terms of employment that only a resident of the United States or Canada can be offered. */
const NORTH_AMERICAN_PAYROLL =
  /401 ?\(?k|403 ?\(?b|\b(?:w-?2|flsa|hsa|rrsp)\b|e-verify|security clearance|(?:following|these) states|(?:all|following) usa locations|medical, dental/

/** Boards of remote jobs also carry ads that ask for days in an office. */
const OFFICE_ATTENDANCE =
  /\(hybrid\)|(?<!remote\W+(?:or )?)hybrid (?:role|position|schedule)|days? (?:a|per) week (?:on[ -]?site|(?:in|at) [^\n.]{0,25}office)|(?:located|based) in our [^\n.]{0,30}office/

/** Lower case would turn the country into the pronoun, and its full stops would end a sentence. */
const normalizeCountryNames = (text: string) =>
  normalizeText(text.replace(/\bU\.?S\b(?:\.?A\b)?\.?/g, "USA")).text

const isAbroad = (location: string) => FOREIGN_PLACE.test(location) || FOREIGN_CODE.test(location)

export const isForeignLocation = (location: string) => isAbroad(normalizeCountryNames(location))

/** Applies what the ad says about where applicants must live. Returns null if it says nothing. */
const judgeResidenceRules = (adText: string): Eligibility | null => {
  const statements = adText.match(RESIDENCE_RULE) ?? []
  if (statements.some((statement) => NORTH_AMERICAN_ZONE.test(statement))) return "ineligible"
  const rules = statements.map((statement) => statement.replace(NAMED_TIME_ZONE, ""))
  const [openRules, otherRules] = partition(rules, (rule) => AREA_WITH_EGYPT.test(rule))
  if (otherRules.some((rule) => FOREIGN_PLACE.test(rule))) return "ineligible"
  return openRules.length > 0 ? "eligible" : null
}

/** "Riyadh, Saudi Arabia" is where the employer is; "Canada, USA" is where applicants must be. */
const isOfficeAddress = (location: string) => {
  const [city = "", country = "", ...otherParts] = location.split(/\s*,\s*/)
  const isCity = !FOREIGN_AREA.test(city) && !city.includes("remote")
  return isCity && FOREIGN_AREA.test(country) && otherParts.length === 0
}

const judgeRemoteJob = (location: string, adText: string): Eligibility => {
  const statedEligibility = judgeResidenceRules(adText)
  if (statedEligibility === "ineligible") return statedEligibility
  if (AREA_WITH_EGYPT.test(location)) return "eligible"

  const isOpen = statedEligibility === "eligible" || OPEN_TO_THE_WORLD.test(adText)
  if (isAbroad(location) && !isOfficeAddress(location)) return "ineligible"
  if (isOpen) return "eligible"
  if (NORTH_AMERICAN_PAYROLL.test(adText)) return "ineligible"
  // An office, or a town that the gazetteer lacks, is abroad if the ad has no trace of Egypt.
  const namesUnknownTown = !NOT_A_PLACE.test(location) && !isOfficeAddress(location)
  const isTiedToPlace = namesUnknownTown || OFFICE_ATTENDANCE.test(adText)
  return isTiedToPlace && !EGYPT_MENTION.test(adText) ? "ineligible" : "unclear"
}

/** Decides whether someone who lives in Egypt can take a job. */
export const judgeEligibility = (facts: EligibilityFacts): Eligibility => {
  if (facts.isInEgypt) return facts.mayBeAbroad && !facts.isRemote ? "unclear" : "eligible"
  const location = normalizeCountryNames(facts.location)
  const adText = normalizeCountryNames(facts.adText)
  if (facts.mayBeAbroad && !AREA_WITH_EGYPT.test(location)) return "ineligible"
  if (facts.isRemote) return judgeRemoteJob(location, adText)
  if (isAbroad(location)) return "ineligible"
  return judgeResidenceRules(adText) ?? "unclear"
}

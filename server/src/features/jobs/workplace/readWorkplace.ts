import type { Eligibility, GovernorateId } from "@sekka/contract"
import { mapValues, uniq } from "es-toolkit"
import { findPlaces, readLocationField, type Place } from "#language/index.ts"
import { compileWords, normalizeText } from "#language/patterns.ts"
import { isForeignLocation, judgeEligibility } from "./judgeEligibility.ts"
import {
  namesEgypt,
  paysInGulfCurrency,
  statesWorkAbroad,
  suggestsWorkAbroad,
} from "./workAbroad.ts"

export interface WorkplaceText {
  title: string
  description: string
  /** The source's location field. Without one, places are read from the ad itself. */
  location?: string | null
  /** The source's own statement, if it makes one. */
  arrangement?: "remote" | "hybrid" | "on_site" | null
}

export interface Workplace {
  city: GovernorateId | null
  otherCities: GovernorateId[]
  townId: string | null
  remote: boolean
  eligibility: Eligibility
}

const OUTSIDE_EGYPT = /outside egypt|abroad|overseas|خارج مصر/
/** A site that lists every governorate files foreign towns under "Other". */
const UNLISTED_REGION = /[,،] ?(?:other|اخري)$/
const REMOTE_LABEL = compileWords(
  "remote(?! sensing| sites?| areas?)|remotely|anywhere|worldwide|work from home|wfh|عن بعد|من المنزل|من البيت|ريموت",
)
const REMOTE_STATEMENT = compileWords(
  "(?<!not (?:an? )?)(?:(?:fully|100%) remote|remote (?:position|role|job|opportunity)|^remote(?! \\p{L})|(?:location|workplace|work (?:type|mode|model)) ?: ?remote|(?:عمل|شغل) (?:عن بعد|من المنزل|من البيت|اونلاين|ريموت))",
  "m",
)

/** Only the end of an address names its country: «ميدان لبنان، الجيزة» is in Egypt. */
const isForeignAddress = (location: string) => {
  const { text } = normalizeText(location)
  const lastPart = location.slice(Math.max(0, location.search(/[,،][^,،]*$/)))
  if (OUTSIDE_EGYPT.test(text)) return true
  if (namesEgypt(text)) return false
  return UNLISTED_REGION.test(text)
    ? readLocationField(location).length === 0
    : isForeignLocation(lastPart)
}

const findEgyptianPlaces = (location: string, adText: string): Place[] =>
  location === "" ? findPlaces(adText, "prose") : readLocationField(location)

/** Reads where a job is done, and whether someone in Egypt can take it. */
export const readWorkplace = (text: WorkplaceText): Workplace => {
  const location = text.location?.trim() ?? ""
  const adText = `${text.title}\n${text.description}`
  const ad = mapValues(
    { title: text.title, description: text.description, location },
    (value) => normalizeText(value).text,
  )
  const remote = text.arrangement
    ? text.arrangement === "remote"
    : REMOTE_LABEL.test(`${ad.location}\n${ad.title}`) || REMOTE_STATEMENT.test(ad.description)

  const hasForeignAddress = isForeignAddress(location)
  const mayBeAbroad = !hasForeignAddress && suggestsWorkAbroad(ad)
  const isUnlocatedAbroad = location === "" && (mayBeAbroad || paysInGulfCurrency(ad))
  if (!remote && (hasForeignAddress || isUnlocatedAbroad || statesWorkAbroad(ad))) {
    return { city: null, otherCities: [], townId: null, remote, eligibility: "ineligible" }
  }

  const places = hasForeignAddress ? [] : findEgyptianPlaces(location, adText)
  const [city = null, ...otherCities] = uniq(places.map((place) => place.governorateId))
  const isInEgypt =
    !hasForeignAddress &&
    (city !== null || namesEgypt(ad.location || `${ad.title}\n${ad.description}`))
  return {
    city,
    otherCities,
    townId: places.find((place) => place.townId)?.townId ?? null,
    remote,
    eligibility: judgeEligibility({ location, adText, isInEgypt, mayBeAbroad, isRemote: remote }),
  }
}

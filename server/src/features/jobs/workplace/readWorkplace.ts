import type { Eligibility, GovernorateId } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { findPlaces, readLocationField, type Place } from "#language/index.ts"
import { compileWords, normalizeText } from "#language/patterns.ts"
import { isForeignLocation, judgeEligibility } from "./judgeEligibility.ts"
import { EGYPT } from "./worldRegions.ts"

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

const EGYPT_NAME = compileWords(EGYPT)
const REMOTE_LABEL = compileWords(
  "remote(?! sensing| sites?| areas?)|remotely|anywhere|worldwide|work from home|wfh|عن بعد|من المنزل|من البيت|ريموت",
)
const REMOTE_STATEMENT = compileWords(
  "(?<!not (?:an? )?)(?:(?:fully|100%) remote|remote (?:position|role|job|opportunity)|^remote(?! \\p{L})|(?:location|workplace|work (?:type|mode|model)) ?: ?remote|(?:عمل|شغل) (?:عن بعد|من المنزل|من البيت|اونلاين|ريموت))",
  "m",
)

const isRemoteJob = ({ title, description, location, arrangement }: WorkplaceText) =>
  arrangement
    ? arrangement === "remote"
    : REMOTE_LABEL.test(normalizeText(`${location ?? ""}\n${title}`).text) ||
      REMOTE_STATEMENT.test(normalizeText(description).text)

const findEgyptianPlaces = (location: string, adText: string, namesEgypt: boolean): Place[] => {
  if (location === "") return findPlaces(adText, "prose")
  return !namesEgypt && isForeignLocation(location) ? [] : readLocationField(location)
}

/** Reads where a job is done, and whether someone in Egypt can take it. */
export const readWorkplace = (text: WorkplaceText): Workplace => {
  const location = text.location?.trim() ?? ""
  const adText = `${text.title}\n${text.description}`
  const namesEgypt = EGYPT_NAME.test(normalizeText(location || adText).text)
  const places = findEgyptianPlaces(location, adText, namesEgypt)
  const [city = null, ...otherCities] = uniq(places.map((place) => place.governorateId))
  const remote = isRemoteJob(text)
  const isInEgypt = namesEgypt || city !== null
  return {
    city,
    otherCities,
    townId: places.find((place) => place.townId)?.townId ?? null,
    remote,
    eligibility: judgeEligibility({ location, adText, isInEgypt, isRemote: remote }),
  }
}

import type { Eligibility, GovernorateId } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { findPlaces, readLocationField, type Place } from "#language/index.ts"
import { compileWords, normalizeText, toWordsSource } from "#language/patterns.ts"
import { isForeignLocation, judgeEligibility } from "./judgeEligibility.ts"
import { EGYPT, FOREIGN_PLACES } from "./worldRegions.ts"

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

const WORK_ABROAD = new RegExp(
  `(?:للعمل|للسفر|مكان العمل|مقر العمل|relocate|relocation|location):? (?:في |الي |بدوله |to )?(?:\\p{L}+, )?${toWordsSource(FOREIGN_PLACES)}`,
  "u",
)

const namesEgypt = (text: string) => EGYPT_NAME.test(normalizeText(text).text)

const isRemoteJob = ({ title, description, location, arrangement }: WorkplaceText) =>
  arrangement
    ? arrangement === "remote"
    : REMOTE_LABEL.test(normalizeText(`${location ?? ""}\n${title}`).text) ||
      REMOTE_STATEMENT.test(normalizeText(description).text)

/** Only the end of an address names its country: «ميدان لبنان، الجيزة» is in Egypt. */
const isAbroad = (location: string, adText: string) => {
  if (location === "") return WORK_ABROAD.test(normalizeText(adText).text)
  const lastPart = location.slice(Math.max(0, location.search(/[,،][^,،]*$/)))
  return !namesEgypt(location) && isForeignLocation(lastPart)
}

const findEgyptianPlaces = (location: string, adText: string): Place[] =>
  location === "" ? findPlaces(adText, "prose") : readLocationField(location)

/** Reads where a job is done, and whether someone in Egypt can take it. */
export const readWorkplace = (text: WorkplaceText): Workplace => {
  const location = text.location?.trim() ?? ""
  const adText = `${text.title}\n${text.description}`
  const isForeign = isAbroad(location, adText)
  const places = isForeign ? [] : findEgyptianPlaces(location, adText)
  const [city = null, ...otherCities] = uniq(places.map((place) => place.governorateId))
  const remote = isRemoteJob(text)
  const isInEgypt = !isForeign && (city !== null || namesEgypt(location || adText))
  return {
    city,
    otherCities,
    townId: places.find((place) => place.townId)?.townId ?? null,
    remote,
    eligibility:
      isForeign && !remote
        ? "ineligible"
        : judgeEligibility({ location, adText, isInEgypt, isRemote: remote }),
  }
}

import { isPlainObject, uniq } from "es-toolkit"
import { createFieldReader, type FieldReader, listTexts } from "./fieldReader.ts"
import { toSingleLine } from "./plainText.ts"

const ADDRESS_PARTS = ["district", "city", "region", "country"] as const
const COUNTRY_CODE = /^[A-Z]{2}$/
const MAX_DEPTH = 4

const countryNames = new Intl.DisplayNames("en", { type: "region" })

const expandCountryCode = (text: string) =>
  COUNTRY_CODE.test(text) ? (countryNames.of(text) ?? text) : text

/** Lists one address for each place, following nesting such as jobLocation.address. */
const listAddresses = ({ getValues, getTexts }: FieldReader, depth = 0): string[] => {
  const places = getValues("location").flatMap((value) => {
    const isNested = isPlainObject(value) && depth < MAX_DEPTH
    const addresses = isNested ? listAddresses(createFieldReader(value), depth + 1) : []
    return addresses.length > 0 ? addresses : listTexts(value)
  })
  const place = uniq(places).join("; ")
  const parts = ADDRESS_PARTS.flatMap((part) =>
    part === "country" ? getTexts(part).map(expandCountryCode) : getTexts(part),
  )
  const address = [place, ...uniq(parts).filter((part) => !place.includes(part))].filter(Boolean)
  return address.length > 0 ? [address.join(", ")] : []
}

/** Returns where the job is as one text: "Maadi, Cairo, Egypt; Alexandria, Egypt". */
export const readLocation = (reader: FieldReader) => {
  const address = reader.hasField("title") ? reader.getTexts("titleOrAddress") : []
  const applicantLocations = reader.getTexts("applicantLocation").map(expandCountryCode)
  const location = [...listAddresses(reader), ...address].join(", ")
  const extraLocations = applicantLocations.filter((name) => !location.includes(name))
  return toSingleLine([location, ...extraLocations].filter(Boolean).join("; ")) || null
}

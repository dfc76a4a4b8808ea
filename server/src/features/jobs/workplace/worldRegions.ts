import { escapeRegExp } from "es-toolkit"
import { splitPhrases } from "#language/index.ts"
import { normalizeText } from "#language/patterns.ts"

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"]
const FOREIGN_COUNTRY_CODES = LETTERS.flatMap((first) =>
  LETTERS.map((second) => first + second),
).filter((code) => code !== "EG")

const listCountryNames = (locale: string) => {
  const names = new Intl.DisplayNames(locale, { type: "region", fallback: "none" })
  return FOREIGN_COUNTRY_CODES.flatMap((code) => names.of(code) ?? [])
}

const OTHER_AREA_NAMES = splitPhrases(`usa, u.s, u.s.a, america, americas, latam, uk, england,
  scotland, britain, eu, eea, europe, dach, nordics, asia, apac, oceania, gcc, ksa, saudi, uae,
  emirates, turkey, czech republic, hong kong, korea,
  السعودية, الإمارات, الخليج, أمريكا, أوروبا, بريطانيا`)

const STATE_AND_CITY_NAMES = splitPhrases(`
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, hawaii,
  idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts,
  michigan, minnesota, mississippi, missouri, montana, nebraska, nevada, new hampshire, new york,
  carolina, dakota, ohio, oklahoma, oregon, pennsylvania, rhode island, tennessee, texas, utah,
  vermont, virginia, washington, wisconsin, wyoming, ontario, quebec, british columbia,
  san francisco, los angeles, san diego, seattle, chicago, boston, austin, dallas, houston, atlanta,
  denver, miami, philadelphia, toronto, vancouver, montreal, london, manchester, dublin, paris,
  berlin, munich, amsterdam, madrid, barcelona, lisbon, warsaw, kyiv, istanbul, sydney, melbourne,
  mumbai, delhi, bangalore, manila, tokyo, riyadh, jeddah, dammam, khobar, makkah, mecca, dubai,
  abu dhabi, sharjah, doha, manama, muscat, amman, beirut, baghdad, erbil, tripoli,
  الرياض, جدة, الدمام, مكة المكرمة,
  المدينة المنورة, المنطقة الشرقية, القصيم, عسير, تبوك, حائل, جازان, نجران, الباحة, الجوف,
  الحدود الشمالية, دبي, أبوظبي, أبو ظبي, الشارقة, الدوحة, المنامة, مسقط, بيروت, بغداد, طرابلس`)

const toAlternatives = (names: string[]) =>
  names.map((name) => escapeRegExp(normalizeText(name).text)).join("|")

// Each export is the alternatives of a regular expression for normalized text.

/** Countries, and groups of countries that do not include Egypt. */
export const FOREIGN_AREAS = toAlternatives([
  ...listCountryNames("en"),
  ...listCountryNames("ar"),
  ...OTHER_AREA_NAMES,
])

export const FOREIGN_PLACES = `${FOREIGN_AREAS}|${toAlternatives(STATE_AND_CITY_NAMES)}`

export const EGYPT = "egypt|egy?|مصر"

export const REGIONS_WITH_EGYPT =
  "anywhere(?! (?:in|within|across) (?!the (?:world|globe)))|world ?wide|global(?:ly)?|international|emea|mena|middle east|(?<!south )africa|اي مكان|الشرق الاوسط|الوطن العربي"

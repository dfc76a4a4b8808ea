import {
  GAZETTEER,
  GOVERNORATE_IDS,
  GOVERNORATE_NAMES,
  toLatinDigits,
  type GovernorateId,
  type LocalizedText,
} from "@sekka/contract"

interface GovernorateMatch {
  id: GovernorateId
  /** Set when the query matched one of the governorate's towns rather than its own name. */
  town?: LocalizedText
}

/** Drops what people spell inconsistently: case, hamzas, diacritics, endings and the article. */
const normalizePlaceName = (name: string) =>
  toLatinDigits(name)
    .toLowerCase()
    .replace(/[\u064B-\u065F\u0640']/g, "")
    .replace(/[أإآ]/g, "ا")
    .replace(/ة/g, "ه")
    .replace(/ى/g, "ي")
    .replace(/[\s-]+/g, " ")
    .trim()
    .replace(/(^| )(ال|[ae]l )/g, "$1")

const buildPlaceIndex = () =>
  GOVERNORATE_IDS.flatMap((id) => {
    const { aliases, towns } = GAZETTEER[id]
    const { en, ar } = GOVERNORATE_NAMES[id]
    return [
      { id, town: undefined, names: [en, ar, ...aliases].map(normalizePlaceName) },
      ...towns.map((town) => ({
        id,
        town,
        names: [town.en, town.ar, ...(town.aliases ?? [])].map(normalizePlaceName),
      })),
    ]
  })

let placeIndex: ReturnType<typeof buildPlaceIndex> | undefined

const scoreName = (name: string, query: string) => {
  if (name === query) return 3
  if (name.startsWith(query)) return 2
  return name.includes(` ${query}`) ? 1 : 0
}

/** Returns each governorate whose name or town matches `text`, best first; all of them for "". */
export const searchGovernorates = (text: string): GovernorateMatch[] => {
  const query = normalizePlaceName(text)
  if (query === "") return GOVERNORATE_IDS.map((id) => ({ id }))

  placeIndex ??= buildPlaceIndex()
  return placeIndex
    .map(({ id, town, names }) => ({
      id,
      town,
      score: Math.max(...names.map((name) => scoreName(name, query))),
    }))
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score || Number(Boolean(first.town)) - Number(Boolean(second.town)),
    )
    .filter((match, index, matches) => matches.findIndex(({ id }) => id === match.id) === index)
    .map(({ id, town }) => ({ id, town }))
}

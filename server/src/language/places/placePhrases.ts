import { GAZETTEER, GOVERNORATE_IDS, GOVERNORATE_NAMES, type GovernorateId } from "@sekka/contract"
import type { PhraseEntry } from "../matching/phraseMatcher.ts"
import { TOWNS } from "./geography.ts"

export interface Place {
  governorateId: GovernorateId
  townId: string | null
}

const toEntries = (phrases: string[], value: Place) =>
  phrases.map((phrase) => ({ phrase, value, isName: true }))

/** Governorates come first, so that a name shared with the capital town means the governorate. */
export const PLACE_PHRASES: PhraseEntry<Place>[] = [
  ...GOVERNORATE_IDS.flatMap((governorateId) => {
    const { en, ar } = GOVERNORATE_NAMES[governorateId]
    return toEntries([en, ar, ...GAZETTEER[governorateId].aliases], { governorateId, townId: null })
  }),
  ...TOWNS.flatMap(({ id, name, aliases, governorateId }) =>
    toEntries([name.en, name.ar, ...aliases], { governorateId, townId: id }),
  ),
]

const TOWN_QUALIFIER = /^(حي|مدينة|مركز|شارع|منطقة) | (City|Street)$|(?<=Downtown) Cairo$/

/** «المهندسين» for «حي المهندسين». These are ordinary words too, so they need a context. */
export const BARE_TOWN_PHRASES = PLACE_PHRASES.filter(({ phrase }) =>
  TOWN_QUALIFIER.test(phrase),
).map((entry) => ({ ...entry, phrase: entry.phrase.replace(TOWN_QUALIFIER, "") }))

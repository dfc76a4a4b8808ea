import { GAZETTEER, GOVERNORATE_IDS, type GovernorateId, type LocalizedText } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { createMultiIndex } from "../matching/multiIndex.ts"

export interface TownEntry {
  id: string
  name: LocalizedText
  governorateId: GovernorateId
  aliases: string[]
  listedNearIds: string[]
}

export const TOWNS: readonly TownEntry[] = GOVERNORATE_IDS.flatMap((governorateId) =>
  GAZETTEER[governorateId].towns.map(({ id, en, ar, aliases = [], near = [] }) => ({
    id,
    name: { en, ar },
    governorateId,
    aliases,
    listedNearIds: near,
  })),
)

const townsById = new Map(TOWNS.map((town) => [town.id, town]))
const getTownsListingAsNear = createMultiIndex(TOWNS, (town) => town.listedNearIds)

export const getTown = (townId: string) => townsById.get(townId)

/** Returns the towns within an ordinary daily commute. */
export const getNearbyTownIds = (townId: string) =>
  uniq([
    ...(getTown(townId)?.listedNearIds ?? []),
    ...getTownsListingAsNear(townId).map((town) => town.id),
  ])

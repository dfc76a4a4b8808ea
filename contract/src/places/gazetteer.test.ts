import { describe, expect, it } from "vitest"
import { GAZETTEER } from "./gazetteer.ts"
import { GOVERNORATE_IDS, GOVERNORATE_NAMES } from "./governorates.ts"

const governorates = GOVERNORATE_IDS.map((id) => ({
  id,
  ...GOVERNORATE_NAMES[id],
  ...GAZETTEER[id],
}))
const towns = governorates.flatMap((governorate) => governorate.towns)
const places = [...governorates, ...towns]
const nearPairs = towns.flatMap(({ id, near = [] }) => near.map((targetId) => ({ id, targetId })))
const neighborPairs = governorates.flatMap(({ id, neighbors }) =>
  neighbors.map((targetId) => ({ id, targetId })),
)

const findDuplicates = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index)

/** Removes differences of case, article, hamza and final letter, which do not distinguish places. */
const normalizeName = (name: string) =>
  name
    .toLowerCase()
    .replace(/[أإآ]/g, "ا")
    .replace(/ة/g, "ه")
    .replace(/ى/g, "ي")
    .replace(/(^| )(ال|[ae]l )/g, "$1")

describe("GAZETTEER", () => {
  it("has an entry for each of the 27 governorates", () => {
    expect(Object.keys(GAZETTEER)).toHaveLength(27)
    expect(new Set(Object.keys(GAZETTEER))).toEqual(new Set(GOVERNORATE_IDS))
  })

  it("lists towns in every governorate", () => {
    expect(governorates.filter((governorate) => governorate.towns.length === 0)).toEqual([])
  })

  it("lists neighbors for every governorate", () => {
    expect(governorates.filter(({ neighbors }) => neighbors.length === 0)).toEqual([])
  })

  it("gives every town and governorate a unique id", () => {
    expect(findDuplicates(places.map(({ id }) => id))).toEqual([])
  })

  it("resolves every neighbor to another governorate", () => {
    const invalidPairs = neighborPairs.filter(
      ({ id, targetId }) => id === targetId || !GOVERNORATE_IDS.includes(targetId),
    )

    expect(invalidPairs).toEqual([])
  })

  it("resolves every near id to another town", () => {
    const townIds = new Set(towns.map(({ id }) => id))
    const invalidPairs = nearPairs.filter(
      ({ id, targetId }) => id === targetId || !townIds.has(targetId),
    )

    expect(invalidPairs).toEqual([])
  })

  it("lists each pair of near towns once", () => {
    const pairKeys = nearPairs.map(({ id, targetId }) => [id, targetId].sort().join(" "))

    expect(findDuplicates(pairKeys)).toEqual([])
  })

  it("uses no name or alias for two places", () => {
    const names = places.flatMap(({ en, ar, aliases = [] }) => [
      ...new Set([en, ar, ...aliases].map(normalizeName)),
    ])

    expect(findDuplicates(names)).toEqual([])
  })
})

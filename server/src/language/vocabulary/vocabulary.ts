import { createHash } from "node:crypto"
import type { Concept } from "@sekka/contract"
import { memoize, uniq } from "es-toolkit"
import { createMultiIndex } from "../matching/multiIndex.ts"
import type { TradeFile } from "./tradeFile.ts"
import { TRADE_FILES } from "./tradeFiles.ts"

export type SkillType = TradeFile["skills"][number]["type"]

export interface VocabularyEntry extends Concept {
  /** The trade whose file lists the entry. A trade's is its own id. */
  tradeId: string
  parentId: string | null
  /** Both names and every alias. */
  phrases: string[]
  ambiguousPhrases: string[]
  /** As listed by this entry; `getRelatedIds` gives both directions. */
  listedRelatedIds: string[]
  /** An occupation's typical skills, most characteristic first. */
  skillIds: string[]
  homonymIds: string[]
  skillType: SkillType | null
  isInPerson: boolean
}

type SourceEntry = Omit<TradeFile, "occupations" | "skills">

const listEntries = (trade: TradeFile): VocabularyEntry[] => {
  const toEntry = (source: SourceEntry, kind: Concept["kind"]): VocabularyEntry => ({
    id: source.id,
    kind,
    name: { en: source.en, ar: source.ar },
    tradeId: trade.id,
    parentId: source.parent ?? null,
    phrases: uniq([source.en, source.ar, ...(source.aliases ?? []), ...(source.ambiguous ?? [])]),
    ambiguousPhrases: source.ambiguous ?? [],
    listedRelatedIds: source.related ?? [],
    skillIds: [],
    homonymIds: [],
    skillType: null,
    isInPerson: false,
  })
  return [
    toEntry(trade, "trade"),
    ...trade.occupations.map((occupation) => ({
      ...toEntry(occupation, "occupation"),
      skillIds: occupation.skills ?? [],
      homonymIds: occupation.homonyms ?? [],
      isInPerson: occupation.inPerson ?? false,
    })),
    ...trade.skills.map((skill) => ({ ...toEntry(skill, "skill"), skillType: skill.type })),
  ]
}

export const VOCABULARY: readonly VocabularyEntry[] = TRADE_FILES.flatMap(listEntries)

/** Changes whenever the vocabulary does, so that stored tags can be recognized as stale. */
export const VOCABULARY_VERSION = createHash("sha256")
  .update(JSON.stringify(TRADE_FILES))
  .digest("hex")
  .slice(0, 12)

const entriesById = new Map(VOCABULARY.map((entry) => [entry.id, entry]))

export const getConcept = (id: string) => entriesById.get(id)

export const isOccupation = (id: string) => getConcept(id)?.kind === "occupation"

export const isSkill = (id: string) => getConcept(id)?.kind === "skill"

export const getTradeId = (id: string) => getConcept(id)?.tradeId ?? null

const getEntryAncestorIds = memoize(({ parentId, kind, tradeId }: VocabularyEntry) => {
  const parentIds = parentId ? [parentId, ...getAncestorIds(parentId)] : []
  return kind === "occupation" ? uniq([...parentIds, tradeId]) : parentIds
})

/** Returns the broader entries, nearest first. An occupation's last ancestor is its trade. */
export const getAncestorIds = (id: string): readonly string[] => {
  const entry = getConcept(id)
  return entry ? getEntryAncestorIds(entry) : []
}

const createReverseLookup = (getTargetIds: (entry: VocabularyEntry) => readonly string[]) => {
  const getEntries = createMultiIndex(VOCABULARY, getTargetIds)
  return (id: string) => getEntries(id).map((entry) => entry.id)
}

/** Returns the narrower entries at any depth. A trade's descendants are its occupations. */
export const getDescendantIds = createReverseLookup((entry) => getAncestorIds(entry.id))

/** Returns the occupations that list a skill as typical. */
export const getOccupationIdsUsingSkill = createReverseLookup((entry) => entry.skillIds)

const getIdsListingAsRelated = createReverseLookup((entry) => entry.listedRelatedIds)

export const getRelatedIds = (id: string) =>
  uniq([...(getConcept(id)?.listedRelatedIds ?? []), ...getIdsListingAsRelated(id)])

/** Whether `id` is `broaderId` or one of its descendants. */
export const isKindOf = (id: string, broaderId: string) =>
  id === broaderId || getAncestorIds(id).includes(broaderId)

const toConcept = ({ id, kind, name }: VocabularyEntry): Concept => ({ id, kind, name })

/** Converts ids for the wire, leaving out any that the vocabulary lacks. */
export const toConcepts = (ids: readonly string[]) =>
  ids.flatMap((id) => getConcept(id) ?? []).map(toConcept)

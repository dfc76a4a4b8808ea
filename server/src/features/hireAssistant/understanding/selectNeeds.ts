import type { Language } from "@sekka/contract"
import { groupBy, uniq, uniqBy } from "es-toolkit"
import { isInPersonWork } from "#features/freelancers/search/workConcepts.ts"
import { getOccupationIdsUsingSkill, getTradeId, isKindOf } from "#language/index.ts"
import { MAX_NEED_COUNT } from "../hireRequest.ts"
import type { Mention } from "./listMentions.ts"

const MAX_DETAIL_COUNT = 2

const isService = ({ entry }: Mention) => entry.skillType === "service"
const isWork = (mention: Mention) => isService(mention) || mention.entry.kind === "occupation"

/** A detail foreign to the work is a misreading, as the program Maya is of "maya" (water). */
const isDetailOf = ({ entry }: Mention, work: Mention) => {
  if (entry.skillType === "language") return entry.id !== "arabic" && !isInPersonWork(work.entry.id)
  const tradeIds = [entry.id, ...getOccupationIdsUsingSkill(entry.id)].map(getTradeId)
  return entry.skillType === "tool" && tradeIds.includes(work.entry.tradeId)
}

/** The needs come from the mentions that meet the first of these tests that any mention meets. */
const CANDIDATE_TESTS: ((mention: Mention) => boolean)[] = [
  (mention) => mention.role === "requested" && isWork(mention),
  (mention) => mention.role === "requested" && mention.entry.kind === "trade",
  // "Someone for social media designs", «عندي تسريب».
  (mention) => isService(mention) || (mention.role === "purpose" && isWork(mention)),
  (mention) => mention.role !== "self" && mention.entry.skillType !== "soft",
]

const isProvidedBy = (service: Mention, provider: Mention) => {
  const providerId = provider.entry.id
  const isNamedTogether =
    service.segmentIndex === provider.segmentIndex &&
    service.entry.tradeId === provider.entry.tradeId &&
    service.role === "requested"
  return (
    isNamedTogether ||
    getOccupationIdsUsingSkill(service.entry.id).some(
      (id) => isKindOf(id, providerId) || isKindOf(providerId, id),
    )
  )
}

/** English puts the main noun of a compound last, "dentist website"; Arabic puts it first. */
const selectHead = (segment: Mention[], language: Language) =>
  language === "en"
    ? (segment.find((mention) => !mention.isModifier) ?? segment.at(-1))
    : segment[0]

/** Chooses one concept for each distinct piece of work, and the tools or languages named with it. */
export const selectNeeds = (allMentions: Mention[], language: Language) => {
  // "Our NGO" and «الريسبشن» are not asked for, although each is also a word for an occupation.
  const mentions = allMentions.filter(
    (mention) =>
      mention.role !== "excluded" &&
      !(mention.isExisting && mention.role !== "requested" && mention.entry.kind !== "skill"),
  )
  const candidates =
    CANDIDATE_TESTS.map((test) => mentions.filter(test)).find((list) => list.length > 0) ?? []
  const segments = Object.values(groupBy(candidates, (mention) => mention.segmentIndex))
  const heads = segments.flatMap((segment) => selectHead(segment, language) ?? [])

  // "Someone who knows Excel and Power BI" is one person.
  const needs = (heads.some(isWork) ? heads : heads.slice(0, 1)).map((head, _index, { length }) => {
    // «سباك يصلح الحنفية» is one need, and the service says more than the occupation.
    const service = isService(head)
      ? head
      : mentions.find((mention) => isService(mention) && isProvidedBy(mention, head))
    const details = mentions.filter(
      (mention) =>
        isDetailOf(mention, head) &&
        mention.role !== "self" &&
        mention.entry !== head.entry &&
        (length === 1 || mention.segmentIndex === head.segmentIndex),
    )
    return {
      conceptId: (service ?? head).entry.id,
      span: (service ?? head).span,
      isExplicit:
        head.role === "requested" && isWork(head) && !head.isExisting && !head.isIncidental,
      detailIds: uniq(details.map(({ entry }) => entry.id)).slice(0, MAX_DETAIL_COUNT),
    }
  })
  return uniqBy(needs, (need) => need.conceptId).slice(0, MAX_NEED_COUNT)
}

export type NamedNeed = ReturnType<typeof selectNeeds>[number]

import {
  dateSchema,
  freelancerSortSchema,
  governorateIdSchema,
  localizedTextSchema,
  type LocalizedText,
} from "@sekka/contract"
import { z } from "zod"
import { isInPersonWork } from "#features/freelancers/search/workConcepts.ts"
import { getConcept } from "#language/index.ts"

export const MAX_NEED_COUNT = 3

const budgetSchema = z.object({
  minEgp: z.number(),
  maxEgp: z.number(),
  /** Whether the sum has to cover the request's other needs as well. */
  isShared: z.boolean(),
})
export type Budget = z.infer<typeof budgetSchema>

/** One piece of work that one freelancer would do. */
const needSchema = z.object({
  /** Null for work that the vocabulary does not know. */
  conceptId: z.string().nullable(),
  isGuess: z.boolean(),
  /** Tools and languages that the freelancer should have. */
  detailIds: z.array(z.string()),
  /** Unknown work as the hirer worded it, and the words of it to search profiles for. */
  wording: z.string(),
  keywords: z.array(z.string()),
  /** The message that stated the need. */
  sourceText: z.string(),
  budget: budgetSchema.nullable(),
  /** Set by "cheaper", from the prices last shown. */
  priceCeilingEgp: z.number().nullable(),
  /** Set by "others", from the people shown so far. */
  excludedUserIds: z.array(z.string()),
  lastResults: z.array(z.object({ userId: z.string(), priceEgp: z.number().nullable() })),
})
export type Need = z.infer<typeof needSchema>

/** What a hirer has asked for so far in a thread. */
export const hireRequestSchema = z.object({
  needs: z.array(needSchema),
  /** The business or occasion that the work is for, worded as "for a café". */
  purpose: localizedTextSchema.nullable(),
  place: z.object({ governorateId: governorateIdSchema, townId: z.string().nullable() }).nullable(),
  /** Null leaves it to the kind of work whether the freelancer has to be near. */
  area: z.enum(["local", "anywhere"]).nullable(),
  neededBy: dateSchema.nullable(),
  sort: freelancerSortSchema,
  isTopRatedOnly: z.boolean(),
})
export type HireRequest = z.infer<typeof hireRequestSchema>

export const EMPTY_REQUEST: HireRequest = {
  needs: [],
  purpose: null,
  place: null,
  area: null,
  neededBy: null,
  sort: "match",
  isTopRatedOnly: false,
}

export const createNeed = (
  fields: Pick<Need, "conceptId" | "sourceText"> & Partial<Need>,
): Need => ({
  isGuess: false,
  detailIds: [],
  wording: "",
  keywords: [],
  budget: null,
  priceCeilingEgp: null,
  excludedUserIds: [],
  lastResults: [],
  ...fields,
})

export const getNeedName = ({ conceptId, wording }: Need): LocalizedText =>
  getConcept(conceptId ?? "")?.name ?? { en: wording, ar: wording }

/** Whether the freelancer has to be near: a photographer does, a designer only if asked. */
export const isLocalNeed = ({ conceptId }: Need, { area, place }: HireRequest) => {
  if (area !== null) return area === "local"
  return conceptId === null ? place !== null : isInPersonWork(conceptId)
}

import { uniqBy } from "es-toolkit"
import type { UserRow } from "#features/accounts/tables.ts"
import type { ProfileRow, TermRow } from "../tables.ts"
import { FIT } from "./computeFits.ts"
import { findMatchingService } from "./matchWork.ts"
import { computeScore } from "./ranking.ts"
import { tagProfile } from "./tagProfile.ts"
import {
  EVERYONE_TERM,
  listFullNameTerms,
  listNameTerms,
  listWordTerms,
  REMOTE_TERM,
  toConceptTerm,
} from "./terms.ts"

/** The columns of freelancer_terms that depend on a profile's reviews. */
export const getRatingColumns = (profile: ProfileRow) => ({
  isRated: profile.ratingAverage !== null,
  score: computeScore(profile),
  ratingTenths: Math.round((profile.ratingAverage ?? 0) * 10),
})

/** Computes a profile's work tags, and its index rows if it is published. */
export const buildIndexEntry = (
  profile: ProfileRow,
  { name, city }: Pick<UserRow, "name" | "city">,
  captionsByImageId: Record<string, string>,
) => {
  const { userId, headline, services, rateEgp, isPublished } = profile
  const { workTags, fitByConceptId, worksRemotely } = tagProfile({ ...profile, captionsByImageId })
  if (!isPublished || rateEgp === null) return { workTags, termRows: [] }

  const sharedColumns = { userId, city, ...getRatingColumns(profile) }
  const conceptRows = [...fitByConceptId].map(([conceptId, fit]): TermRow => ({
    ...sharedColumns,
    term: toConceptTerm(conceptId),
    fit,
    priceEgp: findMatchingService({ services, workTags }, [conceptId])?.price_egp ?? rateEgp,
  }))
  const otherRows = [
    EVERYONE_TERM,
    ...(worksRemotely ? [REMOTE_TERM] : []),
    ...listNameTerms(name ?? ""),
    ...listFullNameTerms(name ?? ""),
    ...[headline, ...services.map((service) => service.name)].flatMap(listWordTerms),
  ].map((term): TermRow => ({ ...sharedColumns, term, fit: FIT.stated, priceEgp: rateEgp }))

  return { workTags, termRows: uniqBy([...conceptRows, ...otherRows], (row) => row.term) }
}

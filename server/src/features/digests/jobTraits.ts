import { GOVERNORATE_NAMES, type LocalizedText } from "@sekka/contract"
import { compact } from "es-toolkit"
import { listOccupationIds } from "#features/jobs/tagging/jobTags.ts"
import type { RankableJob } from "#features/search/ranking/rankableJob.ts"
import { toCompanyKey } from "#features/sources/listings/vacancyKey.ts"
import { getTown, LEVEL_LABELS, toConcepts } from "#language/index.ts"
import { computeHash } from "#platform/hashing.ts"

interface Trait {
  id: string
  label: LocalizedText
}

const findOccupationTrait = (job: RankableJob): Trait | undefined => {
  const [occupation] = toConcepts(listOccupationIds(job.tags))
  return occupation && { id: `occupation:${occupation.id}`, label: occupation.name }
}

/** A job posted in the app has no `company`; its hirer can be blocked instead. */
const findEmployerTrait = ({ company }: RankableJob): Trait | undefined => {
  const companyKey = toCompanyKey(company)
  if (!company || !companyKey) return undefined
  return { id: `employer:${computeHash(companyKey)}`, label: { en: company, ar: company } }
}

/** Returns the town, then the governorate. A remote job, or one in several governorates, has none. */
const listPlaceTraits = ({ remote, city, otherCities, townId }: RankableJob): Trait[] => {
  if (remote || city === null || otherCities.length > 0) return []
  const town = townId === null ? undefined : getTown(townId)
  return compact([
    town && { id: `town:${town.id}`, label: town.name },
    { id: `city:${city}`, label: GOVERNORATE_NAMES[city] },
  ])
}

const findLevelTrait = ({ level }: RankableJob): Trait | undefined =>
  level ? { id: `level:${level}`, label: LEVEL_LABELS[level] } : undefined

/** The traits that a user is offered to mute. Of the places, only the narrowest is among them. */
export const listOfferedTraits = (job: RankableJob) =>
  compact([
    findOccupationTrait(job),
    findEmployerTrait(job),
    listPlaceTraits(job)[0],
    findLevelTrait(job),
  ])

/** The ids of every trait that, once muted, keeps the job out of a digest. */
export const listTraitIds = (job: RankableJob) =>
  [...listOfferedTraits(job), ...listPlaceTraits(job).slice(1)].map(({ id }) => id)

/** The ids of the traits by which another job counts as similar to this one. */
export const listSimilarityTraitIds = (job: RankableJob) =>
  compact([findOccupationTrait(job), findEmployerTrait(job)]).map(({ id }) => id)

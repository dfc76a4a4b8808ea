import { GAZETTEER, type GovernorateId, type JobQuery } from "@sekka/contract"
import { getNearbyTownIds, getTown } from "#language/index.ts"
import type { RankableJob } from "./rankableJob.ts"

const TOWN_FIT = { same: 1, nearby: 0.6, unstated: 0.55, sameGovernorate: 0.5 }
const HOME_FIT = { reachable: 1, neighboring: 0.98, distant: 0.92 }

type JobPlace = Pick<RankableJob, "city" | "otherCities" | "townId" | "remote">

export const isInCity = (job: JobPlace, city: GovernorateId) =>
  job.city === city || job.otherCities.includes(city)

const getTownFit = (job: JobPlace, townId: string) => {
  if (job.townId === townId) return TOWN_FIT.same
  if (job.townId && getNearbyTownIds(townId).includes(job.townId)) return TOWN_FIT.nearby
  const city = getTown(townId)?.governorateId
  if (!city || !isInCity(job, city)) return 0
  return job.townId === null ? TOWN_FIT.unstated : TOWN_FIT.sameGovernorate
}

const getHomeFit = (job: JobPlace, homeCity: GovernorateId | null) => {
  if (homeCity === null || job.remote || isInCity(job, homeCity)) return HOME_FIT.reachable
  const isNeighboring = GAZETTEER[homeCity].neighbors.some((city) => isInCity(job, city))
  return isNeighboring ? HOME_FIT.neighboring : HOME_FIT.distant
}

/** A place in the query is a requirement. Without one, the home city is only a preference. */
export const getPlaceFit = (job: JobPlace, query: JobQuery, homeCity: GovernorateId | null) => {
  if (job.remote && query.remote !== null) return query.remote ? 1 : 0
  if (!job.remote && job.city && query.excluded_cities.includes(job.city)) return 0
  const placeFits = [
    ...query.towns.map((townId) => getTownFit(job, townId)),
    ...query.cities.map((city) => Number(isInCity(job, city))),
  ]
  return placeFits.length > 0 || query.remote
    ? Math.max(0, ...placeFits)
    : getHomeFit(job, homeCity)
}

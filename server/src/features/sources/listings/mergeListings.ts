import { max } from "date-fns"
import { sortBy, uniq } from "es-toolkit"
import type { JobInput } from "#features/jobs/writeJobs.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { toJobFields } from "../postings/posting.ts"
import type { Listing } from "../tables.ts"
import { removePlaces } from "./vacancyKey.ts"
import { listCities } from "./vacancyTraits.ts"

/** Builds the one job that shows for all listings of a vacancy: one's text, and everyone's places. */
export const mergeListings = (allListings: Listing[]): JobInput => {
  const openListings = allListings.filter(({ isOpen }) => isOpen)
  const listings = sortBy(openListings.length > 0 ? openListings : allListings, [
    "isDuplicate",
    "key",
  ])
  const { jobId, posting, postedAt, isOpen, traits } = getOnlyRow(listings)

  const workplaces = listings.map((listing) => listing.traits.workplace)
  const [city = null, ...otherCities] = uniq(workplaces.flatMap(listCities))
  const { townId, eligibility } = workplaces.find((workplace) => workplace.city) ?? traits.workplace
  const remote = workplaces.some((workplace) => workplace.remote)

  const postings = listings.map((listing) => listing.posting)
  const mergedPosting = {
    ...posting,
    title: postings.every(({ title }) => title === posting.title)
      ? posting.title
      : removePlaces(posting.title),
    pay: postings.find(({ pay }) => pay)?.pay ?? null,
    url: postings.find(({ url }) => url)?.url ?? null,
  }

  return {
    ...toJobFields(mergedPosting, { city, otherCities, townId, remote, eligibility }),
    id: jobId,
    source: "external",
    externalRef: posting.ref ?? posting.url,
    status: isOpen ? "open" : "closed",
    postedAt,
    expiresAt: max(listings.map(({ expiresAt }) => expiresAt)),
  }
}

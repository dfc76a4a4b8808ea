import { max } from "date-fns"
import { sortBy, uniq } from "es-toolkit"
import { readJobTypes } from "#features/jobs/tagging/readJobTypes.ts"
import type { JobInput } from "#features/jobs/writeJobs.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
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
  const pay = listings.find((listing) => listing.posting.pay)?.posting.pay
  const hasOneTitle = listings.every((listing) => listing.posting.title === posting.title)

  return {
    id: jobId,
    source: "external",
    title: hasOneTitle ? posting.title : removePlaces(posting.title),
    company: posting.company,
    description: posting.description,
    listedSkills: posting.skills,
    jobTypes: readJobTypes(posting.title, posting.employmentType),
    city,
    otherCities,
    townId,
    remote: workplaces.some(({ remote }) => remote),
    eligibility,
    budgetMin: pay?.min ?? null,
    budgetMax: pay?.max ?? null,
    // A workplace in Egypt pays in pounds unless it says otherwise.
    currency: pay ? (pay.currency ?? (city && "EGP")) : null,
    payPeriod: pay?.period ?? null,
    originalUrl: listings.find((listing) => listing.posting.url)?.posting.url ?? null,
    externalRef: posting.ref ?? posting.url,
    status: isOpen ? "open" : "closed",
    postedAt,
    expiresAt: max(listings.map(({ expiresAt }) => expiresAt)),
  }
}

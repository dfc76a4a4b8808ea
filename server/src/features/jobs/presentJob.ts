import { fitsRate, type Job } from "@sekka/contract"
import { getTown, toConcepts } from "#language/index.ts"
import type { JobRow } from "./tables.ts"

interface JobPresentation {
  ownerName: string | null
  /** The viewer's rate. */
  rateEgp: number | null
}

export const presentJob = (row: JobRow, { ownerName, rateEgp }: JobPresentation): Job => {
  const pay = {
    budget_min: row.budgetMin,
    budget_max: row.budgetMax,
    currency: row.currency,
    pay_period: row.payPeriod,
  }
  const town = row.townId === null ? undefined : getTown(row.townId)
  const isPost = row.source === "app"
  return {
    id: row.id,
    source: row.source,
    hirer_id: isPost ? row.ownerId : null,
    title: row.title,
    company: isPost ? ownerName : row.company,
    description: row.description,
    skills: row.skills,
    concepts: toConcepts(row.skills),
    city: row.city,
    other_cities: row.otherCities,
    town: town?.name ?? null,
    remote: row.remote,
    job_types: row.jobTypes,
    level: row.level,
    eligibility: row.eligibility,
    fits_rate: fitsRate(pay, rateEgp),
    scam_signs: row.scamSigns,
    questions: row.questions,
    needed_by: row.neededBy,
    original_url: row.originalUrl,
    external_ref: row.externalRef,
    posted_at: row.postedAt.toISOString(),
    status: row.status,
    ...pay,
  }
}

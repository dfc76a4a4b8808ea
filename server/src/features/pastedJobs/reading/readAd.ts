import { readJobTypes } from "#features/jobs/tagging/readJobTypes.ts"
import { judgeEligibility } from "#features/jobs/workplace/judgeEligibility.ts"
import type { JobInput } from "#features/jobs/writeJobs.ts"
import { detectLanguage } from "#language/index.ts"
import { cleanAd } from "./cleanAd.ts"
import { findRoles } from "./findRoles.ts"
import { readAdPay } from "./readAdPay.ts"
import { isWorkAbroad, readAdPlace } from "./readAdPlace.ts"
import { readCompany } from "./readCompany.ts"
import { isPlausibleAd } from "./recognizeAd.ts"
import { isRemoteWork } from "./remoteWork.ts"
import { type AdSection, splitAd } from "./splitAd.ts"

export type AdJob = Omit<JobInput, "source">

const readSectionWorkplace = ({ ownText, sharedText, description }: AdSection, adText: string) => {
  const remote = isRemoteWork(ownText) || isRemoteWork(sharedText)
  const isAbroad = !remote && isWorkAbroad(description)
  const place = isAbroad
    ? null
    : (readAdPlace(ownText) ?? readAdPlace(sharedText) ?? (remote ? null : readAdPlace(adText)))
  const isInEgypt = place !== null || detectLanguage(description) === "ar"
  return {
    city: place?.governorateId ?? null,
    townId: place?.townId ?? null,
    remote,
    // An ad for work abroad that circulates in Egypt may well offer the visa.
    eligibility: isAbroad
      ? "unclear"
      : judgeEligibility({ location: "", adText: description, isInEgypt, isRemote: remote }),
  }
}

/** Reads the jobs in the text of an ad. Returns none if it finds no role. */
export const readAd = (text: string): AdJob[] => {
  const lines = cleanAd(text)
  const roles = findRoles(lines)
  const [firstRole] = roles
  if (!firstRole) return []
  // The first line stands in for a role that the vocabulary lacks, but only in something like an ad.
  const isGuess = firstRole.evidence === "heading" && firstRole.occupationId === null
  if (isGuess && !isPlausibleAd(text)) return []
  const company = readCompany(lines, firstRole)

  return splitAd(lines, roles).map((section) => {
    const pay = readAdPay(section)
    return {
      ...readSectionWorkplace(section, lines.join("\n")),
      title: section.title,
      company,
      description: section.description,
      jobTypes: readJobTypes(section.description),
      budgetMin: pay?.min ?? null,
      budgetMax: pay?.max ?? null,
      currency: pay && (pay.currency ?? "EGP"),
      payPeriod: pay?.period ?? null,
    }
  })
}

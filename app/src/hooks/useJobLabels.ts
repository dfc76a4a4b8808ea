import { GOVERNORATE_NAMES, type Job } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { useFormatters } from "./useFormatters.ts"
import { useLanguage } from "./useLanguage.ts"

const SITE_NAME = /^https?:\/\/(?:[^/@]*@)?(?:www\.)?([^/:?#]+)/i
const NO_BREAK_SPACE = "\u00A0"

/** A job's place and origin as short lines in the interface language. */
export const useJobLabels = (job: Job) => {
  const { t } = useTranslation("jobs")
  const { language } = useLanguage()
  const { formatDaysAgo } = useFormatters()

  const place = (job.town ?? (job.city && GOVERNORATE_NAMES[job.city]))?.[language]
  const places =
    place && job.other_cities.length > 0 ? `${place} +${job.other_cities.length}` : place
  const workMode = t(job.remote ? "remote" : "on_site").replaceAll(" ", NO_BREAK_SPACE)
  const workplace = job.remote ? [workMode] : [places, workMode]
  const siteName = job.source === "external" ? job.original_url?.match(SITE_NAME)?.[1] : undefined

  return {
    subtitle: [job.company, ...workplace].filter(Boolean).join(" · "),
    origin: `${siteName ?? t(`source_${job.source}`)} · ${formatDaysAgo(job.posted_at)}`,
  }
}

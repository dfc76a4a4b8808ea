import { TRACKER_LIMITS } from "@sekka/contract"

export const messages = {
  tooManyTrackers: {
    en: `My jobs holds up to ${TRACKER_LIMITS.trackerCount} jobs. Remove some old ones first.`,
    ar: `«وظايفي» آخرها ${TRACKER_LIMITS.trackerCount} وظيفة. شيل شوية من القديم الأول.`,
  },
}

import type { JobLevel, JobType, LocalizedText } from "@sekka/contract"

export const LEVEL_LABELS: Record<JobLevel, LocalizedText> = {
  entry: { en: "Entry level", ar: "حديث التخرج" },
  mid: { en: "Mid level", ar: "خبرة متوسطة" },
  senior: { en: "Senior", ar: "خبرة كبيرة" },
  manager: { en: "Manager", ar: "منصب إداري" },
}

export const JOB_TYPE_LABELS: Record<JobType, LocalizedText> = {
  full_time: { en: "Full time", ar: "دوام كامل" },
  part_time: { en: "Part time", ar: "بارت تايم" },
  freelance: { en: "Freelance", ar: "فريلانس" },
  internship: { en: "Internship", ar: "تدريب" },
}

export const REMOTE_LABEL: LocalizedText = { en: "Remote", ar: "من البيت" }
export const ON_SITE_LABEL: LocalizedText = { en: "On site", ar: "من المقر" }

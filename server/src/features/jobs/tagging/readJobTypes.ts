import { jobTypeSchema, type JobType } from "@sekka/contract"
import { compileWords, normalizeText } from "#language/patterns.ts"

const JOB_TYPE_PATTERNS: Record<JobType, RegExp> = {
  full_time: compileWords("full.?time|permanent|دوام كامل|فول تايم"),
  part_time: compileWords("part.?time|دوام جزئي|بارت تايم|نصف? دوام"),
  freelance: compileWords(
    "free.?lance\\p{L}*|contractor|contract(?! \\p{L})|فري ?لانسر?|عمل حر|بالقطعه",
  ),
  internship: compileWords(
    "intern(?:ship)?s?|trainees?|متدرب(?:ه|ين)?|تدريب صيفي|فرصه تدريب|^تدريب$",
    "m",
  ),
}

/** Reads job types from a title and a site's own wording of the employment type. */
export const readJobTypes = (...texts: (string | null | undefined)[]) => {
  const { text } = normalizeText(texts.join("\n"))
  return jobTypeSchema.options.filter((jobType) => JOB_TYPE_PATTERNS[jobType].test(text))
}

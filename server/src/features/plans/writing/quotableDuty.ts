import { detectMainScript, type LocalizedText } from "@sekka/contract"
import { lowerFirst } from "es-toolkit"
import { DUTY_OPENING, GERUND_OPENING } from "#features/requirements/adSections.ts"
import { extractDuties } from "#features/requirements/extractRequirements.ts"
import type { PlanBrief } from "./planBrief.ts"

const MIN_WORD_COUNT = 4
const MAX_LENGTH = 105
const RESPONSIBILITY = /\b(?:be|is) responsible for ([a-z][^.,;\n]+)/
const ELABORATION =
  /,? (?:including|such as|ensuring|to ensure|in order to|while|by \w+ing|as needed|as required|in accordance|in line with|according to|that|which|promptly|efficiently|effectively|accurately)\b.*|, \w+ing\b.*|\s*\(.*/
// In a letter, the ad's "our" and "your" would point at the wrong party. Nobody is drawn to chores.
const UNQUOTABLE =
  /[:!?/]|\b(?:our|we|us|you|your|other|assigned|etc|ensur\w+|all)\b|(?:,|\b(?:and|or|the|of|to|with|for|in|on|using))$|(?:نا|ك)(?= |$)/i

/** Returns one of the ad's tasks as the end of the sentence "What draws me to it is…". */
export const findQuotableDuty = ({ job, postingLanguage }: PlanBrief): LocalizedText | null => {
  const responsibility = RESPONSIBILITY.exec(job.description)?.[1]
  const duty = [
    ...extractDuties(job),
    ...(responsibility ? [`Take responsibility for ${responsibility}`] : []),
  ]
    .map((text) => text.replace(ELABORATION, "").replace(/\s+/g, " ").replace(/\.$/, ""))
    .find(
      (text) =>
        text.split(" ").length >= MIN_WORD_COUNT &&
        text.length <= MAX_LENGTH &&
        !UNQUOTABLE.test(text) &&
        detectMainScript(text) === postingLanguage &&
        (postingLanguage === "ar" || DUTY_OPENING.test(text) || GERUND_OPENING.test(text)),
    )
  if (!duty) return null
  return {
    en: `${DUTY_OPENING.test(duty) ? "the chance to" : "the work of"} ${lowerFirst(duty)}`,
    ar: duty,
  }
}

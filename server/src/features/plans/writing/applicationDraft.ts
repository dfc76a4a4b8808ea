import { detectMainScript, type LocalizedText } from "@sekka/contract"
import { lowerFirst } from "es-toolkit"
import { DUTY_OPENING } from "#features/requirements/adSections.ts"
import { extractDuties } from "#features/requirements/extractRequirements.ts"
import { describeApplicant } from "./applicantFacts.ts"
import { composeLetter, getEmployerName, referToJob } from "./letter.ts"
import type { PlanBrief } from "./planBrief.ts"
import { joinSentences } from "./sentences.ts"
import { joinFirstNames } from "./skillNames.ts"

const DUTY_LENGTH = { min: 18, max: 105 }
const DUTY_ELABORATION =
  /,? (?:including|such as|ensuring|to ensure|in order to|while|as needed|as required|in accordance|in line with|according to|that|which)\b.*|, \w+ing\b.*|\s*\(.*/
// In a letter, the ad's "our" and "your" would point at the wrong party.
const UNQUOTABLE_DUTY =
  /[:!?]|\b(?:our|we|us|you|your|other|assigned|etc)\b|(?:,|\b(?:and|or|the|of|to|with|for|in|on|using))$/i

const findQuotableDuty = ({ job, postingLanguage }: PlanBrief) =>
  extractDuties(job)
    .map((duty) => duty.replace(DUTY_ELABORATION, "").replace(/\s+/g, " "))
    .find(
      (duty) =>
        duty.length >= DUTY_LENGTH.min &&
        duty.length <= DUTY_LENGTH.max &&
        !UNQUOTABLE_DUTY.test(duty) &&
        detectMainScript(duty) === postingLanguage &&
        (postingLanguage === "ar" || DUTY_OPENING.test(duty)),
    )

/** Shows that the ad was read, in words of interest that claim no ability. */
const describeInterest = (brief: PlanBrief): LocalizedText => {
  const duty = findQuotableDuty(brief)
  const skills = brief.matchingSkills.length === 0 ? joinFirstNames(brief.askedSkills, 2) : null
  return joinSentences(
    duty !== undefined && {
      en: `What draws me to it is the chance to ${lowerFirst(duty)}.`,
      ar: `أكتر حاجة شدّتني في الإعلان: ${duty}.`,
    },
    skills && {
      en: `I'm keen on work that involves ${skills.en}.`,
      ar: `يهمني أشتغل في ${skills.ar}.`,
    },
  )
}

const CLOSINGS: Record<string, LocalizedText> = {
  portfolio: {
    en: "I've included my CV and samples of my work, and I'd be glad to talk.",
    ar: "مرفق السيرة الذاتية ونماذج من شغلي، ويسعدني نتكلم في الوقت اللي يناسبكم.",
  },
  practical: {
    en: "I'd be glad to come in for an interview or a trial.",
    ar: "يسعدني أحضر مقابلة أو اختبار في الوقت اللي يناسبكم.",
  },
}
const CV_CLOSING = {
  en: "My CV is attached, and I'd be glad to talk whenever suits you.",
  ar: "مرفق السيرة الذاتية، ويسعدني أحضر مقابلة في الوقت اللي يناسبكم.",
}

const writeProposal = (brief: PlanBrief) => {
  const request = referToJob(brief)
  return composeLetter(brief, [
    joinSentences(
      {
        en: `I read ${request.en} and I'd like to take it on.`,
        ar: `قريت ${request.ar} ويسعدني أنفّذه.`,
      },
      describeApplicant(brief),
    ),
    brief.job.needed_by
      ? {
          en: "Do you have an example of the result you want?",
          ar: "عندكم مثال للنتيجة اللي في بالكم؟",
        }
      : {
          en: "When do you need it, and do you have an example of the result you want?",
          ar: "محتاجينه إمتى؟ وعندكم مثال للنتيجة اللي في بالكم؟",
        },
  ])
}

export const writeApplicationDraft = (brief: PlanBrief) => {
  if (brief.isGig) return writeProposal(brief)

  const role = referToJob(brief)
  const employer = getEmployerName(brief)?.replace(/\.$/, "")
  const opening = employer
    ? {
        en: `I'm applying for ${role.en} at ${employer}.`,
        ar: `أحب أتقدم ل${role.ar} في ${employer}.`,
      }
    : { en: `I'm applying for ${role.en}.`, ar: `أحب أتقدم ل${role.ar}.` }
  return composeLetter(brief, [
    joinSentences(opening, describeInterest(brief)),
    describeApplicant(brief),
    CLOSINGS[brief.advice.evidence] ?? CV_CLOSING,
  ])
}

import type { LocalizedText } from "@sekka/contract"
import { describeApplicant } from "./applicantFacts.ts"
import { composeLetter, getEmployerName, referToJob } from "./letter.ts"
import type { PlanBrief } from "./planBrief.ts"
import { findQuotableDuty } from "./quotableDuty.ts"
import { joinSentences } from "./sentences.ts"
import { joinFirstNames } from "./skillNames.ts"

const INTEREST_SKILL_COUNT = 2
const PROPOSAL_SKILL_COUNT = 3

/** Shows that the ad was read, in words of interest that claim no ability. */
const describeInterest = (brief: PlanBrief): LocalizedText => {
  const duty = findQuotableDuty(brief)
  const skills =
    brief.matchingSkills.length === 0
      ? joinFirstNames(brief.askedSkills, INTEREST_SKILL_COUNT)
      : null
  return joinSentences(
    duty && {
      en: `What draws me to it is ${duty.en}.`,
      ar: `أكتر حاجة شدّتني في الإعلان: ${duty.ar}.`,
    },
    skills && {
      en: `I'm keen on work that involves ${skills.en}.`,
      ar: `ويهمني إن الشغل فيه ${skills.ar}.`,
    },
  )
}

const CLOSINGS: Record<string, LocalizedText> = {
  portfolio: {
    en: "I've included my CV and samples of my work, and I'd be glad to talk.",
    ar: "مرفق الـCV ونماذج من شغلي، ويسعدني نتكلم في الوقت اللي يناسبكم.",
  },
  practical: {
    en: "I'd be glad to come in for an interview or a trial.",
    ar: "يسعدني أحضر مقابلة أو اختبار في الوقت اللي يناسبكم.",
  },
}
const CV_CLOSING = {
  en: "My CV is attached, and I'd be glad to talk whenever suits you.",
  ar: "مرفق الـCV، ويسعدني أحضر مقابلة في الوقت اللي يناسبكم.",
}

const writeProposal = (brief: PlanBrief) => {
  const request = referToJob(brief)
  const skills = joinFirstNames(brief.askedSkills, PROPOSAL_SKILL_COUNT)
  return composeLetter(brief, [
    joinSentences(
      {
        en: `I read ${request.en} and I'd like to take it on.`,
        ar: `قريت ${request.ar} ويسعدني أنفّذه.`,
      },
      skills && {
        en: `I understand that it involves ${skills.en}.`,
        ar: `فهمت إن الشغل فيه ${skills.ar}.`,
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

import type { LocalizedText } from "@sekka/contract"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { joinSentences } from "./sentences.ts"
import { joinFirstNames } from "./skillNames.ts"

export const NAMED_SKILL_COUNT = 2

const describeSamples = (skills: LocalizedText | null): LocalizedText =>
  skills
    ? { en: `Pick samples that show ${skills.en}`, ar: `اختار من شغلك اللي يبيّن ${skills.ar}` }
    : { en: "Pick the samples closest to this work", ar: "اختار من شغلك أقرب حاجة للمطلوب" }

const describePracticalProof = (skills: LocalizedText | null): LocalizedText =>
  skills
    ? { en: `Write down what you've done in ${skills.en}`, ar: `اكتب اللي اشتغلته في ${skills.ar}` }
    : { en: "Write your experience in three lines", ar: "اكتب خبرتك في تلات سطور" }

const describeCvOpening = ({
  matchingSkills,
  askedSkills,
  requirements,
}: PlanBrief): LocalizedText => {
  const matching = joinFirstNames(matchingSkills, NAMED_SKILL_COUNT)
  if (matching)
    return { en: `Put ${matching.en} first on your CV`, ar: `حط ${matching.ar} في أول الـCV` }

  if (
    requirements.some(
      (requirement) =>
        requirement.kind === "education" &&
        requirement.fields.length > 0 &&
        requirement.status === "met",
    )
  ) {
    return { en: "Put your degree first on your CV", ar: "حط مؤهلك في أول الـCV" }
  }
  const asked = joinFirstNames(askedSkills, NAMED_SKILL_COUNT)
  return asked
    ? { en: `Lead your CV with any work in ${asked.en}`, ar: `ابدأ الـCV بأي خبرة في ${asked.ar}` }
    : { en: "Lead your CV with your closest experience", ar: "ابدأ الـCV بأقرب خبرة عندك للوظيفة" }
}

const describeText = (brief: PlanBrief) => {
  const { isGig, advice, aboutMe, matchingSkills, askedSkills } = brief
  const skills = joinFirstNames(
    aboutMe.skills.length > 0 ? matchingSkills : askedSkills,
    NAMED_SKILL_COUNT,
  )
  if (isGig || advice.evidence === "portfolio") return describeSamples(skills)
  return advice.evidence === "practical" ? describePracticalProof(skills) : describeCvOpening(brief)
}

const GIG_ADVICE = {
  en: "Clients decide from the first sample, so lead with the one most like their request.",
  ar: "العميل بيقرر من أول نموذج يشوفه، فابدأ بأقرب واحد لطلبه.",
}

/** What to put in front of this employer first. */
export const writeShowFirstStep = (brief: PlanBrief): StepContent => {
  const { isGig, advice, matchingSkills } = brief
  return {
    kind: "show_first",
    text: describeText(brief),
    detail: joinSentences(
      matchingSkills.length > 0 && {
        en: "That is where you and the ad meet.",
        ar: "ده اللي طالبينه وموجود عندك.",
      },
      isGig ? GIG_ADVICE : advice.showFirst,
      !isGig &&
        advice.evidence === "cv" && {
          en: "Keep it to one page, as a PDF.",
          ar: "وخلّيه صفحة واحدة PDF.",
        },
    ),
  }
}

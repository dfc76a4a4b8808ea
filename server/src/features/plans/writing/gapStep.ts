import type { LocalizedText } from "@sekka/contract"
import { sortBy } from "es-toolkit"
import type { AssessedRequirement } from "#features/requirements/assessJobFit.ts"
import { excerptClause } from "#features/requirements/clauses.ts"
import { formatYears } from "#features/requirements/experienceYears.ts"
import { extractDuties } from "#features/requirements/extractRequirements.ts"
import { MAX_QUOTE_LENGTH, type SkillRequirement } from "#features/requirements/requirement.ts"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { joinSentences, quoteAd } from "./sentences.ts"
import { NAMED_SKILL_COUNT } from "./showFirstStep.ts"
import { getSkillType, nameRequiredSkill } from "./skillNames.ts"

/** What a day of preparation helps with most comes first. */
const GAP_KINDS = ["skill", "language", "experience", "education"]

const LONG_SHOT_YEAR_GAP = 3
const LONG_SHOT_WARNING = {
  en: "This one is a long shot, so apply to more junior roles too.",
  ar: "فرصتها صعبة شوية، فقدّم كمان على وظايف خبرتها أقل.",
}

interface GapAdvice {
  text: LocalizedText
  tip: LocalizedText
}

const adviseOnSkill = (requirement: SkillRequirement, isMissing: boolean): GapAdvice => {
  const name = nameRequiredSkill(requirement)
  const reason = requirement.isPreferred
    ? { en: "it's a plus", ar: "هتفرق معاهم" }
    : { en: "they ask for it", ar: "من شروطهم" }
  const skillType = getSkillType(requirement)

  if (skillType === "certificate") {
    return {
      text: {
        en: `Be ready to answer about the ${name.en}`,
        ar: `جهّز ردك: هيسألوا عن ${name.ar}`,
      },
      tip: {
        en: "If you hold it, attach a copy. If not, say so, and say when you could get it.",
        ar: "لو معاك، ابعت صورة منها. لو لأ، قول كده بصراحة وقول تقدر تطلّعها إمتى.",
      },
    }
  }
  if (!isMissing) {
    return {
      text: { en: `Brush up on ${name.en}: ${reason.en}`, ar: `راجع ${name.ar}: ${reason.ar}` },
      tip: {
        en: "If you know it, prepare one example. If not, learn enough to talk about it honestly.",
        ar: "لو عندك فكرة، جهّز مثال واحد. لو لأ، اتعلم اللي يخليك تتكلم في الموضوع بصراحة.",
      },
    }
  }
  if (skillType === "tool") {
    return {
      text: {
        en: `Try ${name.en} for an hour: ${reason.en}`,
        ar: `جرّب ${name.ar} ساعة: ${reason.ar}`,
      },
      tip: {
        en: "Follow one beginner's video and repeat it yourself. Then you can truthfully say you've started.",
        ar: "امشي ورا فيديو واحد للمبتدئين وطبّق بإيدك. ساعتها تقدر تقول بصدق إنك بدأت.",
      },
    }
  }
  return {
    text: { en: `Read up on ${name.en}: ${reason.en}`, ar: `اقرا عن ${name.ar}: ${reason.ar}` },
    tip: {
      en: "Learn the main terms and steps, enough to explain it in a minute.",
      ar: "اعرف أهم المصطلحات والخطوات، كفاية إنك تشرح الموضوع في دقيقة.",
    },
  }
}

const adviseOnGap = (gap: AssessedRequirement): GapAdvice => {
  if (gap.kind === "skill") return adviseOnSkill(gap, gap.status === "missing")
  if (gap.kind === "language") {
    const name = nameRequiredSkill(gap)
    return {
      text: {
        en: `Practise introducing yourself in ${name.en}`,
        ar: `اتمرّن تعرّف نفسك بال${name.ar}`,
      },
      tip: {
        en: "Record one minute on your phone, listen, and record it again.",
        ar: "سجّل دقيقة على موبايلك، اسمعها، وسجّلها تاني.",
      },
    }
  }
  if (gap.kind === "experience") {
    const years = formatYears(gap.minYears)
    return {
      text: {
        en: `Count up your experience: they ask for ${years.en}`,
        ar: `اجمع كل خبرتك: طالبين ${years.ar}`,
      },
      tip: {
        en: "List internships, freelance work and projects with their real dates.",
        ar: "اكتب التدريب والشغل الحر والمشاريع بتواريخها الحقيقية.",
      },
    }
  }
  return {
    text: { en: "Prepare a line on how your studies fit", ar: "جهّز جملة تربط دراستك بالوظيفة" },
    tip: {
      en: "If you studied something else, name the courses or work that make up for it.",
      ar: "لو دراستك مختلفة، اذكر الكورسات أو الشغل اللي يعوّضها.",
    },
  }
}

const isFarShortOfYears = ({ requirements, aboutMe }: PlanBrief) =>
  requirements.some(
    (requirement) =>
      requirement.kind === "experience" &&
      requirement.minYears - (aboutMe.experience_years ?? Infinity) >= LONG_SHOT_YEAR_GAP,
  )

const findGap = (brief: PlanBrief) => {
  const { requirements } = brief
  if (isFarShortOfYears(brief)) return requirements.find(({ kind }) => kind === "experience")

  // While About me is empty, the step before this one already names the first skills.
  const namedSkills = requirements
    .filter(({ kind }) => kind === "skill")
    .slice(0, NAMED_SKILL_COUNT)
  const isWorthPreparing = (requirement: AssessedRequirement) => {
    if (requirement.status !== "unknown") return requirement.status === "missing"
    if (requirement.kind === "language") return !requirement.conceptIds.includes("arabic")
    return requirement.kind === "skill" && !namedSkills.includes(requirement)
  }
  return sortBy(requirements.filter(isWorthPreparing), [
    ({ status }) => Number(status !== "missing"),
    ({ isPreferred }) => Number(isPreferred),
    ({ kind }) => GAP_KINDS.indexOf(kind),
  ])[0]
}

/** The one gap worth closing before applying or, with none, an example to have ready. */
export const writeGapStep = (brief: PlanBrief): StepContent => {
  const gap = findGap(brief)
  if (gap) {
    const { text, tip } = adviseOnGap(gap)
    return {
      kind: "close_gap",
      text,
      detail: joinSentences(quoteAd(gap.quote), tip, isFarShortOfYears(brief) && LONG_SHOT_WARNING),
    }
  }

  const [skill] = [...brief.matchingSkills, ...brief.askedSkills]
  const [duty] = extractDuties(brief.job)
  return {
    kind: "close_gap",
    text: skill
      ? {
          en: `Prepare one example that shows ${skill.en}`,
          ar: `جهّز مثال واحد يبيّن مستواك في ${skill.ar}`,
        }
      : { en: "Prepare one example of similar work", ar: "جهّز مثال واحد لشغل شبه ده" },
    detail: joinSentences(duty !== undefined && quoteAd(excerptClause(duty, 0, MAX_QUOTE_LENGTH)), {
      en: "Take it from work, study or home. Say what was needed, what you did and how it ended.",
      ar: "من شغل أو دراسة أو حتى من البيت. قول كان المطلوب إيه، عملت إيه، والنتيجة.",
    }),
  }
}

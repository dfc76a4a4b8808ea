import type { LocalizedText } from "@sekka/contract"
import { sortBy } from "es-toolkit"
import type { AssessedRequirement } from "#features/requirements/assessJobFit.ts"
import { formatYears } from "#features/requirements/experienceYears.ts"
import type { SkillRequirement } from "#features/requirements/requirement.ts"
import { getConcept } from "#language/index.ts"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { joinSentences, quoteAd } from "./sentences.ts"
import { nameRequiredSkill } from "./skillNames.ts"

/** What a day of preparation helps with most comes first. */
const GAP_KINDS = ["skill", "language", "experience", "education"]

interface GapAdvice {
  text: LocalizedText
  tip: LocalizedText
}

const adviseOnSkill = (requirement: SkillRequirement, isMissing: boolean): GapAdvice => {
  const name = nameRequiredSkill(requirement)
  const reason = requirement.isPreferred
    ? { en: "it's a plus", ar: "هتفرق معاهم" }
    : { en: "they ask for it", ar: "من شروطهم" }
  const skillType = getConcept(requirement.conceptIds[0] ?? "")?.skillType

  if (skillType === "certificate") {
    return {
      text: {
        en: `${name.en}: have yours ready, or a date for it`,
        ar: `${name.ar}: جهّز ورقتك أو ميعاد تطلّعها فيه`,
      },
      tip: {
        en: "If you don't hold it yet, say so, and say when you will.",
        ar: "لو لسه مش معاك، قول كده بصراحة وقول هتطلع إمتى.",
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

const findGap = ({ requirements }: PlanBrief) => {
  const candidates = requirements.filter(
    (requirement) =>
      requirement.status !== "met" &&
      GAP_KINDS.includes(requirement.kind) &&
      !(requirement.kind === "language" && requirement.conceptIds.includes("arabic")),
  )
  return sortBy(candidates, [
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
    return { kind: "close_gap", text, detail: joinSentences(quoteAd(gap.quote), tip) }
  }

  const [skill] = brief.matchingSkills
  return {
    kind: "close_gap",
    text: skill
      ? {
          en: `Prepare one example of your work in ${skill.en}`,
          ar: `جهّز مثال واحد من شغلك في ${skill.ar}`,
        }
      : { en: "Prepare one example of similar work", ar: "جهّز مثال واحد لشغل شبه ده" },
    detail: {
      en: "Three sentences: the problem, what you did, and how it ended.",
      ar: "تلات جمل: المشكلة كانت إيه، عملت إيه، والنتيجة.",
    },
  }
}

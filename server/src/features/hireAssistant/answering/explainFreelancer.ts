import {
  GOVERNORATE_NAMES,
  type FreelancerCard,
  type GovernorateId,
  type Language,
  type LocalizedText,
} from "@sekka/contract"
import { upperFirst } from "es-toolkit"
import { formatSkillName } from "#features/plans/writing/skillNames.ts"
import { formatCount } from "#platform/plurals.ts"
import type { Budget } from "../hireRequest.ts"
import { findListedSkillId, meetsDeadline } from "./cardFacts.ts"

const MAX_FACT_COUNT = 3

export interface ReasonContext {
  conceptIds: string[]
  budget: Budget | null
  neededBy: string | null
  /** The Cairo date on which the hirer asked. */
  askedOn: string
  /** The governorate that counts in a freelancer's favour, if any. */
  city: GovernorateId | null
}

type DescribeFact = (card: FreelancerCard, context: ReasonContext) => LocalizedText | null

// The Arabic has no verbs or pronouns for the freelancer, so it suits women and men alike.

const describeWork: DescribeFact = (card, { conceptIds: [conceptId = ""] }) => {
  if (card.matching_sample_count > 0) {
    return formatCount(card.matching_sample_count, {
      en: { one: "a sample of this work", other: "# samples of this work" },
      ar: {
        one: "نموذج من نفس الشغل",
        two: "نموذجين من نفس الشغل",
        few: "# نماذج من نفس الشغل",
        other: "# نموذج من نفس الشغل",
      },
    })
  }
  if (card.matching_service) return { en: "offers this service", ar: "الخدمة دي في البروفايل" }
  const skill = formatSkillName(findListedSkillId(card, conceptId) ?? "")
  if (skill) return { en: `lists ${skill.en} as a skill`, ar: `«${skill.ar}» في مهارات البروفايل` }
  return { en: `works as “${card.headline}”`, ar: `المجال «${card.headline}»` }
}

const describePlace: DescribeFact = (card, { city }) => {
  if (city === null || card.city !== city) return null
  const { en, ar } = GOVERNORATE_NAMES[city]
  return { en: `based in ${en}`, ar: `من ${ar}` }
}

const describePrice: DescribeFact = ({ matching_service: service }, { budget }) => {
  if (!service || !budget) return null
  return service.price_egp <= budget.maxEgp
    ? { en: "within your budget", ar: "السعر في حدود ميزانيتك" }
    : { en: "over your budget", ar: "السعر فوق ميزانيتك" }
}

const describeDelivery: DescribeFact = (card, { askedOn, neededBy }) => {
  if (card.availability === "booked")
    return { en: "fully booked for now", ar: "المواعيد مليانة حاليًا" }
  const dayCount = card.matching_service?.delivery_days
  if (!dayCount) return null
  const days = formatCount(dayCount, {
    en: { one: "a day", other: "# days" },
    ar: { one: "يوم", two: "يومين", few: "# أيام", other: "# يوم" },
  })
  const isInTime = meetsDeadline(card, askedOn, neededBy)
  if (isInTime === null) return { en: `delivers in ${days.en}`, ar: `التسليم في ${days.ar}` }
  return isInTime
    ? { en: `delivers in ${days.en} (in time)`, ar: `التسليم في ${days.ar} (يلحق ميعادك)` }
    : { en: `takes ${days.en} (past your date)`, ar: `التسليم في ${days.ar} (بعد ميعادك)` }
}

const describeRecord: DescribeFact = ({ finished_job_count: jobCount }) => {
  if (jobCount === 0) return null
  return formatCount(jobCount, {
    en: { one: "one job finished on Sekka", other: "# jobs finished on Sekka" },
    ar: {
      one: "شغلانة خلصت على سِكّة",
      two: "شغلانتين خلصوا على سِكّة",
      few: "# شغلانات خلصت على سِكّة",
      other: "# شغلانة خلصت على سِكّة",
    },
  })
}

/** In order of how much each matters to the hirer. */
const FACTS = [describeWork, describePrice, describeDelivery, describePlace, describeRecord]

/** Words why a freelancer was suggested, from the facts of their card alone. */
export const explainFreelancer = (
  card: FreelancerCard,
  context: ReasonContext,
  language: Language,
) => {
  const facts = FACTS.flatMap((describe) => describe(card, context)?.[language] ?? [])
  return upperFirst(facts.slice(0, MAX_FACT_COUNT).join(language === "ar" ? "، " : ", "))
}

import { createJobQuery, toLatinDigits, type JobLevel, type JobQuery } from "@sekka/contract"
import { difference, intersection, uniq } from "es-toolkit"
import { parsePayField } from "../pay.ts"
import { completeAlternatives } from "./alternatives.ts"
import { assignRoles, type Role, type TermWithRole } from "./assignRoles.ts"
import { demoteModifiers } from "./demoteModifiers.ts"
import { readTerms, type Term } from "./readTerms.ts"

const MAX_LIST_LENGTH = 8
const MIN_KEYWORD_LENGTH = 2
const MIN_MONTHLY_PAY = 1000
const MAX_MONTHLY_PAY = 1_000_000
/** A larger number of years is more likely to be the person's age. */
const MAX_EXPERIENCE_YEARS = 17
const CALENDAR_YEAR = /\b(?:19[6-9]\d|20(?:0[1-9]|[1-3]\d))\b/g

const CONCEPT_FIELDS = {
  requested: "concepts",
  background: "background",
  excluded: "exclusions",
} as const

export const getLevelForYears = (years: number): JobLevel => {
  if (years <= 1) return "entry"
  return years < 5 ? "mid" : "senior"
}

/** Finds the monthly pay asked for. A bare figure counts unless it reads as a year. */
const findMinPay = (text: string) => {
  const pay = parsePayField(text.replace(CALENDAR_YEAR, "    "))
  if (!pay || (pay.currency ?? "EGP") !== "EGP" || (pay.period ?? "month") !== "month") return null
  return pay.min >= MIN_MONTHLY_PAY && pay.min <= MAX_MONTHLY_PAY ? pay : null
}

/** In "Mansoura, Dakahlia" the governorate only says where the town is. */
const isGovernorateOfTown = (term: Term, neighbor: Term | undefined) =>
  term.type === "place" &&
  neighbor?.type === "place" &&
  term.place.townId === null &&
  neighbor.place.townId !== null &&
  neighbor.place.governorateId === term.place.governorateId

const applyTerm = (query: JobQuery, term: TermWithRole, nextTerm?: Term) => {
  const isExcluded = term.role === "excluded"
  switch (term.type) {
    case "concept":
      query[CONCEPT_FIELDS[term.role]].push(term.entry.id)
      if (!isExcluded) query.wording.push(term.phrase)
      break
    case "place":
      if (isExcluded && !term.place.townId) query.excluded_cities.push(term.place.governorateId)
      if (isExcluded) break
      if (term.place.townId) query.towns.push(term.place.townId)
      else query.cities.push(term.place.governorateId)
      break
    case "region":
      query[isExcluded ? "excluded_cities" : "cities"].push(...term.cities)
      break
    case "remote":
      query.remote = !isExcluded
      break
    case "onSite":
      query.remote = isExcluded
      break
    case "level":
      if (!isExcluded) query.level = term.level
      break
    case "newGraduate":
      query.level = "entry"
      break
    case "jobType":
      if (!isExcluded) query.job_types.push(term.jobType)
      break
    case "experience":
      query.experience_years = term.years
      break
    case "number":
      if (nextTerm?.type !== "years" || term.value > MAX_EXPERIENCE_YEARS) break
      query.experience_years = term.value
      break
    case "unknown":
      if (!isExcluded && term.phrase.length >= MIN_KEYWORD_LENGTH) query.keywords.push(term.phrase)
      break
  }
}

const limitList = <Item>(items: Item[]) => uniq(items).slice(0, MAX_LIST_LENGTH)

/** Removes repeats and contradictions, and bounds each list so that searching stays cheap. */
export const normalizeJobQuery = (query: JobQuery): JobQuery => {
  const concepts = limitList(difference(query.concepts, query.exclusions))
  return {
    ...query,
    concepts,
    background: limitList(difference(query.background, [...concepts, ...query.exclusions])),
    exclusions: limitList(query.exclusions),
    cities: limitList(difference(query.cities, query.excluded_cities)),
    towns: limitList(query.towns),
    excluded_cities: uniq(query.excluded_cities),
    job_types: uniq(query.job_types),
    keywords: limitList(query.keywords),
    wording: limitList(query.wording),
  }
}

/** Years spent teaching do not make someone senior in HR. */
const isCareerChange = (terms: TermWithRole[]) => {
  const listTradeIds = (role: Role) =>
    terms.flatMap((term) =>
      term.type === "concept" && term.entry.kind === "occupation" && term.role === role
        ? term.entry.tradeId
        : [],
    )
  const [soughtTradeIds, pastTradeIds] = [listTradeIds("requested"), listTradeIds("background")]
  const namesBoth = soughtTradeIds.length > 0 && pastTradeIds.length > 0
  return namesBoth && intersection(soughtTradeIds, pastTradeIds).length === 0
}

export const buildJobQuery = (text: string, allTerms: Term[]) => {
  const pay = findMinPay(toLatinDigits(text))
  const terms = allTerms.filter(
    (term, index) =>
      !(pay && term.start >= pay.start && term.end <= pay.end) &&
      !isGovernorateOfTown(term, allTerms[index - 1]) &&
      !isGovernorateOfTown(term, allTerms[index + 1]),
  )
  const query = createJobQuery({ min_pay: pay?.min ?? null })
  const termsWithRoles = assignRoles(completeAlternatives(terms), text)
  demoteModifiers(termsWithRoles).forEach((term, index) => applyTerm(query, term, terms[index + 1]))
  if (query.experience_years !== null && !isCareerChange(termsWithRoles)) {
    query.level ??= getLevelForYears(query.experience_years)
  }
  return normalizeJobQuery(query)
}

/** Understands a request for work in English, Egyptian Arabic or Franco. */
export const parseJobQuery = (text: string): JobQuery => buildJobQuery(text, readTerms(text))

/** Whether the query names a trade, occupation or skill to search for. */
export const hasSubject = (query: JobQuery) =>
  query.concepts.length > 0 || query.background.length > 0

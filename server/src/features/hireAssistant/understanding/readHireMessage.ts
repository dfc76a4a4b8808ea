import { detectMainScript, findContacts, type Language, type LocalizedText } from "@sekka/contract"
import { dropWhile, takeWhile } from "es-toolkit"
import { findDeadline } from "#language/dates.ts"
import { detectLanguage, findPlaces } from "#language/index.ts"
import { createNeed } from "../hireRequest.ts"
import { addDescribedNeeds } from "./addDescribedNeeds.ts"
import { isRequestCue } from "./cues.ts"
import { findBudgetMentions } from "./findBudgets.ts"
import { joinSplitPhrases } from "./joinSplitPhrases.ts"
import { isConjunction, listMentions } from "./listMentions.ts"
import { blankSpans } from "#language/text/blankSpans.ts"
import { readHireTerms, type HireTerm } from "./readHireTerms.ts"
import { selectNeeds } from "./selectNeeds.ts"
import { findSituationWords, guessConceptId } from "./situations/findSituations.ts"

const PLACE_LEAD_IN = /(?:^|\s)(?:in|at|near|around|el|f[eiy]?l?|في|فى|ف|جنب|ناحية)\s/i

const findPurpose = (terms: HireTerm[]): LocalizedText | null => {
  const noun = terms.find((term) => term.type === "client")?.noun
  if (!noun) return null
  return { en: `for ${/^[aeiou]/.test(noun.en) ? "an" : "a"} ${noun.en}`, ar: `ل${noun.ar}` }
}

/** A loosely spelled place, as "talabat" is for Talbia, counts only where a place is expected. */
const isPlausiblePlace = (term: HireTerm, previousTerm: HireTerm | undefined, text: string) =>
  previousTerm === undefined ||
  term.startsClause ||
  previousTerm.type === "concept" ||
  PLACE_LEAD_IN.test(text.slice(previousTerm.start, term.end)) ||
  findPlaces(text.slice(term.start, term.end), "prose").length > 0

const discardImplausiblePlaces = (terms: HireTerm[], text: string) =>
  terms.map((term, index): HireTerm =>
    term.type === "place" && !isPlausiblePlace(term, terms[index - 1], text)
      ? { ...term, type: "unknown" }
      : term,
  )

/** A town is preferred, because «سموحة، اسكندرية» names one place twice. */
const findPlace = (terms: HireTerm[]) => {
  const places = terms.flatMap((term) => (term.type === "place" ? term.place : []))
  return places.find((place) => place.townId !== null) ?? places[0] ?? null
}

/** Returns the span of the unknown words in the clause that asks for something. */
const findUnknownWording = (terms: HireTerm[], text: string) => {
  const lastUnknownIndex = terms.findLastIndex((term) => term.type === "unknown")
  const requestIndex = terms
    .slice(0, lastUnknownIndex)
    .findLastIndex(({ type }) => isRequestCue(type))
  const [firstTerm, ...laterTerms] = dropWhile(
    terms.slice(requestIndex + 1),
    (term) => term.type !== "unknown",
  )
  if (!firstTerm) return ""
  const clauseTerms = takeWhile(laterTerms, (term) => !term.startsClause)
  const lastTerm = clauseTerms.findLast((term) => term.type === "unknown") ?? firstTerm
  return text.slice(firstTerm.start, lastTerm.end).replace(/\s+/g, " ")
}

/** Reads one message on its own, in English, Egyptian Arabic or Franco. */
export const readHireMessage = (sourceText: string, now: Date, defaultLanguage: Language) => {
  const language = detectLanguage(sourceText, readHireTerms) ?? defaultLanguage
  const publicText = blankSpans(sourceText, findContacts(sourceText))
  const deadline = findDeadline(publicText, now)
  const undatedText = blankSpans(publicText, deadline ? [deadline] : [])
  const budgetMentions = findBudgetMentions(undatedText)
  const text = blankSpans(undatedText, budgetMentions)

  const terms = joinSplitPhrases(discardImplausiblePlaces(readHireTerms(text), text), text)
  const mentions = listMentions(terms, text)
  const cues = new Set(terms.map((term) => term.type))
  const [firstTerm] = terms
  const exclusions = mentions.filter(({ role }) => role === "excluded")
  const situationWords = findSituationWords(
    blankSpans(
      text,
      exclusions.map(({ span }) => span),
    ),
    language === "ar" && detectMainScript(text) === "en",
  )
  const needs = addDescribedNeeds(selectNeeds(mentions, language), situationWords, terms, text)

  return {
    sourceText,
    language,
    cues,
    isRequest: terms.some(({ type }) => isRequestCue(type)),
    needs: needs.map((need) => createNeed({ ...need, sourceText })),
    /** What the message hints at, for when `needs` is empty. */
    guessedConceptId: guessConceptId(situationWords),
    excludedConceptIds: exclusions.map(({ entry }) => entry.id),
    /** Whether `needs` join the thread's earlier needs instead of replacing them. */
    isAddition: cues.has("also") || (firstTerm !== undefined && isConjunction(firstTerm, text)),
    unknownWords: terms.flatMap(({ type, start, end }) =>
      type === "unknown" && end - start > 1 ? text.slice(start, end) : [],
    ),
    unknownWording: findUnknownWording(terms, text),
    purpose: findPurpose(terms),
    place: findPlace(terms),
    budgetMentions,
    deadline,
  }
}

export type HireReading = ReturnType<typeof readHireMessage>

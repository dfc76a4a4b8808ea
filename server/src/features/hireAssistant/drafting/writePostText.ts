import {
  detectMainScript,
  findContacts,
  POST_LIMITS,
  type Language,
  type LocalizedText,
} from "@sekka/contract"
import { compact, lowerFirst, upperFirst } from "es-toolkit"
import { truncate } from "es-toolkit/compat"
import { formatSkillName } from "#features/plans/writing/skillNames.ts"
import { joinNames } from "#features/requirements/joinNames.ts"
import { getConcept, toConcepts } from "#language/index.ts"
import { getPlaceName } from "../filters.ts"
import { getNeedName, isLocalNeed, type HireRequest, type Need } from "../hireRequest.ts"
import { readHireMessage } from "../understanding/readHireMessage.ts"
import { findBrief } from "./findBrief.ts"

/** A comma inside a number does not end a clause. */
const CLAUSE_BOUNDARY = /(?<=[,،.!?؟])\s+|\n+/
const PROPER_ROLE = /^(?:English|Arabic|French|German|Quran|\S+[A-Z])/
const EXPECTATIONS_HEADING = { en: "What we expect:", ar: "المطلوب:" }

const writeOpening = (need: Need): { title: LocalizedText; sentence: LocalizedText } => {
  const name = getNeedName(need)
  const entry = getConcept(need.conceptId ?? "")
  if (entry?.kind === "occupation") {
    const role = PROPER_ROLE.test(name.en) ? name.en : lowerFirst(name.en)
    return {
      title: { en: `${name.en} needed`, ar: `مطلوب ${name.ar}` },
      sentence: { en: `We're looking for a good ${role}`, ar: `محتاجين ${name.ar}` },
    }
  }
  const work = formatSkillName(need.conceptId ?? "") ?? name
  const generalTitle = { en: `Freelancer needed: ${name.en}`, ar: `مطلوب فريلانسر: ${name.ar}` }
  return {
    title: entry?.skillType === "service" ? name : generalTitle,
    sentence: {
      en: `We're looking for a freelancer. The job: ${work.en}`,
      ar: `محتاجين ${work.ar}`,
    },
  }
}

/** A clause with a contact is dropped whole, unless it is the first, which states the need. */
const removeContact = (clause: string, index: number) => {
  const [contact] = findContacts(clause)
  if (!contact) return clause
  return index === 0 ? clause.slice(0, contact.start) : []
}

/** Returns the hirer's message without its contacts, if it has words that were not understood. */
const findOwnWords = ({ sourceText }: Need, now: Date, language: Language) => {
  const publicText = sourceText.split(CLAUSE_BOUNDARY).flatMap(removeContact).join(" ").trim()
  const { unknownWords } = readHireMessage(publicText, now, language)
  return unknownWords.length > 0 ? upperFirst(publicText) : null
}

export const writePostText = (need: Need, request: HireRequest, now: Date, language: Language) => {
  const joinParts = (parts: (LocalizedText | null)[]) =>
    compact(parts)
      .map((part) => part[language])
      .join(" ")

  const opening = writeOpening(need)
  const placeName = request.place && getPlaceName(request.place)
  const location = placeName && { en: `in ${placeName.en}`, ar: `في ${placeName.ar}` }
  const detailNames = toConcepts(need.detailIds).map(({ name }) => name)
  const details = detailNames.length > 0 ? ` (${joinNames(detailNames, "and")[language]})` : ""
  const titleLocation = isLocalNeed(need, request) ? location : null
  // The hirer's wording of unknown work may already hold the purpose and the place.
  const titleSuffix = need.conceptId === null ? [] : [request.purpose, titleLocation]
  const title = joinParts([opening.title, ...titleSuffix]) + details
  const sentence = `${joinParts([opening.sentence, request.purpose, location])}${details}.`

  const ownWords = findOwnWords(need, now, language)
  // Franco, or a message about several needs, follows the generated sentence instead.
  const opensWithOwnWords =
    ownWords !== null &&
    (need.conceptId === null ||
      (request.needs.length === 1 && detectMainScript(ownWords) === language))
  const expectations = [
    EXPECTATIONS_HEADING[language],
    ...findBrief(need.conceptId).expectations.map((line) => `• ${line[language]}`),
  ].join("\n")

  return {
    title: truncate(title, { length: POST_LIMITS.titleLength, omission: "…" }),
    description: compact([!opensWithOwnWords && sentence, ownWords, expectations]).join("\n\n"),
  }
}

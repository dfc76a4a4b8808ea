import { toLatinDigits } from "@sekka/contract"
import { takeWhile, uniqBy } from "es-toolkit"
import { compileWords, normalizeText } from "#language/patterns.ts"
import { findMoneyMentions, findPay } from "#language/pay.ts"
import { HIRING_CUES, ORDINALS, REQUEST_CUES, SECTION_HEADINGS } from "./adWords.ts"
import { isGenericRole, type LineRole, namesPerson, readLineRoles } from "./lineRoles.ts"
import { readBareFigure } from "./readBareFigure.ts"

export interface AdRole extends LineRole {
  lineIndex: number
  /** The line's list marker, with any number written as "1"; empty if it has none. */
  marker: string
  hasPay: boolean
  /** The line is like «كاشير 5500»: a figure with no word that says what it is. */
  hasBareFigure: boolean
}

const MAX_ROLE_COUNT = 12
const MAX_LINE_COUNT = 120
const MAX_LINE_LENGTH = 400
const MAX_HEADING_PAY_DISTANCE = 32
const NUMBER_MARKER = "1"
const NUMBERED_ITEM = /^\(?\d{1,2} ?(?:[-.)/_:]|\uFE0F?\u20E3)/u
const ORDINAL_ITEM = new RegExp(String.raw`^(?:(?:${ORDINALS})(?!\p{L})|عدد ?\(?\d)`, "u")
const ENGLISH_TITLE = /\b[A-Z][a-z]{2,}(?:er|or|ist|ant)s?$/
const SECTION_HEADING = new RegExp(String.raw`^\P{L}*(?:${SECTION_HEADINGS})(?!\p{L})`, "u")
const LIST_INTRODUCTION = compileWords(`${HIRING_CUES}|${REQUEST_CUES}|roles|positions`)

const readMarker = (line: string) =>
  NUMBERED_ITEM.test(toLatinDigits(line)) || ORDINAL_ITEM.test(normalizeText(line).text)
    ? NUMBER_MARKER
    : (/^[^\p{L}\p{Nd}\s]/u.exec(line)?.[0] ?? "")

/** A sum far from a heading belongs to a sentence that merely starts with a role's name. */
const hasOwnPay = (line: string, { evidence, end }: LineRole) => {
  const pay = findPay(line)
  if (!pay) return false
  return (
    evidence !== "heading" || pay.purpose === "pay" || pay.start - end <= MAX_HEADING_PAY_DISTANCE
  )
}

const listCandidates = (lines: string[]) =>
  lines.slice(0, MAX_LINE_COUNT).flatMap((fullLine, lineIndex) => {
    const line = fullLine.slice(0, MAX_LINE_LENGTH)
    return readLineRoles(line).map((role): AdRole => ({
      ...role,
      lineIndex,
      marker: readMarker(line),
      hasPay: hasOwnPay(line, role),
      hasBareFigure:
        findMoneyMentions(line).length === 0 && readBareFigure(line.slice(role.end)) !== null,
    }))
  })

const isKnownPerson = ({ occupationId, title }: AdRole) =>
  occupationId !== null && namesPerson(title)

const isAnnounced = (role: AdRole) => role.evidence === "cue" && !isGenericRole(role)

/** Returns the candidates after `first` and before a heading such as «الشروط». */
const listFollowers = (first: AdRole, candidates: AdRole[], lines: string[]) => {
  const headingIndex = lines.findIndex(
    (line, index) => index > first.lineIndex && SECTION_HEADING.test(normalizeText(line).text),
  )
  return candidates
    .slice(candidates.indexOf(first) + 1)
    .filter(({ lineIndex }) => headingIndex === -1 || lineIndex < headingIndex)
}

const selectFirstRole = (candidates: AdRole[], lines: string[]) => {
  const first =
    candidates.find(({ evidence }) => evidence === "label") ??
    candidates.find(
      (role) => isAnnounced(role) || (role.evidence === "heading" && isKnownPerson(role)),
    ) ??
    candidates.find(({ evidence }) => evidence === "cue") ??
    candidates.find(({ evidence, occupationId }) => evidence === "heading" && occupationId) ??
    candidates.find(({ evidence, title }) => evidence === "heading" && ENGLISH_TITLE.test(title)) ??
    candidates.find(isKnownPerson) ??
    candidates.find(({ occupationId }) => occupationId) ??
    candidates[0]
  if (!first) return null

  // A list may open with a role that the vocabulary lacks.
  if (first.marker === NUMBER_MARKER)
    return candidates.find(({ marker }) => marker === NUMBER_MARKER) ?? first
  // «مطلوب مدرسين:» only introduces the list under it.
  const [next, afterNext] = listFollowers(first, candidates, lines)
  const introducesList =
    first.evidence === "cue" &&
    next?.marker &&
    next.marker === afterNext?.marker &&
    next.marker !== first.marker &&
    isKnownPerson(next) &&
    isKnownPerson(afterNext) &&
    !first.hasPay
  return introducesList ? next : first
}

/** Returns the headings that are laid out like `first`, and so are roles rather than its details. */
const listHeadingSiblings = (first: AdRole, followers: AdRole[], lines: string[]) => {
  const items = followers.filter(
    ({ evidence, marker }) => evidence === "heading" && !marker === !first.marker,
  )
  const adjacentItems = takeWhile(
    items,
    ({ lineIndex }, index) => lineIndex === first.lineIndex + index + 1,
  )
  const hasIntroduction = LIST_INTRODUCTION.test(
    normalizeText(lines.slice(0, first.lineIndex).join("\n")).text,
  )
  const startsBlock = ({ lineIndex }: AdRole) => lines[lineIndex - 1] === ""
  const hasPayBelow = ({ lineIndex }: AdRole) =>
    findPay(takeWhile(lines.slice(lineIndex + 1), Boolean).join("\n")) !== null

  return items.filter((role) => {
    const pair = [first, role]
    const isSameList = first.marker !== "" && role.marker === first.marker
    const isInIntroducedList = hasIntroduction && adjacentItems.includes(role)
    const bothHavePay = first.hasPay && role.hasPay
    if (isKnownPerson(role))
      return isSameList || isInIntroducedList || bothHavePay || pair.every(startsBlock)
    // A role that the vocabulary lacks must also state its pay in the way that the first does.
    return (
      (isSameList && bothHavePay) ||
      (isInIntroducedList && first.hasBareFigure && role.hasBareFigure) ||
      (hasIntroduction && pair.every(startsBlock) && pair.every(hasPayBelow))
    )
  })
}

const containsTitle = (outer: AdRole, inner: AdRole) =>
  outer.title.toLowerCase().includes(inner.title.toLowerCase())

const listSiblings = (first: AdRole, candidates: AdRole[], lines: string[]) => {
  const later = candidates.slice(candidates.indexOf(first) + 1)
  if (first.evidence === "label") return later.filter(({ evidence }) => evidence === "label")

  const followers = listFollowers(first, candidates, lines)
  if (first.marker === NUMBER_MARKER) {
    return later.filter(
      (role) => role.marker === NUMBER_MARKER && (followers.includes(role) || isKnownPerson(role)),
    )
  }
  if (first.evidence === "cue") {
    const isAnotherRole = (role: AdRole) =>
      isKnownPerson(role) && !containsTitle(role, first) && !containsTitle(first, role)
    return followers.filter(
      (role) =>
        isAnotherRole(role) &&
        (role.evidence === "cue" || (role.evidence === "heading" && role.hasPay && first.hasPay)),
    )
  }

  return listHeadingSiblings(first, followers, lines)
}

/** Finds the roles that an ad offers, in order. */
export const findRoles = (lines: string[]) => {
  const candidates = listCandidates(lines)
  const first = selectFirstRole(candidates, lines)
  if (!first) return []
  const roles = [first, ...listSiblings(first, candidates, lines)]
  return uniqBy(roles, ({ title }) => normalizeText(title).text).slice(0, MAX_ROLE_COUNT)
}

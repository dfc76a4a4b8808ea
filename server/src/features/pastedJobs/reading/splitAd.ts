import type { AdRole } from "./findRoles.ts"

export interface AdSection {
  title: string
  /** The text that is about this role alone. */
  ownText: string
  /** The text before the first role and after the last, which is about all of them. */
  sharedText: string
  description: string
}

const joinLines = (lines: string[]) =>
  lines
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim()

/** The last role's lines end at a blank line, or else when it has as many as the others. */
const findFooterIndex = (lines: string[], roleLineIndexes: number[]) => {
  const lastIndex = roleLineIndexes.at(-1) ?? 0
  const lineCounts = roleLineIndexes
    .slice(1)
    .map((index, position) => index - (roleLineIndexes[position] ?? 0))
  const blankIndex = lines.indexOf("", lastIndex)
  const hasBlankSeparators = lines[lastIndex - 1] === "" && blankIndex !== -1
  return hasBlankSeparators ? blankIndex : lastIndex + Math.max(1, ...lineCounts)
}

/** Gives each role its own part of the ad, with the opening and the contact details. */
export const splitAd = (lines: string[], roles: AdRole[]): AdSection[] => {
  const text = joinLines(lines)
  if (roles.length === 1) {
    return roles.map(({ title }) => ({ title, ownText: text, sharedText: "", description: text }))
  }

  const lineIndexes = [...new Set(roles.map(({ lineIndex }) => lineIndex))]
  const footerIndex = findFooterIndex(lines, lineIndexes)
  const header = lines.slice(0, lineIndexes[0])
  const footer = lines.slice(footerIndex)

  return roles.map(({ title, lineIndex, start }, index) => {
    const [line = "", ...details] = lines.slice(
      lineIndex,
      lineIndexes.find((other) => other > lineIndex) ?? footerIndex,
    )
    const next = roles[index + 1]
    const ownPart = line.slice(start, next?.lineIndex === lineIndex ? next.start : undefined)
    const sharesLine = roles.some((role) => role.lineIndex === lineIndex && role.start !== start)
    return {
      title,
      ownText: joinLines([ownPart, ...details]),
      sharedText: joinLines([...header, sharesLine ? line : line.slice(0, start), ...footer]),
      description: joinLines([...header, line, ...details, ...footer]),
    }
  })
}

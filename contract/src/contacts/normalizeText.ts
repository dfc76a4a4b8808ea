import { toLatinDigits } from "../core/index.ts"

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number
  end: number
}

// Combining accents, Arabic diacritics, variation selectors and the keycap.
const COMBINING_MARK = /[\u0300-\u036F]|[\u064B-\u065F]|[\uFE00-\uFE0F]|\u20E3/g
// Soft hyphen, tatweel, zero-width characters and direction marks.
const INVISIBLE_CHARACTER = /[\u00AD\u061C\u0640\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g

const EQUIVALENT_CHARACTERS = new Map([
  ["ة", "ه"],
  ["ى", "ي"],
  ["ø", "o"],
  ["\u03BF", "o"],
  ["\u043E", "o"],
  ["⓿", "0"],
  ["🔟", "10"],
  ["➕", "+"],
  // Circled digits that Unicode does not decompose.
  ...["❶❷❸❹❺❻❼❽❾", "➀➁➂➃➄➅➆➇➈", "➊➋➌➍➎➏➐➑➒", "⓵⓶⓷⓸⓹⓺⓻⓼⓽"].flatMap((digits) =>
    [...digits].map((digit, index) => [digit, String(index + 1)] as const),
  ),
])

const foldCharacter = (character: string) => {
  const base = character
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK, "")
    .replace(INVISIBLE_CHARACTER, "")
  return EQUIVALENT_CHARACTERS.get(base) ?? toLatinDigits(base)
}

const LAST_CACHED_CHARACTER = "\u06FF"
const foldedCharacters = new Map<string, string>()

/** Caches Latin and Arabic characters, because every chat message is folded before delivery. */
const getFoldedCharacter = (character: string) => {
  const cached = foldedCharacters.get(character)
  if (cached !== undefined) return cached
  const folded = foldCharacter(character)
  if (character <= LAST_CACHED_CHARACTER) foldedCharacters.set(character, folded)
  return folded
}

const isWhitespace = (text: string) => text !== "" && text.trim() === ""

/**
 * Folds `source` to lower case, Latin digits, bare letters and single whitespace characters.
 * `toSourceRange` maps a range of the folded text back, including any marks that were removed.
 */
export const normalizeText = (source: string) => {
  const parts: string[] = []
  const sourceOffsets: number[] = []
  let offset = 0
  for (const character of source) {
    const folded = getFoldedCharacter(character)
    const isRepeatedWhitespace = isWhitespace(folded) && isWhitespace(parts.at(-1) ?? "")
    if (folded && !isRepeatedWhitespace) {
      parts.push(folded)
      for (let index = 0; index < folded.length; index++) sourceOffsets.push(offset)
    }
    offset += character.length
  }

  const toSourceRange = ({ start, end }: TextRange): TextRange => ({
    start: sourceOffsets[start] ?? source.length,
    end: sourceOffsets[end] ?? source.length,
  })
  return { text: parts.join(""), toSourceRange }
}

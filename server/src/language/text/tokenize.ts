import { foldText } from "./fold.ts"

export interface Span {
  /** Offsets into the original text; `end` is exclusive. */
  start: number
  end: number
}

export interface Token extends Span {
  /** The folded word. */
  text: string
  /** Whether punctuation or a line break separates this token from the previous one. */
  startsClause: boolean
}

const ARABIC_WORD = String.raw`[\u0621-\u065F\u0670-\u06D3\uFB50-\uFDFB\uFE70-\uFEFC]+`
const DOT_NET = String.raw`\.net\b`
const GROUPED_NUMBER = String.raw`\p{Nd}+(?:[.,٫٬]\p{Nd}+)+k?`
const LATIN_RUN = String.raw`[\p{Script=Latin}\p{Nd}\u0300-\u036F\u{1D400}-\u{1D6A3}]+`
const LANGUAGE_SUFFIX = String.raw`(?<=\b[cf])(?:\+\+|#)`
const LATIN_WORD = `${LATIN_RUN}(?:['’]${LATIN_RUN})*(?:${LANGUAGE_SUFFIX})?`
const WORD = new RegExp([ARABIC_WORD, DOT_NET, GROUPED_NUMBER, LATIN_WORD].join("|"), "giu")

const PLAIN_WORD = /^[A-Za-z0-9]+$/
const CLAUSE_BREAK = /[\n,;:!?،؛؟•|()[\]]|\.\s|\s[-–—]|[-–—]\s/

/** Splits text into folded words. C++, C# and .NET stay whole, and a change of script splits. */
export const tokenize = (text: string): Token[] => {
  const tokens: Token[] = []
  let previousEnd = 0
  for (const match of text.matchAll(WORD)) {
    // Most words are plain ASCII, and folding them the long way doubles the time.
    const word = PLAIN_WORD.test(match[0]) ? match[0].toLowerCase() : foldText(match[0])
    if (word === "") continue
    const end = match.index + match[0].length
    const startsClause = CLAUSE_BREAK.test(text.slice(previousEnd, match.index))
    tokens.push({ text: word, start: match.index, end, startsClause })
    previousEnd = end
  }
  return tokens
}

export const splitWords = (text: string) => tokenize(text).map((token) => token.text)

/** Splits a comma-separated list, the compact form in which this directory writes word lists. */
export const splitPhrases = (list: string) => list.split(",").map((phrase) => phrase.trim())

import { compileWords, getMatchRange, normalizeText } from "#language/patterns.ts"

/** English, Arabic and Franco for each position. */
const ORDINALS = [
  ["first|1st|top", "اول(?:ي|اني)?", "(?:awe?l|awwel|awal|oo?u?l)(?:an[iy]|ane?y)?"],
  ["second|2nd", "[تث]اني", "tan[iy]"],
  ["third|3rd", "[تث]ال[تث]", "tale?t"],
  ["fourth|4th", "رابع", "rabe?3"],
  ["fifth|5th", "خامس", "(?:5|kh)ame?s"],
  ["sixth|6th", "سا(?:دس|تت)", "sade?s"],
  ["seventh|7th", "سابع", "sabe?3"],
  ["eighth|8th", "[تث]امن", "tame?n"],
  ["ninth|9th", "تاسع", "tase?3"],
  ["tenth|10th", "عاشر", "3ashe?r"],
] as const

// A bare «تاني» means "again", so an Arabic ordinal needs its article or a noun after it.
const compileOrdinal = ([english, arabic, franco]: readonly string[], numberSource: string) =>
  compileWords(
    [
      `the (?:${english})|(?:${english}) one|(?:${english})$`,
      `(?:ال|لل)${arabic}ه?|${arabic} (?:واحده?|وظيفه|شغلانه|اعلان)`,
      `[fl]?[ei]?l ?${franco}a?|${franco} (?:wa7e?da?|wazi?e*fa)`,
      `(?:number|no\\.?|#|job|رقم|نمره|rakam|ra2am) ?${numberSource}(?!\\d)`,
    ].join("|"),
  )

const POSITION_PATTERNS = [
  ...ORDINALS.map((ordinal, index) => ({
    index,
    pattern: compileOrdinal(ordinal, String(index + 1)),
  })),
  { index: -1, pattern: compileOrdinal(["last", "اخي?ر", "a(?:5|kh)[ie]+r"], "last") },
]

/** Finds "the second one" or «التانية». `index` suits `Array.prototype.at`: the last is -1. */
export const findListPosition = (message: string) => {
  const { text, toSourceRange } = normalizeText(message)
  for (const { index, pattern } of POSITION_PATTERNS) {
    const match = pattern.exec(text)
    if (match) return { index, ...toSourceRange(getMatchRange(match)) }
  }
  return null
}

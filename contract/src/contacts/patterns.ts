import type { TextRange } from "./normalizeText.ts"

// Every pattern in this directory is written for the output of normalizeText.

export const LETTER = String.raw`[a-z\u0621-\u064A]`

/** Joins whitespace-separated patterns into one non-capturing alternation. */
export const toAlternation = (patterns: string) => `(?:${patterns.trim().split(/\s+/).join("|")})`

/** Like toAlternation, for whole words with an optional Arabic conjunction, preposition or article. */
export const toWordPattern = (patterns: string) =>
  `(?<!${LETTER})(?:[وفبع]?(?:ال|لل)?)${toAlternation(patterns)}(?!${LETTER})`

/** A symbol's name written in its place, as in "name at host" or "name(at)host". */
const toSpelledSymbol = (names: string) =>
  String.raw`(?:\s?[(\[{<]\s?(?:${names})\s?[)\]}>]\s?|[\s_-](?:${names})[\s_-])`

export const SPELLED_AT = toSpelledSymbol("at|@|ات")
export const SPELLED_DOT = toSpelledSymbol(String.raw`dot|\.|no2ta|دوت|نقطه`)
export const DOT = String.raw`(?:${SPELLED_DOT}|\.)`
export const SLASH = String.raw`(?:${toSpelledSymbol("slash|/|سلاش")}|[/\\])`

export const LINK_PATH = String.raw`[^\s،,()<>"]{0,300}[^\s،,()<>".!?؟:;]`

/** A lookahead that rules out technologies whose names look like domains, such as ASP.NET. */
export const NOT_FRAMEWORK = String.raw`(?!(?:asp|vb|ado|socket)${DOT})`

export const TOP_LEVEL_DOMAIN = toAlternation("com net org edu gov info io co me eg كوم نت اورج")

export const MAIL_PROVIDER = toAlternation(String.raw`
  g\s?mail yahoo hotmail outlook icloud proton(?:mail)? (?:ال)?(?:جي\s?ميل|ياهو|هوت\s?ميل|اوت\s?لوك)`)

/** Words that invite the reader to get in touch with the sender. */
export const CONTACT_REQUEST = toWordPattern(String.raw`
  (?:كلم|راسل|ضيف|تابع|[هح]?تلاق)[يو]?(?:ني|نا) [تا]?تواصل(?:ي|وا)? دوري?\sعليا kall?[ei]mn[iy] dm
  (?:contact|reach|find|message|text|ping|add|follow|book)\s(?:me|us)`)

export const FILE_EXTENSION = toAlternation(`
  png jpe?g gif svg webp heic pdf psd ai eps indd cdr fig xd dwg docx? xlsx? pptx? csv txt srt
  zip rar apk mp[34] mov wav html? s?css [jt]sx? json xml php py sql env md`)

export const getMatchRange = (match: RegExpExecArray): TextRange => ({
  start: match.index,
  end: match.index + match[0].length,
})

export const findRanges = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(getMatchRange)

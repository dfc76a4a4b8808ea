import { splitWords } from "#language/index.ts"

type Rewrite = [pattern: RegExp, replacement: string]

/** Letters that Egyptians spell alike in Latin script share a value. "c" stands for ش. */
const ARABIC_LETTERS_BY_SOUND = {
  a: "اعء",
  b: "ب",
  t: "تط",
  s: "ثسص",
  g: "جغ",
  h: "حه",
  k: "خقك",
  d: "دض",
  z: "ذزظ",
  r: "ر",
  c: "ش",
  f: "ف",
  l: "ل",
  m: "م",
  n: "ن",
  u: "و",
  i: "ي",
}

const ARABIC_REWRITES: Rewrite[] = [
  [/^ال(?=...)/, ""],
  [/ه$/, "a"],
  // Folding turns ى into ي. These are the common names in which it is read "a".
  [/^(من|هد|ند|نه|سه|ضح|سلم|ليل|لبن|سلو|نجو|رضو|مرو|يسر|بشر|جن|مصطف|مرتض|عيس|موس|يحي)ي$/, "$1a"],
  ...Object.entries(ARABIC_LETTERS_BY_SOUND).map(([sound, letters]): Rewrite => [
    new RegExp(`[${letters}]`, "g"),
    sound,
  ]),
]

const LATIN_REWRITES: Rewrite[] = [
  [/^el(?=...)/, ""],
  [/(?<=[ie]n)e$/, ""],
  [/(?<=[aeiou].*[^aeiou])eh$/, "ah"],
  [/ah$/, "a"],
  [/ph|v/g, "f"],
  [/kh|ck|c(?!h)|[q5]/g, "k"],
  [/[sc]h/g, "c"],
  [/th(?![iy]$)/g, "s"],
  [/gh|j/g, "g"],
  [/p/g, "b"],
  [/7/g, "h"],
  [/[23]/g, "a"],
  // A lone o or u is a short vowel, which Arabic omits, unless it is in the last syllable.
  [/(?<![ou])[ou](?=[^aeiouwy]+[aeiouy])/g, "a"],
  [/[ow]/g, "u"],
  [/ee|y/g, "i"],
  [/e/g, "a"],
]

/** Keeps the consonants, and the vowels that both scripts write: those around the last consonant. */
const VOWEL_REWRITES: Rewrite[] = [
  [/^[aiu]+/, "_"],
  [/[aiu](?=.*[^aiu].*[^aiu])/g, ""],
  [/a(?!$)/g, ""],
  [/(.)\1+/g, "$1"],
]

const SERVANT_PREFIX = /(^| )(?:عبد ?(?:ال)?|abd ?(?:[eau]l(?= ?\p{L}{3}))? ?)(?=\p{L}{2})/gu
const ARTICLES = new Set(["el", "al"])

const applyRewrites = (word: string, rewrites: Rewrite[]) =>
  rewrites.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word)

const toNameKey = (word: string) =>
  applyRewrites(word, [
    ...(/\p{Script=Arabic}/u.test(word) ? ARABIC_REWRITES : LATIN_REWRITES),
    ...VOWEL_REWRITES,
  ])

/** Returns a phonetic key for each part of a name, equal for "Mohamed", "Muhammad" and «محمد». */
export const listNameKeys = (name: string) =>
  splitWords(splitWords(name).join(" ").replace(SERVANT_PREFIX, "$1abd "))
    .filter((word) => !ARTICLES.has(word))
    .map(toNameKey)

import { splitWords } from "#language/index.ts"

type Rewrite = [pattern: RegExp, replacement: string]

/** Letters that Egyptians spell alike in Latin script share a sound. "c" stands for ش. */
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
  [/^عمرو$/, "عمر"],
  // Folding turns ى into ي. These are the common names in which it is read "a".
  [/^(من|هد|ند|نه|سه|ضح|سلم|ليل|لبن|سلو|نجو|رضو|مرو|بشر|جن|مصطف|مرتض|عيس|موس|يحي)ي$/, "$1a"],
  [/ه$/, "a"],
  ...Object.entries(ARABIC_LETTERS_BY_SOUND).map(([sound, letters]): Rewrite => [
    new RegExp(`[${letters}]`, "g"),
    sound,
  ]),
]

const LATIN_REWRITES: Rewrite[] = [
  [/^el(?=...)/, ""],
  [/^y[ou]+s+[iuo]f$/, "yusef"],
  [/(?<=[ie]n)e$/, ""],
  [/ph|v/g, "f"],
  [/kh|ck|c(?!h)|[q5]/g, "k"],
  [/[sc]h/g, "c"],
  [/th(?![iy]$)/g, "s"],
  [/gh|j/g, "g"],
  [/p/g, "b"],
  [/7/g, "h"],
  [/[23]/g, "a"],
  // A lone o or u is a short vowel, which Arabic omits, unless it is in the last syllable.
  [/(?<![ou])[ou](?=a|[^aeiouwy]+[aeiouy])/g, "a"],
  [/[ow]/g, "u"],
  [/ee|y/g, "i"],
  [/e/g, "a"],
]

/** Keeps the consonants, and the vowels that both scripts write: those around the last consonant. */
const SHARED_REWRITES: Rewrite[] = [
  [/h$/, "a"],
  [/(.)\1+/g, "$1"],
  [/^[aiu](?:[aiu]*(?=[^aiu]))?/, "_"],
  [/[aiu](?=.*[^aiu].*[^aiu])/g, ""],
  [/a(?!$)/g, ""],
]

const ABD_PREFIX = /(^| )(?:عبد ?(?:ال)?|abd ?(?:[eau]l(?= ?\p{L}{2}))? ?)(?=\p{L}{2})/gu
const ARTICLES = new Set(["el", "al"])

const toNameKey = (word: string) => {
  const scriptRewrites = /\p{Script=Arabic}/u.test(word) ? ARABIC_REWRITES : LATIN_REWRITES
  return [...scriptRewrites, ...SHARED_REWRITES].reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  )
}

/** Returns a phonetic key for each part of a name, equal for "Mohamed", "Muhammad" and «محمد». */
export const listNameKeys = (name: string) =>
  splitWords(splitWords(name).join(" ").replace(ABD_PREFIX, "$1abd "))
    .filter((word) => !ARTICLES.has(word))
    .map(toNameKey)

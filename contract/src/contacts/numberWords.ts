/** Digits, and their spellings in English, Arabic and Franco. */
const NUMBER_WORDS = [
  ["0", "zero|oh|o|زي?رو+|صفر|z[ie]+ro+|s[ei]fe?r"],
  ["00", "زيروهين|صفرين"],
  ["1", "one|واحد|وان|wa+[7h][ei]?d"],
  ["2", "two|ا[تث]نين|اثنان|تو|[ei]tn[aeiy]+n"],
  ["3", "three|[تث]لا[تث][ها]?|[ثس]ري|t[ae]?la+tah?"],
  ["4", "four|اربع[ها]?|فور|arba?[3a]ah?"],
  ["5", "five|خمس[ها]?|فايف|(?:5|kh)amsah?"],
  ["6", "six|ست[ها]?|سي?كس|s[ei]tt?ah?"],
  ["7", "seven|سبع[ها]?|سي?في?ن|sab[3a]ah?"],
  ["8", "eight|[تث]ما?ني[ها]|[تث]مان|ايت|tama+n[iey]+ah?"],
  ["9", "nine|تسع[ها]?|ناين|t[ei]s[3a]ah?"],
  ["10", "ten|عشر[ها]?|3?a(?:sh|4)a?rah?"],
  ["11", "eleven|ا?حداشر|[7h][ei]?da+(?:sh|4)ar"],
  ["12", "twelve|ا[تط]ناشر|[ei]tna+(?:sh|4)ar"],
  ["13", "thirteen|تلا?ت?[تط]اشر|tala+t+a(?:sh|4)ar"],
  ["14", "fourteen|اربع[تط]اشر|arba3ta(?:sh|4)ar"],
  ["15", "fifteen|خمس[تط]اشر|(?:5|kh)ama?sta(?:sh|4)ar"],
  ["16", "sixteen|ست?[تط]اشر|s[ei]t+a(?:sh|4)ar"],
  ["17", "seventeen|سبع[تط]اشر|saba?3ta(?:sh|4)ar"],
  ["18", "eighteen|تما?ن[تط]اشر|tamanta(?:sh|4)ar"],
  ["19", "nineteen|تسع[تط]اشر|t[ei]sa?3ta(?:sh|4)ar"],
  ["20", "twenty|عشرين|3[ei](?:sh|4)r[ei]+n"],
  ["30", "thirty|[تث]لا[تث]ين|talat[ei]+n"],
  ["40", "fou?rty|اربعين|arb[ei]?3[ei]+n"],
  ["50", "fifty|خمسين|(?:5|kh)ams[ei]+n"],
  ["60", "sixty|ستين|s[ei]t+[ei]+n"],
  ["70", "seventy|سبعين|sab3[ei]+n"],
  ["80", "eighty|[تث]مانين|taman[ei]+n"],
  ["90", "ninety|تسعين|t[ei]s3[ei]+n"],
  ["00", "hundred"],
  ["100", "ما?يه|m[ei]y+ah?"],
  ["200", "ميتين|m[ei]+t[ei]+n"],
  ["300", "تلا?تميه|t[ou]lt[ou]m[ei]y+a"],
  ["400", "ا?ربعميه|r[ou]b3[ou]m[ei]y+a"],
  ["500", "خمسميه|(?:5|kh)[ou]ms[ou]m[ei]y+a"],
  ["600", "ستميه|s[ou]t+[ou]m[ei]y+a"],
  ["700", "سبعميه|s[ou]b3[ou]m[ei]y+a"],
  ["800", "تما?نميه|t[ou]mn[ou]m[ei]y+a"],
  ["900", "تسعميه|t[ou]s3[ou]m[ei]y+a"],
] as const

// Larger numbers come first, so that "sixteen" is not read as "six".
const ENTRIES = [...NUMBER_WORDS].reverse()
const SPELLING = `(?:و|we?)?(?:${ENTRIES.map(([, spellings]) => `(${spellings})`).join("|")})`
const WHOLE_NUMBER_WORD = new RegExp(`^${SPELLING}$`)
const NUMBER_WORD_OR_DIGIT = new RegExp(String.raw`${SPELLING}|\d`, "g")
const MIN_JOINED_LENGTH = 7

const getDigits = (match: RegExpExecArray) =>
  ENTRIES[match.slice(1).findIndex(Boolean)]?.[0] ?? match[0]

/** Returns the digits that a normalized `word` stands for, also for "zero1zero", or null. */
export const parseNumberWord = (word: string) => {
  const match = WHOLE_NUMBER_WORD.exec(word)
  if (match) return getDigits(match)
  if (word.length < MIN_JOINED_LENGTH || /^[\do]+$/.test(word)) return null
  const parts = [...word.matchAll(NUMBER_WORD_OR_DIGIT)]
  return parts.map(([part]) => part).join("") === word ? parts.map(getDigits).join("") : null
}

/** Returns how often the digit after `precedingText` counts: 2 for "double", 3 for "triple". */
export const parseRepeatCount = (precedingText: string) => {
  if (/(?:double|دبل|دوبل)\s$/.test(precedingText)) return 2
  return /(?:triple|تري?بل)\s$/.test(precedingText) ? 3 : 1
}

import { evaluateNumber, NUMBER_SOURCE } from "#language/numberWords.ts"
import { compileWords, normalizeText } from "#language/patterns.ts"
import { formatCount } from "#platform/plurals.ts"

const EXPERIENCE_CUE = compileWords(
  "experience|exp|worked|working|(?:kh|5)ebra|خبره|خبرتي|اشتغلت|بشتغل|شغاله?",
)
const AGE =
  /(?:(?<!\p{L})(?:aged?|و?السن|و?العمر|عمري|سني)(?!\p{L})[^,،]*|\d\d years? old|عندي [1-6]\d سنه(?! خبره))/gu
const NO_EXPERIENCE = compileWords(
  "no (?:prior |previous |work )?experience|fresh(?:ly)? grad(?:uate[sd]?|s)?|(?:just|recently) graduated|recent graduates?|" +
    "(?:بدون|من غير|لا [يت]شترط|مش شرط|مش لازم|ما? ?عنديش) (?:ال)?خبره|حديث(?:ه|ي|و)? (?:ال)?تخرج|لسه متخرجه?",
)

const NUMBER = `(?:${NUMBER_SOURCE})`
const RANGE_END = String.raw`(?: ?(?:[-–—:~/]|to|الي|لـ?|حتي) ?${NUMBER})?`
const YEAR_UNIT = "(?:years?|yrs?|s[ei]neen|سنوات|سنين|سنه|اعوام|عام)"
const YEAR_COUNT = new RegExp(
  String.raw`(?<count>${NUMBER})${RANGE_END}[ +)]{0,3}${YEAR_UNIT}|` +
    String.raw`(?<!\p{L})(?:(?<two>سنتين|سنتان|عامين|sanatee?n)|سنه|a year|sana)(?!\p{L})`,
  "u",
)

/** Returns the years of experience that `text` states (a range's lower end), or null. */
export const findExperienceYears = (text: string) => {
  const normalized = normalizeText(text).text.replace(AGE, "")
  if (NO_EXPERIENCE.test(normalized)) return 0
  if (!EXPERIENCE_CUE.test(normalized) && !/years? (?:in|as|of) /.test(normalized)) return null

  const groups = YEAR_COUNT.exec(normalized)?.groups
  if (!groups) return null
  if (groups.count) return Math.floor(evaluateNumber(groups.count).value)
  return groups.two ? 2 : 1
}

export const formatYears = (yearCount: number) =>
  formatCount(yearCount, {
    en: { one: "# year", other: "# years" },
    ar: { one: "سنة", two: "سنتين", few: "# سنين", other: "# سنة" },
  })

import { splitWords } from "../text/tokenize.ts"
import { createMultiIndex } from "./multiIndex.ts"

/**
 * Words that replace each other inside the name of an occupation. They let one listed phrase,
 * "planning engineer", also match «مهندس planning» and "mohandes planning".
 */
const ROLE_SYNONYMS = [
  "manager مدير",
  "supervisor مشرف",
  "engineer eng مهندس",
  "developer dev programmer مطور مبرمج يبرمج",
  "specialist officer executive agent associate clerk coordinator اخصائي مسؤول مسئول موظف منسق",
  "representative rep مندوب",
  "technician tech فني صنايعي",
  "teacher tutor instructor teach مدرس معلم ادرس",
  "trainer coach مدرب",
  "designer مصمم يصمم",
  "accountant محاسب",
  "analyst محلل",
  "assistant مساعد",
  "consultant advisor استشاري مستشار",
  "administrator admin ادمن",
  "driver سواق سائق",
  "worker عامل",
  "doctor دكتور طبيب",
  "writer كاتب يكتب",
].map(splitWords)

const FIELD_SYNONYMS = ["sales سيلز مبيعات", "marketing تسويق", "quality جودة"].map(splitWords)

const getGroups = createMultiIndex([...ROLE_SYNONYMS, ...FIELD_SYNONYMS], (group) => group)

export const ROLE_WORDS = ROLE_SYNONYMS.flat()

export const listRoleSynonyms = (word: string) =>
  getGroups(word)
    .flat()
    .filter((synonym) => synonym !== word)

/** A "Payroll Manager" or "Payroll Intern" does the work of a payroll specialist at another rank. */
export const RANK_WORDS = new Set(
  splitWords(
    "manager director head lead leader supervisor intern trainee expert consultant strategist",
  ),
)

/** Adds the Arabic word order, role first, to an English name: "engineer planning". */
export const listWordOrders = (words: string[]) => {
  const lastWord = words.at(-1) ?? ""
  const endsWithRole = words.length > 1 && /^[a-z]/.test(lastWord) && ROLE_WORDS.includes(lastWord)
  const arabicRole = listRoleSynonyms(lastWord).find((word) => !/^[a-z]/.test(word))
  return endsWithRole && arabicRole ? [words, [arabicRole, ...words.slice(0, -1)]] : [words]
}

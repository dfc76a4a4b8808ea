import type { LocalizedText } from "@sekka/contract"
import { compileWords, normalizeText } from "#language/patterns.ts"

export const DEGREE_LEVELS = ["diploma", "bachelor", "master"] as const
export type DegreeLevel = (typeof DEGREE_LEVELS)[number]

const DEGREE_PATTERNS: Record<DegreeLevel, RegExp> = {
  diploma: compileWords("diploma|high school|deblom|دبلوم|مؤهل (?:فوق )?متوسط|ثانويه|معهد فني"),
  bachelor: compileWords(
    "bachelor(?:'?s)?|b\\.? ?sc|b\\.?com|b\\.?[as]\\.? (?:in|degree)|(?<!(?:high|master'?s?|mba|360)[ -])degree|faculty of|" +
      "graduated? (?:of|from|in)|(?:kh|5)err?[ie]e?ga?|بكالوريوس|ليسانس|مؤهل (?:عالي?|جامعي)|شهاده جامعيه|خريج(?:ه|ي)?|كليه",
  ),
  master: compileWords("master'?s|master (?:of|degree|in)|m\\.?sc|mba degree|phd|ماجستير|دكتوراه"),
}

export interface StudyField {
  id: string
  name: LocalizedText
  /** The other fields that employers accept this one for. */
  countsAs: string[]
  pattern: RegExp
}

const defineField = (
  en: string,
  ar: string,
  words: string,
  countsAs: string[] = [],
): StudyField => ({
  id: en,
  name: { en, ar },
  countsAs,
  pattern: compileWords(words),
})

const ENGINEERING = ["engineering"]

const STUDY_FIELDS = [
  defineField("accounting", "محاسبة", "accounting|accountancy|mo7asba|محاسبه", [
    "commerce",
    "finance",
    "business",
  ]),
  defineField("finance", "تمويل", "finance|تمويل", ["commerce", "business"]),
  defineField("marketing", "تسويق", "marketing|تسويق", ["commerce", "business"]),
  defineField("economics", "اقتصاد", "economics|اقتصاد", ["commerce", "business"]),
  defineField("business", "إدارة أعمال", "business|اداره (?:ال)?اعمال", ["commerce"]),
  defineField("commerce", "تجارة", "commerce|b\\.?com|t[eo]gara|تجاره", [
    "accounting",
    "finance",
    "business",
  ]),
  defineField("human resources", "موارد بشرية", "human resources?|hr|موارد بشريه", ["business"]),
  defineField("logistics", "لوجستيات", "logistics|supply chain|لوجستيات", ["business"]),
  defineField(
    "computer science",
    "حاسبات",
    "computers? sciences?|(?:computer|software) engineering|information (?:technology|systems)|7asbat|حاسبات|علوم (?:ال)?حاسب|نظم (?:ال)?معلومات",
  ),
  defineField("civil engineering", "هندسة مدنية", "civil|مدنيه?", ENGINEERING),
  defineField("architecture", "عمارة", "architectur(?:e|al)|عماره|معماريه?", ENGINEERING),
  defineField(
    "mechanical engineering",
    "هندسة ميكانيكا",
    "mechanical|mechatronics|ميكانيكا|ميكانيكيه",
    ENGINEERING,
  ),
  defineField(
    "electrical engineering",
    "هندسة كهربا",
    "electrical|electronics|telecommunications?|هندسه (?:كهرباء?|كهربائيه|اتصالات)",
    ENGINEERING,
  ),
  defineField(
    "industrial engineering",
    "هندسة إنتاج",
    "industrial|production engineering|هندسه (?:انتاج|صناعيه)",
    ENGINEERING,
  ),
  defineField("chemical engineering", "هندسة كيميائية", "chemical|هندسه كيميائيه", ENGINEERING),
  defineField(
    "engineering",
    "هندسة",
    "(?<!(?:al|civil|computer|software|production|ics|ions?) )engineering|handasa|هندسه(?! (?:ال)?(?:مدني|معمار|ميكاني|كهرب|اتصالات|انتاج|كيميا))",
  ),
  defineField("pharmacy", "صيدلة", "pharmacy|pharmaceutical sciences?|صيدله"),
  defineField("veterinary medicine", "طب بيطري", "veterinary|بيطري"),
  defineField("dentistry", "طب أسنان", "dentistry|اسنان"),
  defineField(
    "medicine",
    "طب",
    "(?<!veterinary )medicine|medical degree|طب(?! (?:ال)?(?:بيطري|اسنان))",
  ),
  defineField("nursing", "تمريض", "nursing|تمريض"),
  defineField("law", "حقوق", "law|7o2oo?2|حقوق|قانون"),
  defineField(
    "languages",
    "ألسن",
    "languages|linguistics|translation|literature|alsun|السن|لغات|ترجمه",
    ["arts"],
  ),
  defineField("media", "إعلام", "mass communications?|journalism|media|اعلام|صحافه"),
  defineField("design", "فنون", "design|(?:fine|applied|visual) arts?|فنون"),
  defineField("arts", "آداب", "(?<!(?:fine|applied|visual|bachelor of) )arts|اداب"),
  defineField("education", "تربية", "(?<=(?:in|of|studied) )education|تربيه"),
  defineField(
    "tourism and hotels",
    "سياحة وفنادق",
    "tourism|hospitality|hotel management|سياحه|فنادق",
  ),
  defineField("psychology", "علم نفس", "psychology|علم (?:ال)?نفس"),
  defineField("social work", "خدمة اجتماعية", "social work|sociology|خدمه اجتماعيه"),
  defineField("physiotherapy", "علاج طبيعي", "physiotherapy|physical therapy|علاج طبيعي"),
  defineField("agriculture", "زراعة", "agricultur(?:e|al)|زراعه"),
  defineField("statistics", "إحصاء", "statistics|math(?:s|ematics)?|احصاء|رياضيات", ["science"]),
  defineField(
    "science",
    "علوم",
    "(?<!(?:computers?|data|bachelor of|political|social) )science|chemistry|biology|physics|علوم(?! (?:ال)?حاسب)|كيمياء",
  ),
]

/** Returns the degree levels that `text` names, lowest first. */
export const findDegreeLevels = (text: string) => {
  const normalized = normalizeText(text).text
  return DEGREE_LEVELS.filter((level) => DEGREE_PATTERNS[level].test(normalized))
}

/** Returns the fields of study that `text` names, in its order. */
export const findStudyFields = (text: string) => {
  const normalized = normalizeText(text).text
  return STUDY_FIELDS.filter(({ pattern }) => pattern.test(normalized)).sort(
    (first, second) => normalized.search(first.pattern) - normalized.search(second.pattern),
  )
}

const STILL_STUDYING = compileWords("student|studying|undergraduate|طالبه?|بدرس|ادرس")

export const isStillStudying = (education: string) =>
  STILL_STUDYING.test(normalizeText(education).text)

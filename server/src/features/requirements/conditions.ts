import { compileWords } from "#language/patterns.ts"

/** Practical conditions that Egyptian ads set, which only the person can check. */
export const CONDITIONS = [
  {
    label: { en: "Military status", ar: "الموقف من التجنيد" },
    pattern: compileWords("military (?:status|service)|تجنيد|خدمه (?:ال)?عسكريه|شهاده (?:ال)?جيش"),
  },
  {
    label: { en: "A health certificate", ar: "شهادة صحية" },
    pattern: compileWords("health certificate|شهاده (?:ال)?صحيه"),
  },
  {
    label: { en: "A criminal record certificate", ar: "فيش جنائي" },
    pattern: compileWords("criminal record|فيش|صحيفه (?:ال)?حاله"),
  },
  {
    label: { en: "Syndicate membership", ar: "كارنيه النقابة" },
    pattern: compileWords("syndicate|نقابه"),
  },
  {
    label: { en: "Your own vehicle", ar: "عربية أو موتوسيكل" },
    pattern: compileWords(
      "(?:own(?:s|ing)?|have|has|having) (?:an? )?(?:private )?(?:car|vehicle|motorcycle)|car (?:owner|is a must)|(?:يمتلك|امتلاك|معاه|معاك) (?:سياره|عربيه|موتوسيكل)",
    ),
  },
  {
    label: { en: "A computer and internet", ar: "كمبيوتر ونت" },
    pattern: compileWords(
      "(?:own|personal|have a) (?:laptop|computer|pc)|(?:stable|reliable) internet|(?:انتر)?نت (?:ثابت|مستقر|كويس)",
    ),
  },
  {
    label: { en: "Shift work", ar: "شغل بالورديات" },
    pattern: compileWords("(?:rotational|rotating|night|work|overnight) shifts?|ورديات|شيفتات"),
  },
  {
    label: { en: "Living nearby", ar: "سكن قريب" },
    pattern: compileWords(
      "(?:lives?|living|resid(?:e|es|ing|ents?|ence)) (?:near(?:by)?|close to|in or near)|السكن (?:في|قريب|بالقرب)|من سكان",
    ),
  },
]

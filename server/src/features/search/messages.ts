import type { LocalizedText } from "@sekka/contract"
import { joinNames } from "#features/requirements/joinNames.ts"
import { formatCount } from "#platform/plurals.ts"

/** "Accountant" becomes "accountant", while "HR specialist" stays. */
const toCommonNoun = (name: string) =>
  name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())

/** Clauses of the sentence that says why a job fits. */
export const reasons = {
  both: (first: LocalizedText, second: LocalizedText) => ({
    en: `${first.en}${/,| and /.test(first.en) ? "," : ""} and ${second.en}`,
    ar: `${first.ar}، و${second.ar}`,
  }),
  relatedTo: (work: LocalizedText) => ({
    en: `close to ${toCommonNoun(work.en)} work`,
    ar: `قريبة من شغل ${work.ar}`,
  }),
  takesBeginners: { en: "takes fresh graduates", ar: "بيقبلوا حديثي التخرج" },
  isEntryLevel: { en: "suits the start of a career", ar: "مناسبة لبداية المشوار" },
  hasYears: (years: number) =>
    formatCount(years, {
      en: {
        one: "asks for a year's experience, which you have",
        other: "asks for # years' experience, which you have",
      },
      ar: {
        one: "طالبين سنة خبرة، ودي عندك",
        two: "طالبين سنتين خبرة، ودول عندك",
        few: "طالبين # سنين خبرة، ودول عندك",
        other: "طالبين # سنة خبرة، ودول عندك",
      },
    }),
  asksFor: (skills: LocalizedText[]) => ({
    en: `asks for ${joinNames(skills, "and").en}`,
    ar: `طالبين ${joinNames(skills, "and").ar}`,
  }),
  asksForOwnSkills: (skills: LocalizedText[]) => ({
    en: `asks for ${joinNames(skills, "and").en}, which you have`,
    ar: `طالبين ${joinNames(skills, "and").ar}، ${skills.length > 1 ? "ودول" : "وده"} عندك`,
  }),
  matchesSkills: (skillCount: number) => ({
    en: `matches ${skillCount} of your skills`,
    ar: `مناسبة لـ${skillCount} من مهاراتك`,
  }),
  paysEnough: { en: "pays what you asked", ar: "المرتب زي ما طلبت" },
  isNear: (town: LocalizedText) => ({
    en: `a short commute from ${town.en}`,
    ar: `مشوارها قريب من ${town.ar}`,
  }),
  isInHomeCity: { en: "based in your governorate", ar: "في محافظتك" },
}

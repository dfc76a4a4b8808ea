import { MAX_SAVED_SEARCHES, type LocalizedText, type PayPeriod } from "@sekka/contract"
import { formatCount } from "#platform/plurals.ts"

export const messages = {
  searchNotUnderstood: {
    en: "Say what work to look for, like “accountant in Mansoura”",
    ar: "اكتب الشغل اللي بتدوّر عليه، زي «محاسب في المنصورة»",
  },
  searchTooLong: {
    en: "That search is too long to follow. Use fewer words",
    ar: "البحث ده طويل أوي. اختصره شوية",
  },
  tooManySearches: {
    en: `You can follow up to ${MAX_SAVED_SEARCHES} searches. Stop following one first`,
    ar: `متابعاتك آخرها ${MAX_SAVED_SEARCHES}. وقّف واحدة الأول`,
  },

  anyWork: { en: "Any work", ar: "أي شغل" },
  inPlace: { en: "in", ar: "في" },
  or: { en: "or", ar: "أو" },
  remote: { en: "remote", ar: "من البيت" },
  listSeparator: { en: ", ", ar: "، " },

  newJobCount: (jobCount: number) =>
    formatCount(jobCount, {
      en: { one: "1 new job for you", other: "# new jobs for you" },
      ar: {
        one: "وظيفة جديدة ليك",
        two: "وظيفتين جداد ليك",
        few: "# وظايف جديدة ليك",
        other: "# وظيفة جديدة ليك",
      },
    }),
  bestMatch: (title: string): LocalizedText => ({
    en: `Best match: ${title}`,
    ar: `أنسبهم ليك: ${title}`,
  }),
  otherSearchCount: (searchCount: number) =>
    formatCount(searchCount, {
      en: { one: "and 1 other search", other: "and # other searches" },
      ar: { one: "وحاجة كمان", two: "وحاجتين كمان", few: "و# حاجات كمان", other: "و# حاجة كمان" },
    }),
  becauseFollowing: { en: "Because you follow", ar: "عشان متابع" },
  becauseProfile: {
    en: "Because of the skills on your profile",
    ar: "على حسب المهارات اللي في بروفايلك",
  },
  alsoProfile: { en: ", and for your profile's skills", ar: "، وعلى حسب مهارات بروفايلك" },
  matchesSearch: { en: "Matches your search for", ar: "مناسبة لبحثك عن" },
  matchesProfile: { en: "In your line of work", ar: "في مجال شغلك" },

  fitsRate: { en: "Fits your rate", ar: "مناسبة لسعرك" },
  egp: { en: "EGP", ar: "ج.م" },
  payFrom: { en: "From", ar: "من" },
  payUpTo: { en: "Up to", ar: "لحد" },
  openDigest: { en: "Open today's matches", ar: "افتح وظايف النهارده" },
}

export const PAY_PERIOD_LABELS: Record<PayPeriod, LocalizedText> = {
  job: { en: "for the job", ar: "للشغلانة" },
  hour: { en: "an hour", ar: "في الساعة" },
  day: { en: "a day", ar: "في اليوم" },
  month: { en: "a month", ar: "في الشهر" },
  year: { en: "a year", ar: "في السنة" },
}

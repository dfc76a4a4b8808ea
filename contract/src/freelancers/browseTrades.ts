/** The concepts that Browse offers before anything is typed, under names short enough for a tile. */
export const BROWSE_TRADES = [
  { id: "design", name: { en: "Design", ar: "تصميم" } },
  { id: "photographer", name: { en: "Photos", ar: "تصوير" } },
  { id: "crafts", name: { en: "Trades", ar: "صنايعية" } },
  { id: "software", name: { en: "Software", ar: "برمجة" } },
  { id: "marketing", name: { en: "Marketing", ar: "تسويق" } },
  { id: "media", name: { en: "Media", ar: "ميديا" } },
  { id: "writing-translation", name: { en: "Writing", ar: "كتابة وترجمة" } },
  { id: "education", name: { en: "Lessons", ar: "دروس" } },
  { id: "hospitality", name: { en: "Food", ar: "أكل وحلويات" } },
  { id: "events", name: { en: "Events", ar: "مناسبات" } },
  { id: "beauty-fitness", name: { en: "Beauty, fitness", ar: "تجميل ورياضة" } },
  { id: "construction", name: { en: "Building", ar: "مقاولات" } },
  { id: "accounting-finance", name: { en: "Accounts", ar: "حسابات" } },
  { id: "legal", name: { en: "Legal", ar: "قانون" } },
] as const

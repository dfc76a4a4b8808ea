export const messages = {
  appName: { en: "Sekka", ar: "سِكّة" },
  tagline: { en: "Your way to work", ar: "سكّتك للشغل" },
  unsubscribe: { en: "Unsubscribe", ar: "إلغاء الاشتراك" },
  resubscribeHint: {
    en: "To change your mind later, open Account, then Notification settings, in Sekka.",
    ar: "التشغيل تاني متاح في أي وقت من «حسابي» ثم «إعدادات الإشعارات» في سِكّة.",
  },
  invalidLinkTitle: { en: "This link doesn't work", ar: "اللينك ده مش شغال" },
  invalidLinkHint: {
    en: "Part of it may be missing. Open it again from the e-mail, or use the Sekka app.",
    ar: "ممكن يكون ناقص منه جزء. افتحه تاني من الإيميل، أو من تطبيق سِكّة.",
  },
  openTitle: { en: "Carry on in Sekka", ar: "نكمّل في سِكّة" },
  openHint: {
    en: "This opens on the phone where Sekka is installed.",
    ar: "اللينك ده بيفتح على الموبايل اللي عليه سِكّة.",
  },
  openAction: { en: "Open Sekka", ar: "افتح سِكّة" },
}

export const topicMessages = {
  digest: {
    consent: {
      en: "You get this at most once a day because your daily job digest is on.",
      ar: "الإيميل ده بيوصلك مرة في اليوم بالكتير، عشان ملخص الوظايف اليومي شغال عندك.",
    },
    question: { en: "Stop the daily job digest?", ar: "نوقف ملخص الوظايف اليومي؟" },
    confirmation: { en: "Your daily job digest is off", ar: "ملخص الوظايف اليومي وقف" },
  },
  checkins: {
    consent: {
      en: "You get this because you agreed to check-ins from Coach.",
      ar: "الإيميل ده وصلك عشان متابعة الكوتش شغالة عندك.",
    },
    question: { en: "Stop check-ins from Coach?", ar: "نوقف متابعة الكوتش؟" },
    confirmation: { en: "Check-ins from Coach are off", ar: "متابعة الكوتش وقفت" },
  },
}

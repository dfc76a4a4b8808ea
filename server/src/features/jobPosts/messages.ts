import { POST_LIMITS } from "@sekka/contract"

export const messages = {
  takenDown: {
    en: "A moderator took this post down, so it can't be reopened. To appeal, contact support from Account",
    ar: "المشرفين شالوا الإعلان ده، فمينفعش يتفتح تاني. لو عندك اعتراض، كلّم الدعم من «حسابي»",
  },
  pastDeadline: { en: "Choose today or a later day", ar: "الميعاد لازم يكون النهارده أو بعده" },
}

export const notificationTexts = {
  closed: (jobTitle: string) => ({
    title: { en: "A job you applied to has closed", ar: "شغلانة قدّمت عليها اتقفلت" },
    body: {
      en: `“${jobTitle}” no longer takes applications.`,
      ar: `التقديم على «${jobTitle}» خلص.`,
    },
  }),
  expiring: (jobTitle: string) => ({
    title: { en: "Your post closes soon", ar: "إعلانك قرّب يتقفل" },
    body: {
      en: `Still hiring for “${jobTitle}”? Renew it for free.`,
      ar: `لسه بتدوّر على حد لـ«${jobTitle}»؟ جدّد الإعلان ببلاش.`,
    },
  }),
  expired: (jobTitle: string) => ({
    title: { en: "Your post has closed", ar: "إعلانك اتقفل" },
    body: {
      en: `“${jobTitle}” was open for ${POST_LIMITS.lifetimeDays} days. You can reopen it any time.`,
      ar: `إعلان «${jobTitle}» كمّل ${POST_LIMITS.lifetimeDays} يوم. تقدر تفتحه تاني في أي وقت.`,
    },
  }),
}

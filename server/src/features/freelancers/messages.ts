import { PROFILE_LIMITS } from "@sekka/contract"

export const messages = {
  takenDown: {
    en: "A moderator took your profile down, so it can't be published. Once you've fixed it, contact support from Account",
    ar: "المشرفين شالوا بروفايلك، فمينفعش يتنشر. بعد ما يتعدّل، الدعم موجود في «حسابي»",
  },
  unknownSkill: { en: "Choose skills from the list", ar: "المهارات لازم تكون من القايمة" },
  portfolioFull: {
    en: `A portfolio holds ${PROFILE_LIMITS.portfolioSize} images. Remove one to add another`,
    ar: `معرض شغلك بيشيل ${PROFILE_LIMITS.portfolioSize} صورة بس. لازم صورة تتشال عشان نضيف غيرها`,
  },
  unknownSample: {
    en: "Choose samples that are in your portfolio",
    ar: "الصور لازم تكون من معرض شغلك",
  },
}

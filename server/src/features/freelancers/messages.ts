import { PROFILE_LIMITS } from "@sekka/contract"

export const messages = {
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

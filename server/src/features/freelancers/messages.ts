import { PROFILE_LIMITS } from "@sekka/contract"

export const messages = {
  takenDown: {
    en: "A moderator took your profile down, so it can't be published. Once you've fixed it, contact support from Account",
    ar: "المشرفين شالوا بروفايلك، فمينفعش يتنشر. عدّله وبعدين كلّم الدعم من «حسابي»",
  },
  portfolioFull: {
    en: `A portfolio holds ${PROFILE_LIMITS.portfolioSize} pictures. Remove one to add another`,
    ar: `البروفايل آخره ${PROFILE_LIMITS.portfolioSize} صورة. شيل واحدة عشان تضيف غيرها`,
  },
  unknownSample: {
    en: "Choose samples that are in your portfolio",
    ar: "اختار من صور شغلك اللي في البروفايل",
  },
}

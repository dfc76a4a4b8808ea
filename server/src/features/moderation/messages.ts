import type { LocalizedText } from "@sekka/contract"

export const messages = {
  targetRequired: { en: "Choose who or what to report", ar: "اختار هتبلّغ عن مين أو عن إيه" },
  cannotReportSelf: { en: "You can't report yourself", ar: "مينفعش تبلّغ عن نفسك" },
  alreadyResolved: { en: "This report is already resolved", ar: "البلاغ ده اتقفل خلاص" },
  actionUnavailable: {
    en: "That action doesn't apply to this report",
    ar: "الإجراء ده مينفعش مع البلاغ ده",
  },
}

const ITEM_NAMES = {
  profile: { en: "profile", ar: "بروفايلك" },
  job: { en: "job post", ar: "إعلانك" },
  review: { en: "review", ar: "تقييمك" },
}
type NamedItemType = keyof typeof ITEM_NAMES

const REVIEWED_TITLE = { en: "We've reviewed your report", ar: "راجعنا بلاغك" }

const quoteNote = (note: string): LocalizedText => ({
  en: `The moderator wrote: “${note}”`,
  ar: `رسالة المشرف: «${note}»`,
})

export const notificationTexts = {
  newReport: {
    title: { en: "New report", ar: "بلاغ جديد" },
    body: { en: "It needs a decision within 24 hours.", ar: "محتاج قرار خلال 24 ساعة." },
  },
  reportDueSoon: {
    title: { en: "A report is nearly due", ar: "بلاغ ميعاده قرّب" },
    body: { en: "It has waited 20 of its 24 hours.", ar: "مستني بقاله 20 ساعة من الـ24." },
  },
  reportUpheld: {
    title: REVIEWED_TITLE,
    body: {
      en: "It broke our rules, and we took action. Thank you for telling us.",
      ar: "طلع فيه مخالفة للقواعد واتصرّفنا. شكرًا على البلاغ.",
    },
  },
  reportDismissed: {
    title: REVIEWED_TITLE,
    body: {
      en: "We found nothing against our rules this time. If more happens, report it again.",
      ar: "ما لقيناش مخالفة للقواعد المرة دي. لو حصلت حاجة تانية، بلّغنا.",
    },
  },
  coachReplyReviewed: {
    title: REVIEWED_TITLE,
    body: {
      en: "A moderator has read the reply you sent us. Thank you for telling us.",
      ar: "حد من المشرفين قرا الرد اللي بلّغت عنه. شكرًا على البلاغ.",
    },
  },
  warned: (note: string) => ({
    title: { en: "A warning from Sekka", ar: "تحذير من سِكّة" },
    body: quoteNote(note),
  }),
  reinstated: {
    title: { en: "Your account is back", ar: "حسابك رجع" },
    body: { en: "We've lifted the suspension.", ar: "شلنا الإيقاف، وكل حاجة زي ما هي." },
  },
  takenDown: (itemType: NamedItemType, note: string) => ({
    title: {
      en: `We took down your ${ITEM_NAMES[itemType].en}`,
      ar: `شلنا ${ITEM_NAMES[itemType].ar}`,
    },
    body: quoteNote(note),
  }),
  restored: (itemType: NamedItemType) => ({
    title: {
      en: `We restored your ${ITEM_NAMES[itemType].en}`,
      ar: `رجّعنا ${ITEM_NAMES[itemType].ar}`,
    },
    body:
      itemType === "review"
        ? { en: "People can read it again.", ar: "بقى ظاهر للناس تاني." }
        : { en: "You can publish it again.", ar: "ينفع يتنشر تاني من دلوقتي." },
  }),
}

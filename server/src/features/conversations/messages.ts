import { formatNumber, type DealAction, type LocalizedText } from "@sekka/contract"

const formatPrice = (priceEgp: number): LocalizedText => ({
  en: `EGP ${formatNumber(priceEgp)}`,
  ar: `${formatNumber(priceEgp)} ج.م`,
})

const DEAL_NOTIFICATIONS: Record<DealAction, (price: LocalizedText) => LocalizedText> = {
  propose: (price) => ({
    en: `Proposed a deal for ${price.en}`,
    ar: `جالك عرض اتفاق بـ${price.ar}`,
  }),
  agree: (price) => ({
    en: `You have a deal for ${price.en}. You can now see each other's contacts`,
    ar: `اتفقتوا على ${price.ar}. بيانات التواصل بقت ظاهرة ليكم`,
  }),
  decline: (price) => ({
    en: `Declined your proposal of ${price.en}`,
    ar: `عرضك بـ${price.ar} اترفض`,
  }),
  withdraw: (price) => ({
    en: `Withdrew the proposal of ${price.en}`,
    ar: `العرض اللي بـ${price.ar} اتسحب`,
  }),
  finish: (price) => ({
    en: `Your ${price.en} deal was marked finished. You can leave a review now`,
    ar: `وصلنا تأكيد إن الشغلانة اللي بـ${price.ar} خلصت. تقدر تكتب تقييمك دلوقتي`,
  }),
}

export const messages = {
  ownProfile: { en: "This is your own profile", ar: "ده البروفايل بتاعك" },
  serviceUnavailable: { en: "That service is no longer offered", ar: "الخدمة دي مبقتش متاحة" },
  readOnly: {
    en: "You can't send anything in this chat now",
    ar: "مبقاش ينفع تبعت في المحادثة دي",
  },
  deliveryDatePassed: {
    en: "Choose today or a later day",
    ar: "ميعاد التسليم لازم يكون النهارده أو بعده",
  },
  dealNotFinished: { en: "Mark this deal finished first", ar: "أكّد تسليم الشغلانة دي الأول" },
  dealChanged: (priceEgp: number): LocalizedText => ({
    en: `The terms changed. The proposal is now ${formatPrice(priceEgp).en}`,
    ar: `الشروط اتغيّرت. العرض بقى ${formatPrice(priceEgp).ar}`,
  }),
  /** Why a deal action was refused, by the deal's current state. */
  dealConflicts: {
    none: { en: "There is no open proposal", ar: "مفيش عرض مفتوح دلوقتي" },
    proposed: { en: "This proposal is waiting for an answer", ar: "العرض ده لسه مستني رد" },
    agreed: {
      en: "The deal is agreed, so its terms are fixed",
      ar: "اتفقتوا خلاص، والشروط مينفعش تتغيّر",
    },
    finished: { en: "This deal is already finished", ar: "الشغلانة دي خلصت خلاص" },
  },
  newMessage: { en: "Sent you a message", ar: "رسالة جديدة مستنياك" },
  unnamedSender: { en: "News from your chats", ar: "جديد في رسايلك" },
  dealNotification: (action: DealAction, priceEgp: number) =>
    DEAL_NOTIFICATIONS[action](formatPrice(priceEgp)),
}

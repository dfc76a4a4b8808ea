import type { LocalizedText } from "@sekka/contract"

export const messages = {
  signedOut: { en: "Sign in to continue", ar: "سجّل دخولك عشان نكمّل" },
  suspended: { en: "This account is suspended", ar: "الحساب ده موقوف" },
  deletionPending: { en: "This account is waiting to be deleted", ar: "الحساب ده عليه طلب مسح" },
  moderatorsOnly: { en: "Only moderators can do this", ar: "دي للمشرفين بس" },
  wrongCode: {
    en: "That code isn't right. Check it and try again",
    ar: "الكود ده مش مظبوط. راجعه وجرّب تاني",
  },
  expiredCode: {
    en: "That code no longer works. Ask for a new one",
    ar: "الكود ده مبقاش شغال. اطلب كود جديد",
  },
  birthDateRequired: {
    en: "Enter your birth date to create your account",
    ar: "محتاجين تاريخ ميلادك عشان نعمل الحساب",
  },
  smsUnavailable: {
    en: "We can't send text messages right now. Use your e-mail instead",
    ar: "مش قادرين نبعت الكود على الموبايل دلوقتي. جرّب بالإيميل",
  },
  deliveryFailed: {
    en: "We couldn't send the code. Try again",
    ar: "معرفناش نبعت الكود. جرّب تاني",
  },
  identityTaken: { en: "That already signs in to another account", ar: "ده مربوط بحساب تاني" },
  codeSubject: { en: "Your Sekka code", ar: "كود الدخول لسِكّة" },
  codeText: (code: string, lifetimeMinutes: number): LocalizedText => ({
    en: `${code} is your Sekka code. It works for ${lifetimeMinutes} minutes. Don't share it.`,
    ar: `${code} كود دخولك لسكة. صالح ${lifetimeMinutes} دقايق، ما تقولوش لحد.`,
  }),
}

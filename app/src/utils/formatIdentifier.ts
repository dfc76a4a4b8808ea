const EGYPTIAN_MOBILE = /^\+20(\d{2})(\d{4})(\d{4})$/

/** An e-mail address as it is, or a mobile as Egyptians write it, kept left to right in any text. */
export const formatIdentifier = (identifier: string) =>
  `\u2066${identifier.replace(EGYPTIAN_MOBILE, "0$1\u00A0$2\u00A0$3")}\u2069`

/** An Egyptian E.164 number in national form, for an editable field. */
export const toNationalPhone = (phone: string) => phone.replace(/^\+20/, "0")

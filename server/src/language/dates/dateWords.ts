// Alternatives are written for normalized text: lower case, Latin digits, ا, ه and ي.

export const MONTHS: Record<string, string> = {
  1: "jan(?:uary)?|يناير|كانون الثاني",
  2: "feb(?:ruary)?|فبراير|شباط",
  3: "mar(?:ch)?|مارس|اذار",
  4: "apr(?:il)?|ابريل|نيسان",
  5: "may|مايو|ايار",
  6: "june?|يوني[وه]|حزيران",
  7: "july?|يولي[وه]|تموز",
  8: "aug(?:ust)?|اغسطس|اب",
  9: "sep(?:t(?:ember)?)?|سبتمبر|ايلول",
  10: "oct(?:ober)?|اكتوبر|تشرين الاول",
  11: "nov(?:ember)?|نوفمبر|تشرين الثاني",
  12: "dec(?:ember)?|ديسمبر|كانون الاول",
}

/** By the index that Date.getDay returns. */
export const WEEKDAYS: Record<string, string> = {
  0: "sunday|الا?حد(?! (?:الادني|الاقصي))|el ?7add?",
  1: "monday|الا[تث]نين|el ?etne+n",
  2: "tuesday|ال[تث]لا[تث](?:اء)?|el ?ta?lat",
  3: "wednesday|الاربع(?:اء|ا)?|el ?arba3a?",
  4: "thursday|الخميس|el ?(?:kh|5)am[ei]+s",
  5: "friday|الجمعه|el ?gom3a",
  6: "saturday|السبت|el ?sabt",
}

export const UNITS = {
  second: "ثانيه|ثواني?|seconds?|secs?|s",
  minute: "دقيقه|دقا[يئ]ق|د|minutes?|mins?|m",
  hour: "ساعه|ساعات|س|hours?|hrs?|h|sa3(?:at|a)",
  day: "يوما?|ايام|تيام|days?|d|yo+u?m|ayy?am",
  week: "اسبوعا?|اسابيع|weeks?|wks?|w|[eo]sbo+u?3|asab[ei]+3",
  month: "شهرا?|شهور|اشهر|months?|mos?|shahr|sh[ou]h[ou]+r",
  year: "سنه|سنين|سنوات|عاما?|اعوام|years?|yrs?|y",
}
export type DateUnit = keyof typeof UNITS

/** Arabic has a dual: «يومين» is two days. */
export const DUAL_UNITS: Record<DateUnit, string> = {
  second: "ثانيت[يا]ن",
  minute: "دقيقت[يا]ن",
  hour: "ساعت[يا]ن|sa3t[ei]+n",
  day: "يوم[يا]ن|yo+u?m[aei]+n",
  week: "اسبوع[يا]ن|[eo]sbo+u?3[ei]+n",
  month: "شهر[يا]ن|shahr[ei]+n",
  year: "سنت[يا]ن|عام[يا]ن",
}

/** By the offset in days from today. */
export const NAMED_DAYS: Record<string, string> = {
  "-2": "اول (?:من )?(?:امس|امبارح)|(?:the )?day before yesterday",
  "-1": "(?:ال|بال)?امس|امبارح|yesterday|e?mbare7",
  0: "النهار ?د[ها]|انهارد[ها]|اليوم|الليله|الان|دلوقتي|حالا|today|tonight|just (?:now|posted)|right now|(?:el ?|en)?naharda",
  1: "بكر[ها]|غدا|الغد|tomorrow|bokra",
  2: "بعد (?:بكر[ها]|غد)|(?:the )?day after tomorrow|ba3d bokra",
}

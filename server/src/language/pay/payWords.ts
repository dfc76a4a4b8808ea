// Alternatives are written for normalized text: lower case, Latin digits, ا, ه and ي.

/** By ISO 4217 code. A qualified name comes before the bare name that it starts with. */
export const CURRENCIES = {
  GBP: "£|gbp|(?:جنيه )?استرليني|pounds? sterling",
  EGP: String.raw`egp|e£|l\.? ?e\.?|جنيه(?:ا|ات)?(?: مصريا?)?|جني|ج\.? ?م\.?|ج|(?:egyptian )?pounds?|ge?n[eia]{1,2}h`,
  CAD: String.raw`cad|ca?\$|دولار كندي`,
  AUD: String.raw`aud|au?\$`,
  USD: String.raw`usd|us\$|\$|دولار(?:ا|ات)?(?: امريكي)?|(?:us )?doll?ars?`,
  EUR: "€|euros?|eur|يورو",
  QAR: "qar|ريال قطري",
  OMR: "omr|ريال عماني",
  SAR: String.raw`sar|sr|ريال(?: سعودي)?|ر\.س|ri?yals?`,
  AED: "aed|درهم(?: اماراتي)?|dirhams?",
  JOD: "jod|دينار اردني",
  BHD: "bhd|دينار بحريني",
  LYD: "lyd|دينار ليبي",
  KWD: "kwd|kd|دينار(?: كويتي)?",
  CHF: "chf",
  INR: "inr|₹",
  SGD: "sgd",
  PLN: "pln|zł",
  CZK: "czk|kč",
  MXN: "mxn",
}

const PER = String.raw`(?:/ ?|per |an? |each |every |في ال|فال|ف ال|بال|لل|كل |عن ال|f(?:e|i|i e| e)?l ?)`

/** "week" is recognised so that weekly pay is never taken for monthly; a Job cannot store it. */
export const PERIODS_AFTER_AMOUNT = {
  hour: `${PER}(?:hour|hr|h|ساعه|sa3a)|hourly|hour$|الساعه`,
  day: `${PER}(?:day|shift|يوم|شيفت|ورديه|yo+u?m)|daily|day$|يومي[اه]?|يوميان|yaw?me?yan?`,
  week: `${PER}(?:week|wk|اسبوع|[eo]sbo+3)|weekly|week$|اسبوعيا?`,
  month: String.raw`${PER}(?:month|mo|m|شهر|shahr)|monthly|month$|p\.m\.|شهري[اه]?|shahr[eiy]+a?n?`,
  year: String.raw`${PER}(?:year|yr|annum|سنه|عام|sana)|yearly|year$|annually|p\.a\.|سنويا`,
  job: `${PER}(?:project|job|task|piece|video|article|design|session|مشروع|قطعه|فيديو|مقال|تصميم|حصه|جلسه|اوردر)|fixed price`,
}

/** Words that introduce pay, by the period that they state. */
export const PAY_LABELS = {
  hour: "hourly (?:rate|pay|wage)|(?:سعر |اجر )?الساعه(?= ?[ب:])|(?:سعر|اجر) الساعه",
  day: "يوميه|da(?:il)?y (?:rate|pay|wage)|اليوم(?= ?ب)|الشيفت(?= ?ب)|اجر (?:ال)?يومي?|yaw?me?y+a|yome?y+a",
  week: "اسبوعيه|الاسبوع(?= ?ب)|weekly (?:pay|wage|salary)|(?:مرتب|راتب|قبض) (?:ال)?اسبوعي",
  month: "شهريه|monthly (?:net |gross )?(?:salary|pay|income)|(?:مرتب|راتب|دخل) (?:ال)?شهري",
  year: "(?:annual|yearly) (?:base |gross )?(?:salary|pay|compensation)|راتب (?:ال)?سنوي",
  job: "ميزاني(?:ه|تي|تنا)|budget|بادجت|m[ei]zan[eiy]+a|مقاوله",
  salary:
    "مرتب(?:ات|ك|ه)?|راتب|رواتب|قبض|سالري|اساسي|ثابت|salary|salaries|basic|fixed|net|m[ou]?ratt?ab|rateb",
  other:
    "اجر|اجره|دخلك?|اتعاب|سعر|هدفع|[هب]?تقبضي?|[هت]{0,2}ا?كسب|[هت]{0,2}ا?ربح|مكافاه شهريه|pay|pays|paying|wages?|rate|compensation|package|income|earn|stipend",
}

/** Words that introduce money that is paid on top of the pay. */
export const EXTRA_LABELS = [
  "عموله|عمولات|كوميشن|حوافز|حافز|بونص|بدل|بدلات|اوفر ?تايم|تارجت|زياده|تبس|تيبس",
  "commissions?|bonus(?:es)?|incentives?|allowances?|overtime|target|kpis?|tips",
  "تامين (?:طبي|صحي|اجتماعي)|medical insurance|raised|revenue|funding|worth",
].join("|")

/** Words that introduce money that the applicant would pay. */
export const COST_LABELS = [
  "(?:you|must|only|please|just|first|applicants|candidates|have to|need to) pay|^pay(?= $)|(?:by|after) paying|كورس|حجز|تسجيل|تفعيل|تاشيره|فيزا|مقدم",
  "(?:اتعاب|عموله|حق|نسبه) (?:ال)?(?:مكتب|وسيط|سمسار)|(?<!(?:مرتب|راتب|سعر|اجر|دخل|عدد|سن|طول) )المطلوب(?: منك)?(?= $)|you (?:only |just )?cover",
  "رسوم|مصاريف|استماره|اشتراك|عربون|تامين|جديه|تمن|ثمن|تكلف(?:ه|ته|تها)|سعره|مقابل|شراء|تشتري|باقه|غرامه|خصم|ايداع",
  "[هت]{1,2}دفعي?|ادفعي?|دفع|سداد|[هت]{0,2}حولي?|تحويل|اشحني?|[ات]بعتي?|وصل|ايصال",
  "fees?|deposit|top[ -]?up|send|transfer|costs?|buy|purchase|invest|e?dfa3|7aw+el|rosoo?m",
].join("|")

/** What a number counts when it is not money. */
export const COUNTED_NOUNS = [
  "سنه|سنين|سنوات|عام|اعوام|شهر|شهور|اشهر|اسبوع|اسابيع|يوم|ايام|ساعه|ساعات|دقيقه|صباحا|مساء|ص|م",
  "موظف|موظفين|عامل|عمال|فرد|افراد|عميل|متابع|مشاهده|فرع|فروع|غرفه|متر|سم|كيلو|قطعه|كلمه|وجبه|وجبات|منتج|صفحه",
  "years?|yrs?|months?|weeks?|days?|hours?|hrs?|minutes?|am|pm|sana|s[ei]n[ei]+n|sa3(?:a|at)|ayam|yo+m|sh[ou]+h?o*r",
  "employees?|people|users?|customers?|clients?|followers?|views?|words?|branches|applicants?|videos?|resolution",
].join("|")

export const BOUNDS = {
  at_least:
    "فوق|اكتر من|اكثر من|اعلي من|(?:لا|ما?) ?يقلش? عن|مش اقل من|ع(?:لي)? ?الاقل|[يت]بدا من|above|over|more than|at least|min(?:imum)?|start(?:s|ing) (?:at|from)|not? less than|fo+2|aktar me?n",
  at_most:
    "لحد|حتي|لغايه|تحت|اقل من|(?:لا|ما?) ?يزيدش? عن|مش اكتر من|[يت]و?صل(?: ل| الي)?|حد اقصي|اخري|بالكتير|up ?to|under|below|less than|at most|max(?:imum)?|not? more than|le?7add?|a2al me?n",
}

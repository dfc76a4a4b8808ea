// Patterns are written for normalized text (see normalizeText) in which each sum of money has been
// replaced by MONEY.
export const MONEY = "¤"

/** Matches the space between two words, with up to `count` other words in it but no negation. */
const skipWords = (count: number) =>
  String.raw`[:,،]?(?: (?!(?:و?(?:بدون|مفيش|لا|غير)|no|without|\+) (?!${MONEY}))\S+){0,${count}}? `
export const joinNear = (count: number, ...parts: string[]) =>
  parts.map((part) => `(?:${part})`).join(`${skipWords(count)}(?:و?(?:بال|لل|ال|ب|ل)?)`)
export const joinEitherWay = (count: number, left: string, right: string) =>
  `${joinNear(count, left, right)}|${joinNear(count, right, left)}`

export const SUM = `${MONEY}+`
export const PRICE = `(?:ب ?|for (?:only |just )?|costs? |is |b |be )${SUM}`
export const FEE =
  "رسوم|رسم|مصاريف|مصروفات|تكلفه|تكاليف|[تث]من|سعر|قيمه|حق|فلوس|r[ou]s[ou]+m|masar[ei]+f|taman"
export const YOU_PAY =
  "[هبح]?تدفع(?:ي|وا?)?|ادفع(?:ي|وا?)?|[هبح]?تسددي?|سداد|(?<!يتم )دفع|يدفع (?:ال)?متقدم|(?:ha|h)?t?edfa3i?"
export const YOU_SEND =
  "[هبح]?تحول(?:ي|وا?)?|حول(?:ي|وا?|لنا|لي|يلي)?|تحويل|[هبح]?تبعت(?:ي|وا?|لنا|لي)?|ابعت(?:ي|وا?|لنا|لي|يلي|ه|يه)?|[ات]رسلي?|ارسال|send|sent|transfer(?:red)?|(?:te?)?7aw+eli?|[et]+b3at(?:i|l[iy]|lena)?"
export const YOU_FORWARD =
  "(?:[ات]بعت|ت?قول|ت?ملي|[ات]رسل|[ات]دي)ي?ها?(?:و?لنا|و?لي)?|(?:send|forward|share|read) it"
export const INCOMING_CODE = joinNear(
  2,
  "[هحس]?[يت](?:وصل|صل|جي) ?(?:ك|لك|ليك)|[هح]نبعت ?لك|you(?: will|'ll) (?:receive|get)",
  "كود|رمز|رساله(?= \\S+ (?:\\d|رقم|ارقام|كود))|code",
)
export const HIRING_STEP =
  "تقديم|استماره|تسجيل|ملف|اداريه|تدريب|كورس|دوره|يوني ?فورم|زي|لبس|كارنيه|كشف|تحاليل|تعيين|توظيف|مقابله|انترفيو|اختبار|امتحان|اب[ي]?لي?كيشن|حجز|تفعيل|عضويه|اشتراك|انضمام|خامات|رمزي[ه]?|ta2deem|tasg[ei]+l|estemara|training|course|application|uniform"
// Beside a sum that is not the pay, each of these says what the applicant would pay for.
export const PAYMENT_PRETEXT =
  "رسوم|استماره|حجز|تفعيل|عضويه|[ات]شتركي?|eshterak|كورس|كارنيه|فتح (?:ال)?ملف|مسترده?|[هب]?[يت]سترد\\p{L}*|[هب]?[يت]رجعو?لك|قبل (?:ال)?(?:تعيين|استلام|مقابله|انترفيو)|refund(?:able|ed)|before you (?:start|begin|join)|to (?:activate|register|reserve)"
// An honest ad names a sum only for what the worker gets, which none of these can describe.
export const APPLICANT_EXPENSE = [
  "دمغه|دمغات|طوابع|تصريح|استخراج|تخليص (?:ال)?(?:ورق|اوراق)|تحاليل(?! طبيه)|كشف (?:ال)?طبي|اجراءات|ايداع|باقه|جديه|عربون",
  "(?:اتعاب|عموله|حق|نسبه) (?:ال)?(?:مكتب|وسيط|سمسار)|قبل (?:ال)?(?:سفر|بدء|نزول|توقيع)|قبل ما ت\\p{L}+|نص(?:هم|ه)? قبل|[به]?[يت]تدفع(?:وا)?",
  "payable|in advance|at your (?:own )?(?:expense|cost)|(?:paid|due) (?:before|(?:on|at) (?:the |your )?(?:first day|day one|interview|registration|sign.?up))|you (?:only |just )?cover",
].join("|")
export const YOU_BRING = "هات(?:ي|وا?)?|[هب]?ت?جيب(?:ي|وا?)? معا\\p{L}+|احضار|bring(?! in)"
// The job itself is to sell or to take customers' money.
export const SALES_DUTY =
  "من (?:ال)?(?:عملاء|عميل|طلاب|طلبه|مرضي|نزلاء|زباين|زبائن)|لل(?:عملاء|نزلاء|زباين)|[به]?تبيعي?"
export const WORKER_BENEFIT =
  "سلف(?:ه)?|مكافا[هت]|منحه|هديه|بدل|[به]?ت(?:اخد|قبض)ي?(?:هم|ها)|allowance|stipend|bonus"
// None of these is a sign alone. Each is one beside a price that the ad's pay does not explain.
export const CONDITION_WORDS = [
  HIRING_STEP,
  YOU_PAY,
  YOU_SEND,
  "رسوم|مصاريف|مقابل|ضمان|[هب]?[ات]شحني?|تذكره|شهاده|شراء|[هب]?[ات]شتري|لازم|يشترط|شرط|اجباري|عليكي?|قبل|مقدما?",
  "fees?|costs?|pay|buy|purchase|certificat(?:e|ion)|licen[cs]e|kit|badge|must|mandatory|before|lazem|3ale+k[iy]?|2?abl",
].join("|")
export const WALLET =
  "(?:فودافون|اتصالات|اوران?ن?ج|وي) ?(?:كاش|باي)|انستا ?باي|محفظه|فوري|(?:vodafone|vf|etisalat|orange) ?cash|insta ?pay|wallet|fawry|western union|usdt|ma7faza"
export const VISA =
  "فيزا|فيزه|تاشيره|تاشيرات|عقد (?:ال)?(?:عمل|سفر)|عقود (?:عمل|سفر)|visas?|work permit"
export const LIKE_TASK = [
  "لايكا?ت?|اعجاب(?:ات)?|سبسكرايب|فولو",
  joinNear(
    2,
    "مشاهده|تشوف|[هب]?تتفرجي?|اتفرجي?|شاهد|تقييم|[هب]?ت?قيمي?|ضغط|تابعي?",
    "فيديو(?:هات)?|اعلان(?:ات)?|منتج(?:ات)?|فنادق|مطاعم|قنوات|حساب(?:ات)? (?:تيك|انست\\p{L}+|مشاهير)",
  ),
  joinNear(
    3,
    "liking|(?:just|to|you|simply|and|te3mel|e3mel|^) ?likes?|rating|watch(?:ing)?|click(?:ing)?",
    "videos|posts|products|ads|hotels|pages",
  ),
].join("|")
export const CARD_SECRET = [
  joinNear(
    0,
    "رقم|ارقام|بيانات|صور[هي]?|باسورد|ra2m|soret",
    "(?:el )?(?:فيزا|فيزتك|كارت|كارتك|visa|card)|بطاق(?:ه|تك) (?:ال)?(?:بنك|بنكيه|ائتمان|ائتمانيه|مصرفيه)",
  ),
  joinNear(0, "رقم|ارقام", "اللي|التي|الموجوده?", "علي|ع|في|ورا", "كارت|فيزا|ضهر|ظهر"),
  joinNear(1, "باسورد|كلمه (?:ال)?(?:سر|مرور)", `${WALLET}|بنك`),
  "(?:ال)?رقم (?:ال)?سري|(?:كود|رمز) (?:ال)?(?:تحقق|تفعيل|تاكيد)|cvv|cvc|otp",
  joinNear(
    2,
    "كود|رمز|code",
    "[هبح]?[يت]?(?:وصل|جي|جا) ?(?:ك|لك|لكم|ليك)|hay?[ei]?(?:g[ie]+|wsal+)l?[ae]k|you (?:will )?(?:receive|get)|sent to you(?:r)?|we (?:send|text)",
  ),
  "card (?:details|number|photo|pin)|(?:verification|sms|pin|one-time) (?:code|password)|your (?:bank|debit|credit|atm|visa) card|banking (?:password|login)",
].join("|")

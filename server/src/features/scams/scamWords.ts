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
export const PRICE = `(?:ب ?|for |costs? |is |b |be )${SUM}`
export const FEE =
  "رسوم|رسم|مصاريف|مصروفات|تكلفه|تكاليف|[تث]من|سعر|قيمه|حق|فلوس|r[ou]s[ou]+m|masar[ei]+f|taman"
export const YOU_PAY =
  "[هبح]?تدفع(?:ي|وا?)?|ادفع(?:ي|وا?)?|[هبح]?تسددي?|سداد|(?<!يتم )دفع|يدفع (?:ال)?متقدم|(?:ha|h)?t?edfa3i?"
export const YOU_SEND =
  "[هبح]?تحول(?:ي|وا?)?|حول(?:ي|وا?|لنا|لي|يلي)?|تحويل|[هبح]?تبعت(?:ي|وا?|لنا|لي)?|ابعت(?:ي|وا?|لنا|لي|يلي|ه|يه)?|[ات]رسلي?|ارسال|send|sent|transfer(?:red)?|(?:te?)?7aw+eli?|[et]+b3at(?:i|l[iy]|lena)?"
export const HIRING_STEP =
  "تقديم|استماره|تسجيل|ملف|اداريه|تدريب|كورس|دوره|يوني ?فورم|زي|لبس|كارنيه|كشف|تحاليل|تعيين|توظيف|مقابله|انترفيو|اختبار|امتحان|اب[ي]?لي?كيشن|حجز|تفعيل|عضويه|اشتراك|انضمام|خامات|رمزي[ه]?|ta2deem|tasg[ei]+l|estemara|training|course|application|uniform"
// Beside a sum that is not the pay, each of these says what the applicant would pay for.
export const PAYMENT_PRETEXT =
  "رسوم|استماره|حجز|تفعيل|عضويه|[ات]شتركي?|eshterak|كورس|كارنيه|فتح (?:ال)?ملف|مسترده?|[هب]?[يت]سترد\\p{L}*|[هب]?[يت]رجعو?لك|قبل (?:ال)?(?:تعيين|استلام|مقابله|انترفيو)|refund(?:able|ed)|before you (?:start|begin|join)|to (?:activate|register|reserve)"
export const WALLET =
  "(?:فودافون|اتصالات|اوران?ن?ج|وي) ?(?:كاش|باي)|انستا ?باي|محفظه|فوري|(?:vodafone|vf|etisalat|orange) ?cash|insta ?pay|wallet|fawry|western union|usdt|ma7faza"
export const VISA =
  "فيزا|فيزه|تاشيره|تاشيرات|عقد (?:ال)?(?:عمل|سفر)|عقود (?:عمل|سفر)|visas?|work permit"
export const LIKE_TASK = [
  "لايكا?ت?|اعجاب(?:ات)?|سبسكرايب|فولو",
  joinNear(
    1,
    "مشاهده|تشوف|[هب]?تتفرجي?|اتفرجي?|شاهد|تقييم|[هب]?تقيمي?|ضغط",
    "فيديو(?:هات)?|اعلان(?:ات)?|منتج(?:ات)?|فنادق|مطاعم",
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
    "رقم|ارقام|بيانات|صوره|باسورد|ra2m|soret",
    "(?:el )?(?:فيزا|فيزتك|كارت|كارتك|visa|card)|بطاق(?:ه|تك) (?:ال)?(?:بنك|بنكيه|ائتمان|ائتمانيه|مصرفيه)",
  ),
  "(?:ال)?رقم (?:ال)?سري|(?:كود|رمز) (?:ال)?(?:تحقق|تفعيل|تاكيد)|cvv|cvc|otp",
  joinNear(
    2,
    "كود|رمز|code",
    "[هبح]?[يت]?(?:وصل|جي|جا) ?(?:ك|لك|لكم|ليك)|hay?[ei]?(?:g[ie]+|wsal+)l?[ae]k|you (?:will )?(?:receive|get)|sent to you(?:r)?|we (?:send|text)",
  ),
  "card (?:details|number|photo|pin)|(?:verification|sms|pin|one-time) (?:code|password)|your (?:bank|debit|credit|atm|visa) card|banking (?:password|login)",
].join("|")

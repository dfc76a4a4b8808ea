import type { ScamSign } from "@sekka/contract"

// Patterns are written for normalized text (see normalizeText) in which each sum of money has been
// replaced by MONEY.
export const MONEY = "¤"

export interface ScamRule {
  kind: ScamSign["kind"]
  /** Any one of these phrases is the sign. */
  phrases: string[]
  /** Words that must be somewhere in the ad. */
  adContext?: string
  /** Words that give the phrase an honest meaning when they are in its sentence. */
  exceptions?: string
}

/** Matches the space between two words, with up to `count` other words in it but no negation. */
const skipWords = (count: number) =>
  String.raw`[:,،]?(?: (?!(?:و?(?:بدون|مفيش|لا|غير)|no|without|\+) (?!${MONEY}))\S+){0,${count}}? `
const joinNear = (count: number, ...parts: string[]) =>
  parts.map((part) => `(?:${part})`).join(`${skipWords(count)}(?:و?(?:بال|لل|ال|ب|ل)?)`)
const joinEitherWay = (count: number, left: string, right: string) =>
  `${joinNear(count, left, right)}|${joinNear(count, right, left)}`

const SUM = `${MONEY}+`
const PRICE = `(?:ب ?|for |costs? |is |b |be )${SUM}`
const FEE =
  "رسوم|رسم|مصاريف|مصروفات|تكلفه|تكاليف|[تث]من|سعر|قيمه|حق|فلوس|r[ou]s[ou]+m|masar[ei]+f|taman"
const YOU_PAY =
  "[هبح]?تدفع(?:ي|وا?)?|ادفع(?:ي|وا?)?|[هبح]?تسددي?|سداد|(?<!يتم )دفع|يدفع (?:ال)?متقدم|(?:ha|h)?t?edfa3i?"
const YOU_SEND =
  "[هبح]?تحول(?:ي|وا?)?|حول(?:ي|وا?|لنا|لي|يلي)?|تحويل|[هبح]?تبعت(?:ي|وا?|لنا|لي)?|ابعت(?:ي|وا?|لنا|لي|يلي|ه|يه)?|[ات]رسلي?|ارسال|send|sent|transfer(?:red)?|(?:te?)?7aw+eli?|[et]+b3at(?:i|l[iy]|lena)?"
const HIRING_STEP =
  "تقديم|استماره|تسجيل|ملف|اداريه|تدريب|كورس|دوره|يوني ?فورم|زي|لبس|كارنيه|كشف|تحاليل|تعيين|توظيف|مقابله|انترفيو|اختبار|امتحان|اب[ي]?لي?كيشن|حجز|تفعيل|عضويه|اشتراك|انضمام|خامات|رمزي[ه]?|ta2deem|tasg[ei]+l|estemara|training|course|application|uniform"
// Beside a sum that is not the pay, each of these says what the applicant would pay for.
const PAYMENT_PRETEXT =
  "رسوم|استماره|حجز|تفعيل|عضويه|كورس|كارنيه|فتح (?:ال)?ملف|مسترده?|[هب]?[يت]سترد\\p{L}*|[هب]?[يت]رجعو?لك|قبل (?:ال)?(?:تعيين|استلام|مقابله|انترفيو)|refund(?:able|ed)|before you (?:start|begin|join)|to (?:activate|register|reserve)"
const WALLET =
  "(?:فودافون|اتصالات|اوران?ن?ج|وي) ?(?:كاش|باي)|انستا ?باي|محفظه|فوري|(?:vodafone|vf|etisalat|orange) ?cash|insta ?pay|wallet|fawry|western union|usdt|ma7faza"
const VISA = "فيزا|فيزه|تاشيره|تاشيرات|عقد (?:ال)?(?:عمل|سفر)|عقود (?:عمل|سفر)|visas?|work permit"
const LIKE_TASK = [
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
const CARD_SECRET = [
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

/** In order of precedence: a sentence shows the first kind that it matches. */
export const SCAM_RULES: ScamRule[] = [
  {
    kind: "blank_receipt",
    phrases: [
      "(?:وصل|وصلين|ايصال|ايصالين|ايصالات|وصولات|وصلات) (?:ال)?امانه|(?:wasl|e+sal) amana|كمبيال(?:ه|ات)",
      joinNear(2, "شيكا?ت?|ورقه?|ايصال|وصل|[هب]?تمضي|توقيع|امضاء?", "ع(?:لي)? ?بياض|فاضيه?"),
      joinNear(3, "sign(?:s|ing|ed)?", "blank|trust receipts?|promissory notes?"),
      "blank (?:signed )?(?:cheque|check|trust receipt|receipt|promissory note)",
    ],
    exceptions: "قضايا|دعاوي|جنح|تحصيل|حافظه",
  },
  {
    kind: "card_details",
    phrases: [
      joinNear(
        8,
        `${YOU_SEND}|هاتي?|اكتبي?|قول(?:ي|نا|لنا)?|[هب]?تقول(?:ي|نا|لنا)?|[هب]?ت?ملينا|ادينا|بلغنا|صوري?|[ه]?نحتاج|محتاجين|مطلوب|share|provide|give|tell|reply|read|enter|forward|submit|confirm|need your`,
        CARD_SECRET,
      ),
      joinNear(
        3,
        CARD_SECRET,
        "[ات]بعتي?ه(?:ولنا|ولي)?|قولي?ه(?:ولنا|ولي)?|وش و ?ضهر|front and back",
      ),
    ],
    exceptions:
      "api|sdk|firebase|integration|users?|customers?|تطبيق|موقع|برمجه|مستخدم(?:ين)?|عملاء",
  },
  {
    kind: "paid_visa",
    phrases: [
      joinNear(2, FEE, VISA),
      joinNear(4, VISA, `${PRICE}|مقابل ${SUM}|مقابل مبلغ|للبيع|for sale`),
      joinNear(2, VISA, "fees?|deposit|مضمونه?|حره|guaranteed"),
      joinNear(5, `${YOU_PAY}|عربون|مقدم|pay`, VISA),
      "guaranteed (?:work )?visas?",
    ],
    exceptions: "كاشير|كارد|نظام|بوابه|بوابات|mastercard|gateways?",
  },
  {
    kind: "paid_government_post",
    phrases: [
      `مقابل (?:${SUM}|مبلغ|مادي|فلوس)|بالواسطه|(?:عندنا|عندي|معانا|معايا) واسطه|اكراميه|حلاوه (?:ال)?تعيين`,
      "(?:دفع|فلوس|حساب|باقي|اتعاب) بعد (?:ال)?(?:تعيين|استلام|قرار)",
      joinNear(3, "تعيين|وظيفه|عقد", `ب ?${SUM}`),
      joinEitherWay(5, `(?:ال)?مبلغ|${SUM}`, "واسطه|تعيين مضمون|بعد (?:ال)?(?:تعيين|استلام|قرار)"),
      `(?:in (?:exchange|return) for|for a (?:payment|fee) of) ${SUM}|(?:our|inside) (?:connections|contacts)`,
    ],
    adContext:
      "حكومي[ه]?|حكومه|وزاره|ميري|قرار (?:ال)?تعيين|بترول|بريد|شهر العقاري|ضرائب|government (?:jobs?|posts?|positions?)|ministry",
  },
  {
    kind: "paid_likes",
    phrases: [
      joinNear(
        8,
        LIKE_TASK,
        `[هب]?[ات]كسبي?|[هب]?[ات]ربحي?|[هب]?[ات]قبضي?|[هب]?تاخدي?|مقابل|earn|get paid|teksab|te2bad|ب ?${SUM}`,
      ),
      joinNear(
        8,
        "[هب]?[ات]كسبي?|[هب]?[ات]?ربحي?|[هب]?[ات]قبضي?|فلوس|earn|get paid|eksab",
        LIKE_TASK,
      ),
      "(?:كل|علي ال|سعر ال) ?(?:لايك|اعجاب)|(?:per|each|every|kol) like|like (?:and|&) (?:rate|subscribe to)|(?:سحب|تسحب) (?:ال)?ارباحك?|withdraw your (?:earnings|commission|profits?)",
      joinNear(2, "[هب]?تعملي?|عمل|مهمتك|شغلك|شغل|مطلوب|te3mel", "لايكا?ت?|اعجاب(?:ات)?|likes"),
      joinNear(
        5,
        "[هب]?[ات]شحني?|شحن|ايداع|top[ -]?up|recharge|deposit",
        "مهام|مهمات|سحب|تسحب|ارباح(?:ك)?|tasks? account|unlock|withdraw your",
      ),
    ],
    exceptions: "للبوست|للصفحه|شير|users",
  },
  {
    kind: "network_marketing",
    phrases: [
      "تسويق (?:ال)?(?:شبكي|هرمي)|نتورك ماركتي?نج|كيو ?نت|network marketing|multi[ -]?level marketing|mlm|qnet|down ?lines?",
      "(?:everyone|every (?:person|member|friend)|each (?:person|member|friend)|people|members) you (?:recruit|sign up|bring in|enrol+)",
      joinNear(
        3,
        "[هب]?[تي]دخلي?|دخلي?|[هب]?[تي]ضمي?|[هب]?[تي]سجلي?|[هب]?[تي]جيبي?|يشترك|تبني|t?eda(?:5|kh)al",
        "تحتك|تحتيك|شبكتك|ta7tak",
      ),
      joinNear(
        3,
        "عموله|تكسب|هتكسب|تاخد|هتاخد",
        "كل (?:عضو|فرد|شخص|واحد|حد) (?:جديد|[بي]*[تي](?:دخل|ضم|جيب|شترك|سجل)ه?)",
      ),
      joinNear(
        2,
        "شراء|[هب]?[ات]شتري|buy(?:ing)?|purchas(?:e|ing)|invest \\S+ in",
        "باقه|باكدج|باكيدج|(?:starter|product|membership) (?:kit|pack|package)",
      ),
      joinNear(
        4,
        "recruit|invite|bring|sign up",
        "under you|(?:friends|members|people) who (?:each|also)",
      ),
    ],
    exceptions: "bert|nlp",
  },
  {
    kind: "wallet_transfer",
    phrases: [
      joinNear(
        6,
        joinNear(2, `${YOU_SEND}|${YOU_PAY}|pay|deposit`, `${SUM}|مبلغ|رسوم|fee`),
        WALLET,
      ),
      joinNear(
        3,
        joinNear(1, YOU_SEND, SUM),
        "الاول|اولا|قبل|تاكيد|حجز|تفعيل|عشان|علشان|first|before|to (?:confirm|reserve|secure|activate|book)|el awel|3a?shan",
      ),
      joinEitherWay(3, SUM, WALLET),
      joinNear(2, YOU_SEND, "كارت شحن|كروت شحن"),
    ],
    exceptions:
      "مرتب(?:ك|ات)?|راتب(?:ك)?|قبض|يوميه|اجر|مستحقات(?:ك)?|[بهي]+تحول(?:ك|لك)|[بهت]+(?:قبض|ستلم)\\S*|salary|(?:get|be|is) paid|we (?:will )?(?:pay|send|transfer)|m[ou]?ratt?ab",
  },
  {
    kind: "upfront_fee",
    phrases: [
      joinNear(1, "رسوم|رسم|مصاريف|مصروفات|r[ou]s[ou]+m|masar[ei]+f", HIRING_STEP),
      joinNear(3, joinNear(1, FEE, HIRING_STEP), SUM),
      joinNear(1, SUM, FEE, HIRING_STEP),
      joinEitherWay(4, SUM, PAYMENT_PRETEXT),
      joinNear(2, "رسوم|عربون|اشتراك|استماره|اب[ي]?لي?كيشن|r[ou]s[ou]+m|estemara", SUM),
      joinNear(2, "ملف|كورس|دوره|كارنيه|كشف|يوني ?فورم|تسجيل|تقديم|course|form|uniform", PRICE),
      joinNear(2, YOU_PAY, `${SUM}|رسوم|اشتراك|تامين|مبلغ (?:بسيط|رمزي)|عربون`),
      `جديه (?:ال)?(?:حجز|تعاقد)|مبلغ (?:ال)?تامين|${SUM} (?:رسوم|جديه|تامين (?:لل|ال)?(?:خامات|عهده|مسترد))`,
      `تامين (?:(?:لل|ال)?(?:خامات|عهده|بضاعه|جهاز|لابتوب|مسترد) )?(?:ب ?)?${SUM}`,
      "(?:application|registration|training|processing|admin|administrat(?:ion|ive)|joining|enroll?ment|activation|interview|uniform|onboarding|file|form|reservation|medical (?:check|exam)|background check) (?:fees?|charge)",
      "(?:refundable|security|equipment|laptop|upfront) (?:deposit|fee)",
      joinNear(
        5,
        `(?:(?:must|to|you|please|just|only|applicants|candidates|first) pay|^pay|deposit|fee)(?: of| a| only)? ${SUM}`,
        "to (?:apply|register|start|join|book|reserve|confirm|secure)|before|first|upfront|training|course|form|uniform|kit",
      ),
    ],
    exceptions:
      "مس[ؤئ]وله? عن|اولياء|من (?:ال)?(?:عملاء|طلاب|طلبه|مرضي)|تحصيل(?:ها)?|سندات|قيود|settlements?|متحركه|توضيحيه|بدل|مراجعه|ميزانيه|هدفع|سادفع|collect(?:s|ing|ion)?|invoic(?:es?|ing)|allowance|budget",
  },
]

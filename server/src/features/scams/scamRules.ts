import type { ScamSign } from "@sekka/contract"
import {
  CARD_SECRET,
  FEE,
  HIRING_STEP,
  joinEitherWay,
  joinNear,
  LIKE_TASK,
  PAYMENT_PRETEXT,
  PRICE,
  SUM,
  VISA,
  WALLET,
  YOU_PAY,
  YOU_SEND,
} from "./scamWords.ts"

export interface ScamRule {
  kind: ScamSign["kind"]
  /** Any one of these phrases is the sign. */
  phrases: string[]
  /** For speed, a sentence with no Arabic is tried only if a word starts with one of these. */
  latinStems: string
  /** Words that must be somewhere in the ad. */
  adContext?: string
  /** Words that give the phrase an honest meaning when they are in its sentence. */
  exceptions?: string
}

/** In order of precedence: a sentence shows the first kind that it matches. */
export const SCAM_RULES: ScamRule[] = [
  {
    kind: "blank_receipt",
    latinStems: "amana|blank|trust rec|promissory",
    phrases: [
      "(?:وصل|وصلين|ايصال|ايصالين|ايصالات|وصولات|وصلات) (?:ال)?امانه|(?:wasl|e+sal) amana|كمبيال(?:ه|ات)|شيكا?ت? ضمان",
      joinNear(2, "شيكا?ت?|ورقه?|ايصال|وصل|[هب]?تمضي|توقيع|امضاء?", "ع(?:لي)? ?بياض|فاضيه?|بيضاء?"),
      joinNear(3, "sign(?:s|ing|ed)?", "blank|trust receipts?|promissory notes?"),
      "blank (?:signed )?(?:cheque|check|trust receipt|receipt|promissory note)",
    ],
    exceptions: "قضايا|دعاوي|جنح|تحصيل|حافظه",
  },
  {
    kind: "card_details",
    latinStems: "card|visa|cvv|cvc|otp|code|password|login",
    phrases: [
      joinNear(
        8,
        `${YOU_SEND}|هاتي?|حطي?|سجلي?|ا?دخلي?|اكتبي?|قول(?:ي|نا|لنا)?|[هب]?تقول(?:ي|نا|لنا)?|[هب]?ت?ملينا|ادينا|بلغنا|صوري?|[ه]?نحتاج|محتاجين|مطلوب|share|provide|give|tell|reply|read|enter|forward|submit|confirm|need your`,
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
    latinStems: "visa|permit",
    phrases: [
      joinNear(2, FEE, VISA),
      joinNear(4, VISA, `${PRICE}|مقابل ${SUM}|مقابل مبلغ|للبيع|for sale`),
      joinNear(2, VISA, "fees?|deposit|مضمونه?|حره|guaranteed"),
      joinNear(5, `${YOU_PAY}|عربون|مقدم|pay`, VISA),
      "guaranteed (?:work )?visas?",
    ],
    exceptions: "كاشير|كاش|عميل|عملاء|كارد|نظام|بوابه|بوابات|mastercard|gateways?",
  },
  {
    kind: "paid_government_post",
    latinStems: "exchange|return|payment|fee|connections|contacts",
    phrases: [
      `مقابل (?:${SUM}|مبلغ|مادي|فلوس)|بالواسطه|(?:عندنا|عندي|معانا|معايا) واسطه|(?:حد|شخص|ناس) واصل(?:ين)?|عن طريق (?:واسطه|معارف)|اكراميه|حلاوه (?:ال)?تعيين`,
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
    latinStems: "lik|earn|paid|t?eksab|te2bad|top.?up|recharge|deposit|withdraw",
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
      joinNear(
        4,
        "[هب]?[ات](?:كسب|قبض|ربح)ي?|[هب]?تاخدي?",
        "(?:علي|عن) كل (?:متابعه|مشاهده|تقييم|فولو)",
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
    latinStems:
      "network mark|multi.?level|mlm|qnet|down ?line|ta7tak|kit|pack|recruit|invite|bring|sign up|enrol",
    phrases: [
      "تسويق (?:ال)?(?:شبكي|هرمي)|نتورك ماركتي?نج|كيو ?نت|network marketing|multi[ -]?level marketing|mlm|qnet|down ?lines?",
      joinNear(4, "كل ما (?:تجيب|تدخل|تضم|تسجل)ي?", "[يت]شترك(?:وا)?|اعضاء|مشتركين|شبكتك"),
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
    latinStems:
      "cash|insta|wallet|fawry|western|usdt|ma7faza|vodafone|sen[dt]|transfer|t?e?7aw|[et]+b3at",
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
      "مرتب(?:ك|ات)?|راتب(?:ك)?|قبض|يوميه|اجر|مستحقات(?:ك)?|[به]?[يت]تحول\\S*|[به]?نحول\\S*|[بهت]+(?:قبض|ستلم)\\S*|salary|(?:get|be|is) paid|we (?:will )?(?:pay|send|transfer)|m[ou]?ratt?ab",
  },
  {
    kind: "upfront_fee",
    latinStems:
      "fee|charge|deposit|pay|purchase|buy|refund|course|form|uniform|before you|activate|register|reserve|r[ou]s[ou]|masar|taman|este|eshte|h?a?t?edfa3",
    phrases: [
      joinNear(1, "رسوم|رسم|مصاريف|مصروفات|r[ou]s[ou]+m|masar[ei]+f", HIRING_STEP),
      joinNear(3, joinNear(1, FEE, HIRING_STEP), SUM),
      joinNear(1, SUM, FEE, HIRING_STEP),
      joinEitherWay(4, SUM, PAYMENT_PRETEXT),
      joinNear(
        4,
        HIRING_STEP,
        joinNear(1, "تكلفت(?:ه|ها)|(?:سعر|[تث]من|رسوم|مصاريف)(?:ه|ها)", SUM),
      ),
      joinNear(2, SUM, "علي حسابك|[بهي]?تتدفع (?:قبل|الاول|مقدم|اول يوم)|تدفع(?:ها|هم|يها|يهم)"),
      joinNear(
        5,
        "(?:you|applicants|candidates)(?: \\S+)? (?:must|(?:required|need|have) to) (?:pay|purchase|buy|deposit)",
        `\\(?${SUM}|fees?|manual|kit|course|uniform`,
      ),
      joinNear(3, "[هب]?[ات]شتري", "بتاع(?:ت)?نا|مننا|من عندنا|الاول|قبل ما"),
      "(?:small|one-time|nominal|initial) (?:deposit|fee)|(?:deposit|fee) (?:is required|applies)",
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
      "جمركيه|جمارك|ضرائب|فواتير|موردين|مس[ؤئ]وله? عن|اولياء|من (?:ال)?(?:عملاء|طلاب|طلبه|مرضي)|تحصيل(?:ها)?|سندات|قيود|settlements?|متحركه|توضيحيه|بدل|مراجعه|ميزانيه|هدفع|سادفع|collect(?:s|ing|ion)?|invoic(?:es?|ing)|allowance|budget",
  },
]

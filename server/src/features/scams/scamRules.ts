import { FEE_RULES } from "./feeRules.ts"
import type { ScamRule } from "./scamRule.ts"
import {
  CARD_SECRET,
  FEE,
  INCOMING_CODE,
  joinEitherWay,
  joinNear,
  LIKE_TASK,
  PRICE,
  SALES_DUTY,
  SUM,
  VISA,
  WALLET,
  YOU_FORWARD,
  YOU_PAY,
  YOU_SEND,
} from "./scamWords.ts"

/** In order of precedence: a sentence shows the first kind that it matches. */
export const SCAM_RULES: ScamRule[] = [
  {
    kind: "blank_receipt",
    latinStems: "amana|blank|undated|trust rec|promissory",
    phrases: [
      "(?:وصل|وصلين|ايصال|ايصالين|ايصالات|وصولات|وصلات) (?:ال)?امانه|(?:wasl|e+sal) amana|كمبيال(?:ه|ات)|شيكا?ت? (?:ضمان|(?:بدون|من غير) (?:تاريخ|مبلغ))",
      joinNear(2, "شيكا?ت?|ورقه?|ايصال|وصل|[هب]?تمضي|توقيع|امضاء?", "ع(?:لي)? ?بياض|فاضيه?|بيضاء?"),
      joinNear(3, "sign(?:s|ing|ed)?", "blank|undated|trust receipts?|promissory notes?"),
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
        `${YOU_FORWARD}|وش و ?ضهر|ناحيتين|جهتين|وجهين|front and back|both sides`,
      ),
      joinNear(6, INCOMING_CODE, YOU_FORWARD),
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
      joinNear(3, "تاشيره|عقد سفر", "(?:دفع|حساب|فلوس) (?:علي|بعد|قبل|مقدما?|بالتقسيط)"),
      "guaranteed (?:work )?visas?",
    ],
    exceptions: `${SALES_DUTY}|كاشير|كاش|عميل|عملاء|كارد|نظام|بوابه|بوابات|mastercard|gateways?`,
  },
  {
    kind: "paid_government_post",
    latinStems: "exchange|return|payment|fee|connections|contacts",
    phrases: [
      `مقابل (?:${SUM}|مبلغ|مادي|فلوس)|بالواسطه|بمعرفتنا|(?:عندنا|عندي|معانا|معايا) واسطه|(?:حد|شخص|ناس) واصل(?:ين)?|عن طريق (?:واسطه|معارف|نائب|نايب|لواء?|مستشار|عضو مجلس)|(?:المطلوب|(?:سعر|[تث]من)(?:ها|ه)?|تكلف(?:ه|تها)) ${SUM}|اكراميه|حلاوه (?:ال)?تعيين`,
      "(?:دفع|فلوس|حساب|باقي|اتعاب) بعد (?:ال)?(?:تعيين|استلام|قرار)",
      joinNear(3, "تعيين|وظيفه|عقد", `ب ?${SUM}`),
      joinEitherWay(
        5,
        `(?:ال)?مبلغ|${SUM}`,
        "واسطه|تعيين (?:مضمون|اكيد)|دفعتين|بعد (?:ال)?(?:تعيين|استلام|قرار)",
      ),
      `(?:in (?:exchange|return) for|for a (?:payment|fee) of) ${SUM}|(?:our|inside) (?:connections|contacts)`,
    ],
    adContext:
      "حكومي[ه]?|حكومه|وزاره|ميري|قرار (?:ال)?تعيين|بترول|بريد|شهر العقاري|ضرائب|هيئه|نيابه|محكمه|اوقاف|سكه (?:ال)?حديد|شركه (?:ال)?(?:مياه|كهرباء?|غاز)|government (?:jobs?|posts?|positions?)|ministry",
  },
  {
    kind: "paid_likes",
    latinStems: "lik|stars|prepaid|earn|paid|t?eksab|te2bad|top.?up|recharge|deposit|withdraw",
    phrases: [
      joinNear(
        8,
        LIKE_TASK,
        `[هب]?[ات]كسبي?|[هب]?[ات]ربحي?|[هب]?[ات]قبضي?|[هب]?تاخدي?|خدي?|مقابل|earn|get paid|teksab|te2bad|ب ?${SUM}`,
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
      "(?:كل|علي ال|سعر ال) ?(?:لايك|اعجاب)|(?:per|each|every|kol) like|prepaid tasks?|te3mel like|like (?:and|&) (?:rate|subscribe to)|(?:سحب|تسحب) (?:ال)?ارباحك?|withdraw your (?:earnings|commission|profits?)",
      joinNear(3, "كل (?:اللي عليكي?|المطلوب)|مهمتك|all you (?:(?:have|need) to )?do", LIKE_TASK),
      joinNear(
        2,
        "[هب]?تدي|ادي|[هب]?تحطي?|giv(?:e|ing)|leav(?:e|ing)",
        "(?:5|خمس|five) (?:نجوم|stars)",
      ),
      joinNear(2, "[هب]?تعملي?|عمل|مهمتك|شغلك|شغل|مطلوب|te3mel", "لايكا?ت?|اعجاب(?:ات)?|likes"),
      joinNear(
        5,
        "[هب]?[ات]شحني?|شحن|ايداع|top[ -]?up|recharge|deposit",
        "مهام|مهمات|سحب|تسحب|ارباح(?:ك)?|tasks? account|unlock|withdraw your",
      ),
    ],
    exceptions:
      "للبوست|للصفحه|شير|[هب]?تزودي? (?:ال|عدد )\\p{L}+|زياده (?:ال)?(?:تفاعل|متابعين)|[هب]?تردي? علي|users",
  },
  {
    kind: "network_marketing",
    latinStems:
      "network mark|multi.?level|mlm|qnet|down ?line|ta7tak|passive|below you|under you|kit|pack|recruit|invite|bring|sign up|enrol",
    phrases: [
      "تسويق (?:ال)?(?:شبكي|هرمي)|نتورك ماركتي?نج|كيو ?نت|network marketing|multi[ -]?level marketing|mlm|qnet|down ?lines?",
      joinNear(4, "كل ما (?:تجيب|تدخل|تضم|تسجل)ي?", "[يت]شترك(?:وا)?|اعضاء|مشتركين|شبكتك"),
      "كل ما (?:تدخل|تضم)ي? (?:ناس|حد)|كل ما فريقك يكبر",
      joinNear(3, "[هب]?ت(?:جيب|دخل|ضم)ي?", "ا?صحابك|قرايبك|معارفك", "يشتر(?:وا|كوا)"),
      joinNear(
        2,
        "(?:join|start|register) with",
        "(?:starter|product|membership) (?:kit|pack|package)",
      ),
      joinNear(4, "earn|commissions?", "(?:levels?|members?|everyone) (?:below|under) you"),
      joinEitherWay(6, "your (?:own )?(?:team|network)", "passive income"),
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
  ...FEE_RULES,
]

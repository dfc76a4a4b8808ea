import type { ScamRule } from "./scamRule.ts"
import {
  APPLICANT_EXPENSE,
  CONDITION_WORDS,
  FEE,
  HIRING_STEP,
  joinEitherWay,
  joinNear,
  PAYMENT_PRETEXT,
  PRICE,
  SALES_DUTY,
  SUM,
  WORKER_BENEFIT,
  YOU_BRING,
  YOU_PAY,
} from "./scamWords.ts"

const FEE_EXCEPTIONS = [
  SALES_DUTY,
  WORKER_BENEFIT,
  "جمركيه|جمارك|ضرائب|فواتير|موردين|مس[ؤئ]وله? عن|اولياء|تحصيل(?:ها)?|سندات|قيود|متحركه|توضيحيه|مراجعه|ميزانيه|هدفع|سادفع",
  "settlements?|collect(?:s|ing|ion)?|invoic(?:es?|ing)|budget|accounts? payable",
].join("|")

export const FEE_RULES: ScamRule[] = [
  {
    kind: "upfront_fee",
    latinStems:
      "advance|expense|cost|paid|due|cover|bring|fee|charge|deposit|pay|purchase|buy|refund|course|form|uniform|before you|activate|register|reserve|r[ou]s[ou]|masar|taman|este|eshte|h?a?t?edfa3",
    phrases: [
      joinNear(1, "رسوم|رسم|مصاريف|مصروفات|r[ou]s[ou]+m|masar[ei]+f", HIRING_STEP),
      joinNear(3, joinNear(1, FEE, HIRING_STEP), SUM),
      joinNear(1, SUM, FEE, HIRING_STEP),
      joinEitherWay(4, SUM, PAYMENT_PRETEXT),
      joinEitherWay(3, SUM, APPLICANT_EXPENSE),
      joinNear(0, YOU_PAY, FEE, HIRING_STEP),
      joinNear(3, "مكتب|وسيط|سمسار", "[به]?يا?خد", "مقدما?|قبل|الاول"),
      "اسبقيه (?:ال)?(?:دفع|سداد|تحويل)|(?:applicants|candidates|trainees)(?: will| must)? pay for",
      joinNear(
        4,
        "تعيين|مقابله|انترفيو|قبول|مكانك|your (?:seat|spot|place|interview|application)",
        "بعد (?:ال)?(?:دفع|سداد|تحويل)|(?:after|upon) payment",
      ),
      joinNear(4, YOU_BRING, SUM),
      `معاك(?:ي|م)? (?:(?:\\S+ ){1,3}و ?)?${SUM}`,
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
      joinNear(
        3,
        "[هب]?[ات]شتري|(?:يشترط|شرط|لازم|يجب) شراء",
        "بتاع(?:ت)?نا|مننا|من (?:عندنا|الشركه|المكتب)|الاول|قبل",
      ),
      "(?:small|one-time|nominal|initial) (?:deposit|fee)|(?:deposit|fee) (?:is required|applies)",
      joinNear(2, "رسوم|عربون|اشتراك|استماره|اب[ي]?لي?كيشن|r[ou]s[ou]+m|estemara", SUM),
      joinNear(2, "ملف|كورس|دوره|كارنيه|كشف|يوني ?فورم|تسجيل|تقديم|course|form|uniform", PRICE),
      joinNear(2, YOU_PAY, `${SUM}|رسوم|اشتراك|تامين|مبلغ (?:بسيط|رمزي)|عربون`),
      `جديه (?:ال)?(?:حجز|تعاقد)|مبلغ (?:ال)?تامين|${SUM} (?:رسوم|جديه|ضمان(?! اجتماعي)|تامين (?:لل|ال)?(?:خامات|عهده|مسترد))`,
      `تامين (?:(?:لل|ال)?(?:خامات|عهده|بضاعه|جهاز|لابتوب|مسترد) )?(?:ب ?)?${SUM}`,
      "(?:application|registration|training|processing|admin|administrat(?:ion|ive)|joining|enroll?ment|activation|interview|uniform|onboarding|file|form|reservation|medical (?:check|exam)|background check) (?:fees?|charge)",
      "(?:refundable|security|equipment|laptop|upfront) (?:deposit|fee)",
      joinNear(
        5,
        `(?:(?:must|to|you|please|just|only|applicants|candidates|first) pay|^pay|deposit|fee)(?: of| a| only)? ${SUM}`,
        "to (?:apply|register|start|join|book|reserve|confirm|secure)|before|first|upfront|training|course|form|uniform|kit",
      ),
    ],
    exceptions: FEE_EXCEPTIONS,
  },
  {
    kind: "upfront_fee",
    latinStems: "\\d",
    phrases: [CONDITION_WORDS],
    exceptions: `${FEE_EXCEPTIONS}|[هب]?ت(?:اخد|قبض)ي?|خدي?|ليكي?|[هب]?ند(?:يك|فع)|you (?:get|receive)`,
    needsSidePrice: true,
  },
]

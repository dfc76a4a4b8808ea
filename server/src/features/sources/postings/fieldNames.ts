import { normalizeText } from "#language/patterns.ts"

/** The names that sources give each field, best first. Case, spacing and «ال» do not matter. */
const FIELD_NAMES = {
  ref: "ref|external ref|reference number|reference|id|guid|identifier|requisition id|code|رقم المرجع|الرقم المرجعي|المرجع|كود الوظيفة|رقم الوظيفة|رقم الإعلان|الكود",
  title:
    "title|position title|position name|position|vacancy|vacancy title|project name|project title|designation|role|job|name|headline|text|المسمى الوظيفي|مسمى الوظيفة|المسمى|عنوان الوظيفة|اسم الوظيفة|الوظيفة|الوظيفة المطلوبة|الوظيفة الشاغرة|المهنة|المنصب|عنوان الإعلان|اسم المشروع|عنوان المشروع",
  // «العنوان» is a title or an address, depending on which other columns there are.
  titleOrAddress: "العنوان",
  company:
    "company name|company|hiring organization|employer name|employer|organization|organisation|firm|اسم الشركة|الشركة|جهة العمل|صاحب العمل|الجهة|اسم الجهة|الجهة المعلنة|اسم المنشأة|المنشأة|المؤسسة",
  location:
    "location|locations|location name|work location|place|office|address|geo|الموقع|موقع العمل|موقع الوظيفة|المكان|مكان العمل|مكان الشغل|مقر العمل|عنوان العمل",
  district: "district|area|المنطقة|الحي|المركز",
  city: "city|town|address locality|المدينة",
  region: "governorate|region|address region|state|province|المحافظة|المحافظات",
  country: "country|address country|country code|الدولة|البلد",
  applicantLocation:
    "applicant location requirements|candidate required location|location restrictions",
  description:
    "description|full description|description html|description text|description plain|descriptions|encoded|content|content html|content text|body|details|project details|about the job|desc|الوصف|الوصف الوظيفي|وصف الوظيفة|التفاصيل|تفاصيل الوظيفة|تفاصيل الإعلان|نص الإعلان|وصف المشروع|تفاصيل المشروع",
  summary: "summary|excerpt|snippet|short description|notes|الملخص|نبذة|ملاحظات",
  responsibilities: "responsibilities|duties|المهام|المهام الوظيفية|المسؤوليات|المسئوليات",
  requirements:
    "requirements|requirement|qualifications|المتطلبات|متطلبات الوظيفة|الشروط|شروط الوظيفة|المؤهلات|المؤهلات المطلوبة",
  benefits: "benefits|المميزات|المزايا",
  contact:
    "how to apply|phone|mobile|whatsapp|contact email|email|طريقة التقديم|للتواصل|التواصل|رقم التواصل|التليفون|رقم التليفون|الهاتف|رقم الهاتف|الموبايل",
  url: "canonical url|original url|url|link|absolute url|hosted url|posting url|careers url|source url|external url|apply url|apply link|application url|application link|الرابط|رابط الوظيفة|رابط الإعلان|اللينك|لينك الوظيفة|لينك الإعلان|رابط التقديم|لينك التقديم",
  salary:
    "salary|base salary|salary range|monthly salary|net salary|pay|budget|compensation|wage|الراتب|المرتب|الراتب الشهري|المرتب الشهري|الراتب الأساسي|الأجر|الميزانية",
  salaryMin:
    "salary min|min salary|minimum salary|salary from|annual salary min|budget min|min amount|الراتب من|المرتب من|الحد الأدنى للراتب|أقل راتب",
  salaryMax:
    "salary max|max salary|maximum salary|salary to|annual salary max|budget max|max amount|الراتب إلى|المرتب إلى|الحد الأقصى للراتب|أعلى راتب",
  currency: "currency|salary currency|currency code|العملة",
  payPeriod: "pay period|salary period|unit text|unit code|interval",
  employmentType:
    "employment type|type|types|contract type|commitment|schedule|نوع الوظيفة|نوع العمل|نوع الدوام|الدوام|نوع العقد",
  arrangement:
    "remote|is remote|remote status|remote type|location type|workplace type|workplace|work type|work mode|work from home|telecommuting|عن بعد|العمل عن بعد|من المنزل|ريموت|نظام العمل|طبيعة العمل",
  skills: "skills|required skills|tags|keywords|المهارات|المهارات المطلوبة",
  postedAt:
    "posted at|date posted|posted|posted on|posted date|post date|posting date|date post|time posted|pub date|published|published at|published on|date published|publish date|publication date|date|created at|created|updated|updated at|date modified|تاريخ النشر|تاريخ الإعلان|تاريخ الإضافة|وقت النشر|التاريخ|نشرت|نشر",
  expiresAt:
    "valid through|expires at|expires|expiry|expiry date|expiration date|closing date|deadline|application deadline|تاريخ الانتهاء|آخر موعد|آخر موعد للتقديم|آخر ميعاد للتقديم",
  status: "status|project status|الحالة|حالة الوظيفة",
}

export type FieldName = keyof typeof FIELD_NAMES

const MAX_NAME_LENGTH = 80
const MAX_CACHE_SIZE = 10_000

const toKey = (name: string) =>
  normalizeText(name)
    .text.replace(/(?<!\p{L})ال/gu, "")
    .replace(/\P{L}/gu, "")
    .replace(/^job(?=..)|(?:(?:in)?(?:egp|usd)|بالجنيه|بالدولار)$/g, "")

const FIELDS_BY_KEY = new Map(
  Object.entries(FIELD_NAMES).flatMap(([field, names]) =>
    names
      .split("|")
      .map((name, rank) => [toKey(name), { field: field as FieldName, rank }] as const),
  ),
)

// A bilingual or annotated name, such as «الراتب (جنيه)», is known by any of its parts.
const lookUpName = (name: string) =>
  [name, ...name.split(/[/|()[\]]| - /)].map((part) => FIELDS_BY_KEY.get(toKey(part))).find(Boolean)

const cache = new Map<string, ReturnType<typeof lookUpName>>()

/** Returns the field that a column, key or element name stands for. A lower `rank` is better. */
export const resolveFieldName = (name: string) => {
  if (name.length > MAX_NAME_LENGTH || name === "@type") return undefined
  if (cache.size > MAX_CACHE_SIZE) cache.clear()
  if (!cache.has(name)) cache.set(name, lookUpName(name))
  return cache.get(name)
}

/** Whether `names` include a title and something else that a posting has. */
export const isPostingLike = (names: string[]) => {
  const fields = new Set(names.flatMap((name) => resolveFieldName(name)?.field ?? []))
  fields.delete("ref")
  return (fields.has("title") || fields.has("titleOrAddress")) && fields.size > 1
}

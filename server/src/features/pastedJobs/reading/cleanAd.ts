import { stripDirectionMarks } from "@sekka/contract"
import { normalizeText } from "#language/patterns.ts"

const TIMESTAMP = String.raw`[\p{Nd}\s/.,،:\p{Cf}]{4,24}(?:[ap]\.?m\.?|[صم])?[\p{Nd}\s/.,،\p{Cf}]{0,16}`
const WHATSAPP_PREFIX = new RegExp(
  String.raw`^\p{Cf}*(?=.{0,24}\p{Nd}:\p{Nd})(?:\[${TIMESTAMP}\]|(?=\p{Nd}+\p{Cf}?/)${TIMESTAMP} -) [^:]{1,40}: ?`,
  "iu",
)
const WRAPPING_EMPHASIS = /^([*_~]{1,2})([^*_~]+)\1$/
const BULLET = /^(?:[-*–] |[•●▪◦] ?)/

// What a copy from WhatsApp, Facebook or a job site brings along with the ad.
const INTERFACE_LABEL = new RegExp(
  `^(?:${[
    "forwarded(?: many times)?|محوله(?: عده مرات| مرات عديده)?|(?:تمت? )?اعاده (?:ال)?توجيه.*|منقول.{0,12}",
    "like|comment|share|send|reply|follow|join|see (?:more|less|translation)|show (?:more|less)|all reactions.*|write a comment.*|sponsored",
    "اعجبني|تعليق|مشاركه|متابعه|انضمام|عرض (?:المزيد|اقل|الترجمه)|اكتب تعليقا.*|كل التفاعلات.*|ممول",
    String.raw`(?:(?:over )?[\d.]+k? (?:comments?|shares?|likes?|views?|applicants?|تعليقا?ت?|مشاركات|مشاركه|مشاهده|مشاهدات) ?)+`,
    "home|menu|jobs|people|learning|companies|search(?: jobs)?|log ?in|sign (?:in|up)|register|post a job|skip to .*",
    "(?:easy )?apply(?: now| for (?:this )?job)?|save(?: job)?|report(?: this)?(?: ad| job)?|.*(?:we use cookies|all rights reserved).*",
    "الرئيسيه|القائمه|الوظائف|الشركات|بحث|تسجيل(?: الدخول)?|دخول|ت?قدم (?:الان|للوظيفه)|ا?حفظ(?: الوظيفه)?|ابلاغ.{0,16}|جميع الحقوق.*",
    String.raw`(?:posted )?\d+ \w+ ago|(?:نشرت? )?منذ.{2,14}`,
  ].join("|")})$`,
)
const LABEL_SEPARATOR = /\s*[|·•]\s*|\s{2,}| - /
const BREADCRUMB = /^(?:home|jobs|الرئيسيه|(?:ال)?وظائف) ?[>›»/]/
const POST_BYLINE =
  /(?:^|· ?)(?:\d{1,2} ?(?:[hdmw]|hrs?|mins?|[سدي])|yesterday.*|امس.*|just now)(?: ?[·•](?: edited)?.{0,6})?$/

const isInterfaceLine = (line: string) =>
  BREADCRUMB.test(line) ||
  POST_BYLINE.test(line) ||
  (line !== "" &&
    line.split(LABEL_SEPARATOR).every((label) => !label || INTERFACE_LABEL.test(label)))

const MAX_HEADER_LINE_COUNT = 3
const INLINE_LIST = /(?:^| )[1١] ?[-)] ?\p{L}.* [2٢] ?[-)] ?\p{L}/u
const SPACE_BEFORE_ITEM = / (?=\p{Nd} ?[-)] ?\p{L})/u

/** Gives each item of «1- بائع 2- سائق» its own line. */
const splitInlineList = (line: string) =>
  INLINE_LIST.test(line) ? line.split(SPACE_BEFORE_ITEM) : line

/**
 * Returns the ad's own lines. It only removes text from the ends of a line, so a phrase quoted from
 * the result is also verbatim in what the person pasted.
 */
export const cleanAd = (text: string) => {
  const lines = text
    .split(/\r\n?|[\n\u2028]/)
    .flatMap(splitInlineList)
    .map((line) => {
      const content = line.replace(WHATSAPP_PREFIX, "").trim().replace(WRAPPING_EMPHASIS, "$2")
      return stripDirectionMarks(content) === "" ? "" : content.replace(BULLET, "• ")
    })
  const normalizedLines = lines.map((line) => normalizeText(line).text.trim())
  // Above a Facebook post's byline are the names of the group and the author.
  const bylineIndex = normalizedLines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .findIndex((line) => POST_BYLINE.test(line))
  return lines.filter(
    (_, index) => index > bylineIndex && !isInterfaceLine(normalizedLines[index] ?? ""),
  )
}

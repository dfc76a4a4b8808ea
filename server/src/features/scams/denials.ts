import { compileWords } from "#language/patterns.ts"
import { MONEY } from "./scamWords.ts"

const NEGATOR =
  "بدون|دون|بلا|من غير|م[ا]? ?في ?ش|مش|لا|لن|ليس|ليست|لسنا|عدم|ممنوع|محدش|اوعي|ما? ?[بهنتي]\\p{L}{2,8}ش|no|not|never|without|nor|zero|\\p{L}+n't|ma?f[ei]+sh|m[ei]?sh|me?n (?:8|gh)[ei]+r|b[ei]?do+u?n"
// What ads commonly say is not needed; such a negation says nothing about a fee after it.
const UNRELATED_OBJECT =
  "خبره|خبرات|مؤهل|شهاده|شروط|شرط|يشترط|انترفيو|مقابله|مقابلات|امتحان|اختبار|اختبارات|عقد|لغه|مجهود|تعب|سن|وقت|ترد|تسترد|تفوت|يقل|يزيد|experience|interviews?|degree|english|cv|exams?|tests?|skills?|contract|qualifications?|(?:5|kh)ebra"

const UNRELATED_NEGATION = compileWords(
  `(?:${NEGATOR}) (?:(?:اي|محتاج|محتاجين|مطلوب|prior|previous|need for) )?(?:ال)?(?:${UNRELATED_OBJECT})|ما? ?ت(?:قلق|خاف|فوت|ضيع)ي?ش`,
  "g",
)
const NEGATION = compileWords(NEGATOR)
const ADJACENT_NEGATION = new RegExp(`${NEGATION.source}(?: \\S+){0,2} ?$`, "u")
// «مش هتدفع غير 200 جنيه» and "no interview, but a fee" end the negation.
const NEGATION_END = compileWords("بس|لكن|فقط|(?<!من )غير|الا|سوي|but|only|just|except|bas", "g")
const REASSURANCE = compileWords(
  [
    "(?:علي|ع) ?(?:حساب|نفقه) ?(?:نا|ال(?:شركه|مصنع|فندق|كفيل)|صاحب)|(?:علي |ع ?)(?:الشركه|المصنع|الكفيل|صاحب العمل)|علينا",
    "[بهس]?[تن]ت(?:حمل|كفل)\\p{L}* (?:ال)?شركه|شركه [بهس]?ت(?:تحمل|تكفل|دفع)|[بهس]?نت(?:حمل|كفل)|مدفوعه?(?! مقدم)",
    "احذر(?:وا|ي)?|تحذير|نصاب(?:ين)?|احتيال|بلغ(?:نا|ونا)? (?:فورا|عنه)",
    "cover(?:s|ed)? by|(?:we|company|employer)(?: will|'ll)? (?:covers?|pays?)|fully (?:covered|paid|funded)|(?:are|is|fees) (?:covered|waived|on us)",
    "paid (?:for )?by (?:us|the company|the employer)|reimburs\\p{L}+(?! (?:with|in|on|from|after) (?:your|the) first)|sponsor\\p{L}*|beware|scam\\p{L}*|fraud\\p{L}*|if anyone",
  ].join("|"),
)
const FREE_OF_CHARGE = compileWords("مجان(?:ا|ي|يه)?|ببلاش|لا (?:يوجد|توجد)|صفر|free|none")

/** Whether `sentence` says that its `phrase` is not asked of the applicant: «بدون أي رسوم». */
export const isDenied = (sentence: string, phrase: RegExpExecArray) => {
  if (REASSURANCE.test(sentence)) return true

  const rest = sentence.slice(phrase.index)
  const hasPrice = rest.slice(0, phrase[0].length + 12).includes(MONEY)
  if (!hasPrice && FREE_OF_CHARGE.test(rest)) return true
  if (phrase[0].search(NEGATION_END) > 0) return false

  const before = sentence.slice(0, phrase.index).replace(UNRELATED_NEGATION, "")
  const scope = before.split(NEGATION_END).at(-1) ?? ""
  // Nobody names the price of a fee that they do not charge.
  return (hasPrice ? ADJACENT_NEGATION : NEGATION).test(scope)
}

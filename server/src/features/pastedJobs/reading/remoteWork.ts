import { compileWords, normalizeText, toWordsSource } from "#language/patterns.ts"

const CONTEXT_LENGTH = 56

const REMOTE_WORDS = [
  "عن بعد|من (?:ال)?(?:بيت|منزل)ك?|في (?:بيتك|منزلك)|من (?:اي مكان|مكانك|(?:ال)?موبايلك?)|ريموت(?:لي)?",
  "(?:انتي?|عندك|قاعده?|شغل|تجميع|تغليف|تعبئه|كتابه)(?: \\S+){0,2} (?:في ال|بال)(?:بيت|منزل)",
  "remote(?:ly)?(?! (?:control|sensing|sites?|areas?))|from (?:your )?home|from anywhere|home[ -]based|wfh|me?n el ?b[ei]+t",
].join("|")
const ONLINE_WORDS =
  "اون ?لاين|online|(?:عن طريق|علي|عبر) (?:ال)?(?:زو+م|انترنت)|(?:via|on|over) zoom"
const REMOTE = compileWords(`${REMOTE_WORDS}|(?<online>${ONLINE_WORDS})`, "g")
const HYBRID = compileWords("hybrid|هايبرد|هجين")

const NOT_FULLY_REMOTE_BEFORE =
  /(?<!\p{L})(?:و?(?:مش|ليس|ليست|مفيش|لا يوجد|غير متاح)|no|not|m[ei]?sh|يوم|يومين|ايام|days?)(?: (?:an?|per|week|work|في|الاسبوع|واحد|شغل|(?:ال)?عمل))* $/u
const HIRING_STEP =
  "انترفيو|مقابله|مقابلات|تقديم|قدم|تسجيل|اختبار|تدريب|interviews?|apply|application|form|test|assessment|training"
// «متجر اونلاين» and "online orders" say how the employer sells, not where the work is done.
const BUSINESS =
  "متجر|ستور|براند|صفحه|بيدج|محل|صيدليه|مبيعات|بيع|[بت]*بيع|تسويق|سيلز|اوردرات|طلبات|عملاء|دفع|اعلانات|store|shop|brand|page|sales|marketing|orders?|payments?|ads|campaigns?|presence|bookings?|channels?|platform|marketplace|pharmacy"

const compileNeighbour = (words: string) => ({
  before: new RegExp(String.raw`${toWordsSource(words)}(?: \p{L}+)? $`, "u"),
  after: new RegExp(String.raw`^ (?:[a-z]+ )??(?:${words})(?!\p{L})`, "u"),
})
const HIRING_STEP_NEIGHBOUR = compileNeighbour(HIRING_STEP)
const ONLINE_NEIGHBOUR = compileNeighbour(`${HIRING_STEP}|${BUSINESS}`)

const describesWork = (text: string, { 0: phrase, index, groups }: RegExpExecArray) => {
  const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index)
  const after = text.slice(index + phrase.length, index + phrase.length + CONTEXT_LENGTH)
  const neighbour = groups?.online ? ONLINE_NEIGHBOUR : HIRING_STEP_NEIGHBOUR
  return (
    !NOT_FULLY_REMOTE_BEFORE.test(before) &&
    !neighbour.before.test(before) &&
    !neighbour.after.test(after)
  )
}

export const isRemoteWork = (source: string) => {
  const { text } = normalizeText(source)
  return (
    !HYBRID.test(text) && [...text.matchAll(REMOTE)].some((match) => describesWork(text, match))
  )
}

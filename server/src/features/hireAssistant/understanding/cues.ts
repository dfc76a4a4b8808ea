import type { LocalizedText } from "@sekka/contract"
import { splitPhrases } from "#language/index.ts"

/** Words that give a hirer's message its structure. Franco spellings follow by transliteration. */
const MARKER_PHRASES = {
  request: `want, need, needs, looking for, look for, searching for, find, show me, would like,
    id like, hire, hiring, recommend, i mean, قصدي, have no, dont have, but no, معنديش, معندناش, ناقصني,
    عايز, عاوز, محتاج, بدور على, مطلوب, اريد, ابحث عن, هات, هاتلي, شوفلي, رشحلي, وريني`,
  someone: `someone, somebody, anyone, freelancer, حد, واحد, شخص, فريلانسر`,
  self: `i am, im, we are, i have, we have, i own, we own, i run, we run, i work as, i sell, we sell,
    i make, opening, opened, starting, launching,
    انا, احنا, عندي, عندنا, صاحب, فاتح, فتحت, هفتح, بفتح, ببيع, بنبيع, بشتغل, بعمل, ana`,
  purpose: `for, about, عشان, علشان, عن, لمشروع, بتاع, بتاعت, l, le, li, lel, lil`,
  conjunction: `and, plus, then, w, we, wa, و`,
  also: `also, too, as well, add, كمان, برضه, برضو, ضيف`,
  negation: `not, dont, no, instead of, without, forget, never mind, مش, بلاش, بدل, من غير, سيبك من`,
  cheaper: `cheaper, cheapest, cheap, affordable, less expensive, too expensive, expensive,
    lower price, lowest price, low budget, too much,
    ارخص, رخيص, غالي, غاليين, سعر اقل, اقل سعر, اقل من كده, على قد الايد, سعر حنين, سعر معقول`,
  topRated: `top rated, best rated, highest rated, highly rated, best reviews, good reviews,
    high rating, five stars, 5 stars, only the best,
    اعلى تقييم, احسن تقييم, افضل تقييم, تقييم عالي, تقييمه عالي, تقييمهم عالي, تقييم كويس, احسن ناس,
    اشطر, خمس نجوم, 5 نجوم`,
  anyPrice: `any price, any budget, no budget, price doesnt matter, اي سعر, مش مهم السعر,
    السعر مش مهم, ميزانيه مفتوحه`,
  local: `near me, nearby, close to me, closer, local, in my city, in my area, in person, only in,
    قريب مني, قريبين, اقرب, جنبي, جمبي, في منطقتي, في محافظتي`,
  anywhere: `anywhere, any city, all over egypt, all of egypt, remote, remotely, online,
    اي مكان, اي حته, اي محافظه, كل المحافظات, كل مصر, مصر كلها, اونلاين, اون لاين, عن بعد`,
  others: `others, more people, show more, more options, someone else, anyone else, other people,
    غيرهم, حد تاني, ناس تانيه, حد غيره, حد غيرهم, اختيارات تانيه`,
  draft: `draft, job post, post a job, post it, post this, post the job, publish it, write the post,
    اكتب الاعلان, اكتبلي الاعلان, جهز الاعلان, جهزلي الاعلان, انشر, انشره, نزل الاعلان, نزله`,
  delegation: `message her, message him, message them, message the, send her, send him, send them,
    contact her, contact him, contact them, tell her, tell him, hire her, hire him, hire them,
    hire the first, book her, book him, ابعتله, ابعتلها, ابعتلهم, ابعت, كلمه, كلمها, كلمهم, كلملي,
    قوله, قولها, اتفق معاه, اتفق معاها, احجزلي`,
  help: `how does it work, how does this work, how do i pay, is it free, commission, phone number,
    her number, his number, ادفع ازاي, الدفع ازاي, هدفع ازاي, عموله, رقمه, رقمها, رقم تليفون`,
  details: `how much, how long, which one, which is best, who is best, tell me more, more about, is he, is she,
    female, male, woman, بكام, ياخد كام, قد ايه, مين احسن, مين فيهم, انهي واحد, تفاصيل, مضمون`,
  greeting: `hi, hello, hey, good morning, good evening, what can you do, who are you,
    اهلا, مرحبا, هاي, السلام عليكم, سلام عليكم, صباح الخير, مساء الخير, ازيك, انت مين, بتعمل ايه`,
  thanks: `thanks, thank you, thx, شكرا, متشكر, تسلم, ميرسي`,
  // Listing a common word stops it from being corrected into a similar skill or town.
  filler: `come, make, create, people, person, job, work, price, cost, budget, ready, professional,
    business, project, مشروع, محتار, حقنا, مراتي, مساعده, خدمه, june, july, march, quickly, only, just, but, or, max, يجي, ييجي, يشوف, يشوفه, يعمل, يعملي, يخلص, يكون, شاطر, محترف,
    ناس, شغل, شغلانه, سعر, ميزانيه, ميزانيتي, حدود, معايا, بس, فقط, لازم`,
}

type Marker = keyof typeof MARKER_PHRASES

export const isRequestCue = (termType: string) => termType === "request" || termType === "someone"

/** Businesses and occasions that work is ordered for: both nouns, then other words for it. */
const CLIENT_PHRASES = [
  "café, كافيه, cafe, coffee shop, كوفي شوب, مقهى",
  "restaurant, مطعم",
  "bakery, مخبز, فرن",
  "sweet shop, محل حلويات, patisserie, dessert shop",
  "clothes shop, محل ملابس, clothing store, boutique, محل هدوم",
  "clothing brand, براند ملابس, fashion brand, براند هدوم",
  "shop, محل, محلي",
  "supermarket, سوبر ماركت",
  "brand, براند",
  "dental clinic, عيادة أسنان",
  "clinic, عيادة, عيادتي",
  "pharmacy, صيدلية, صيدليتي",
  "gym, جيم",
  "salon, صالون, beauty salon, بيوتي سنتر",
  "nursery, حضانة",
  "hotel, فندق",
  "factory, مصنع",
  "law firm, مكتب محاماة",
  "office, مكتب, مكتبي",
  "workshop, ورشة",
  "showroom, معرض",
  "academy, أكاديمية",
  "learning centre, سنتر دروس, سنتر تعليمي",
  "charity, جمعية خيرية, ngo, جمعية",
  "startup, شركة ناشئة, ستارت اب",
  "company, شركة, شركتي",
  "small business, مشروع صغير, مشروعي",
  "flat, شقة, apartment, شقتي",
  "villa, فيلا",
  "wedding, فرح, فرحي, زفاف",
  "engagement, خطوبة, خطوبتي",
  "marriage ceremony, كتب كتاب, كتب كتابي",
  "birthday, عيد ميلاد",
]

export type HireCue = { type: Marker } | { type: "client"; noun: LocalizedText }

const toEntries = (phrases: string, value: HireCue) =>
  splitPhrases(phrases).map((phrase) => ({ phrase, value }))

export const HIRE_CUE_PHRASES = [
  ...(Object.keys(MARKER_PHRASES) as Marker[]).flatMap((type) =>
    toEntries(MARKER_PHRASES[type], { type }),
  ),
  ...CLIENT_PHRASES.flatMap((phrases) => {
    const [en = "", ar = ""] = splitPhrases(phrases)
    return toEntries(phrases, { type: "client", noun: { en, ar } })
  }),
]

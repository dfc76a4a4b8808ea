import { isArabicWord } from "./fold.ts"
import { splitWords } from "./tokenize.ts"

// Everyday words that say nothing about the work asked for. Listing one also stops it from being
// corrected or transliterated into a similar word of the vocabulary.

const ENGLISH_STOP_WORDS = splitWords(`
  a about above after again all am an another any anyone anything are area around as at available
  be because been before being best better big both by can cant city close company could day did do
  does doing done each egp egypt egyptian either else even ever every exp experience few field fine
  first fit fits fluent fluently for from get getting give go going good got great had has have
  having he hello help her here hey hi high him his hope how i id if ill im in into is it its ive
  kind last le least let like live living located location long lot love made make making many may
  maybe me might min minimum month monthly more most much must my myself name near nearby new next
  nice now of off ok okay old on ones other others our over paid pay paying pays per place please
  pls plz possible pound pounds prefer preferably really related right run salary same section
  sector see she should show similar since small so some someone something somewhere soon sort start
  starting still such suit suitable sure take tell than thank thanks that thats the their them then
  there these they thing things think this those time to today try type under up urgent urgently us
  use using very way well were what whatever whats when where whether which while who why will with
  within working would yes yet you your
  account agent executive officer specialist speaker speaking spoken staff expect
  actually always asap change decent easy enjoy excellent fast finished genuine guys home house ideally legit
  mainly mom mostly mother mum normal people quickly real serious simple stable step trusted
`)

const ARABIC_STOP_WORDS = splitWords(`
  او ولا لا الا بس مش
  انا احنا انت انتي هو هي هم ده دي دا دول هنا هناك اللي الذي ان انه اني عشان علشان لان لو اذا يا
  في ف فيه فيها من علي ع عن مع الي ل لي ليا ليه لك ليك عند عندي عندك عندكم جنب جمب جنبي مني قريب ناحيه حوالين
  ايه اي اية فين ازاي امتي كام مين هل ممكن ينفع يكون تكون يبقي ابقي اكون كان ما كده كدا قبل بعد لسه
  دلوقتي حاليا النهارده بكره خالص اوي قوي جدا شويه كتير اكتر اقل فوق تحت كل حاجه حاجات حد تاني
  كويس حلو مناسب تناسبني يناسبني محترم جديد كبير صغير بسيط سريع ضروري بسرعه طيب طب تمام ماشي اه ايوه
  سمحت فضلك شكرا اهلا مرحبا السلام عليكم صباح مساء الخير ازيك والله يعني بقي يلا ياريت ريت
  ساكن عايش مقيم قاعد منطقه محافظه مدينه مصر مكان حته مجال تخصص قسم كليه جامعه معهد شركه شركات
  خبره مرتب راتب جنيه شهر شهري يقل اعمل بعمل اقدم اقدر بحب احب افضل الاقي لاقي ابدا ساعدني
  اخصائي موظف مسؤول مسئول اكونت
  وفي ومن ام بقالي قليل مسائي صباحي شيفت ورديه
  واحد ساعه ساعات عربيه كفايه اجازه فلوس
  ممتاز حقيقي مضمون موثوق ثابت مستقر سهل مريح عادي بجد فعلا لازم طبعا تقريبا دايما جماعه حضرتك
  بتاع بتاعي بتاعتي البيت بيتي سكني هناك متاح موجود اول بالذات خصوصا عموما ساعدوني اسافر
  بنت شاب راجل عمري سني اسمي
`)

/** Franco spellings too short or too irregular to reach by transliteration. */
export const FRANCO_STOP_WORDS = splitWords(`
  ana el al il f fe fi fy fel fl fil mn men 3ala 3la 3al 3an ay ayy eh eih ya law lw da de di
  b bel l le lel lil ma elly ely lessa
`)

export const STOP_WORDS = new Set([
  ...ENGLISH_STOP_WORDS,
  ...ARABIC_STOP_WORDS,
  ...FRANCO_STOP_WORDS,
])

const FRANCO_DIGIT = /[a-z][235678][a-z]{2}|^[2357][aeiou][a-z]|[aeiou][2378][a-z]?$/

/** Whether a word gives away that its text is Franco. Many Franco words do not. */
export const isPlainlyFranco = (word: string) =>
  FRANCO_DIGIT.test(word) || FRANCO_STOP_WORDS.includes(word)

const PLAINLY_ENGLISH_WORDS = new Set(
  splitWords(
    "i im my you the and for with about that this have want need looking is are was to of what how can",
  ),
)

/** Latin words are English, not Franco, in a sentence with English grammar or in Arabic letters. */
export const mayBeFranco = (words: string[]) =>
  words.some(isPlainlyFranco) ||
  !words.some((word) => PLAINLY_ENGLISH_WORDS.has(word) || isArabicWord(word))

export const isStopWord = (word: string) => STOP_WORDS.has(word)

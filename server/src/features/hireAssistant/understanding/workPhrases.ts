import { getConcept, splitPhrases, VOCABULARY, type VocabularyEntry } from "#language/index.ts"

/**
 * How hirers name work by its object or its symptom. These words stay out of the vocabulary
 * because they mean something else in a job ad, where "send your CV" asks for no CV writer.
 */
const WORK_PHRASES_BY_CONCEPT_ID: Record<string, string> = {
  // Design
  "brand-identity": `rebrand, brand colours, brand guide, هويه, براندينج`,
  "social-media-design": `design posts, instagram posts, facebook posts, يصمم بوستات, بوستات`,
  "presentation-design": `presentation, slides, deck, powerpoint, باوربوينت, بوربوينت, برزنتيشن, بريزنتيشن, سلايدز`,
  "company-profile-design": `profile brochure, business profile, سابقه اعمال`,
  "packaging-design": `packaging, باكدجينج`,
  "invitation-design": `invites, دعاوي, دعوات`,
  "portrait-drawing": `draw portrait, draw photo, يرسم بورتريه, يرسم صوره`,
  "room-design": `design flat, design villa, design room, design home, decorate flat, decorate home,
    redecorate, furnish, يصمم فيلا, يصمم اوضه, ديكور شقه, مهندسه ديكور, يفرش شقه`,
  "architectural-design": `villa plans, house plans, floor plan, تصميم واجهه عماره, رسم فيلا, رسم بيت, كروكي`,

  // Photos, video and sound
  photographer: `photo, picture, pics, shoot, photograph, صور, يصور`,
  "product-photography": `product pictures, shoot products, item photos, يصور بضاعه, صور بضاعه`,
  "food-photography": `food pictures, dish photos, shoot dishes, shoot menu, صور اطباق`,
  "video-editor": `edit video, cut video, edit footage, edit clips, يمنتج, يقص فيديو, يظبط فيديو`,
  "explainer-video": `explainer animation, animated video, فيديو رسوم متحركه, فيديو كرتون`,
  "logo-animation": `animate logo, move logo, يتحرك لوجو`,
  "voice-over": `vo, narrator, narrate, read script, record voice, يسجل صوت, يقرا كتاب, بصوته, بصوتها,
    صوت رجالي, صوت نسائي`,

  // Writing
  translator: `translate, translated, يترجم, اترجم, يتترجم`,
  "document-translation": `translate certificate, translate document, translate papers, translate cv,
    اترجم cv, اترجم سي في`,
  "legal-translation": `translate contract`,
  subtitling: `translate video, يترجم فيديو`,
  transcription: `transcribe, type up, يفرغ, تتفرغ`,
  "cv-writing": `cv, resume, cover letter, linkedin profile, سي في, السي في, سيفي, سيره ذاتيه`,
  proofreading: `proofread, grammar, typos, spelling, essay, thesis, يراجع لغه, يراجع رساله,
    يراجع بحث, اخطاء املائيه, يدقق`,

  // Software and marketing
  website: `site, موقع, سايت`,
  "online-store": `sell online, shopify store, shopify shop, woocommerce store, متجر شوبيفاي, ابيع اونلاين, ابيع اون لاين, ابيع النت`,
  "payment-integration": `card payments, online payments, دفع اونلاين, دفع فيزا`,
  "website-maintenance": `fix website, fix site, slow website, website hacked, موقع بطيء, موقع واقع`,
  "mobile-app": `application, android app, ios app, iphone app`,
  seo: `seo audit, on google, in google, first page google, google ranking, google results, في جوجل, على جوجل`,
  "page-management": `run instagram, run facebook, run page, manage instagram, manage facebook,
    manage page, handle instagram, manage tiktok, followers, يمسك page, يمسك انستجرام, يمسك انستا,
    يمسك فيسبوك, يمسك سوشيال, يمسك صفحتي, يدير صفحتي, يكبر صفحه, تفاعل, فولورز, متابعين`,
  "paid-ads": `increase sales, boost sales, more customers, more orders, advertise, يزود مبيعات,
    ازود مبيعات, يجيب زباين, يجيب عملا, يزود اوردرات`,

  // Accounts and law
  bookkeeping: `my books, our books, the books, my accounts, our accounts, حساباتي, دفاتر`,
  "tax-return": `taxes, ضرايب, ضرائب`,
  "company-formation": `register company, set up company, incorporate, اسجل شركه, ااسس شركه,
    افتح شركه, سجل تجاري`,
  "trademark-registration": `trademark, register brand, علامه تجاريه, اسجل براند`,
  "financial-audit": `ميزانيه معتمده`,
  "legal-advice": `legal action, قانونيا`,
  "contract-drafting": `contract, agreement, lease, عقد`,

  // Home
  "electrical-repair": `lights, socket, power cut, fuse, breaker, short circuit, النور, فيشه, بريزه,
    قفله, ماس كهربا`,
  "wall-painting": `paint, painted, repaint, repainted, repainting, يبيض, تتدهن`,

  // Lessons and occasions
  "maths-teacher": `maths, math, algebra, geometry, calculus, رياضيات, ماث, جبر, تفاضل`,
  "science-teacher": `physics, chemistry, biology, فيزيا, فيزياء, كيميا, كيمياء, ساينس`,
  "english-teacher": `learn english, teach english, improve english, اتعلم انجليزي, يعلم انجليزي`,
  "exam-preparation": `ielts, toefl, ايلتس, تويفل`,
  "personal-training": `lose weight, get fit, build muscle, اخس, يخسس`,
  cakes: `cake`,
  "makeup-artist": `mua`,
  "wedding-planning": `organise wedding, plan wedding, arrange wedding, organise engagement`,
  "party-planning": `organise birthday, plan birthday, organise party, plan party`,
}

/** A verbal noun of the «تفعيل» pattern that opens a phrase. */
const VERBAL_NOUN = /^ت(\p{L}{2})ي(\p{L}) /u

const toEntries = (entry: VocabularyEntry, phrases: string[]) =>
  phrases.map((phrase) => ({
    phrase,
    value: { type: "concept" as const, entry, isAmbiguous: false },
  }))

/** A service is listed as a noun, «تنظيم أفراح», but asked for with a verb, «حد ينظم فرح». */
const listVerbPhrases = ({ skillType, phrases }: VocabularyEntry) =>
  skillType === "service"
    ? phrases
        .filter((phrase) => VERBAL_NOUN.test(phrase))
        .map((phrase) => phrase.replace(VERBAL_NOUN, "ي$1$2 "))
    : []

export const WORK_PHRASES = [
  ...Object.entries(WORK_PHRASES_BY_CONCEPT_ID).flatMap(([id, phrases]) => {
    const entry = getConcept(id)
    if (!entry) throw new Error(`Concept id "${id}" is not in the vocabulary`)
    return toEntries(entry, splitPhrases(phrases))
  }),
  ...VOCABULARY.flatMap((entry) => toEntries(entry, listVerbPhrases(entry))),
]

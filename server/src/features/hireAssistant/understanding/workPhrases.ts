import { getConcept, splitPhrases } from "#language/index.ts"

/**
 * How hirers name work by its object or its symptom. These words stay out of the vocabulary
 * because they mean something else in a job ad, where "send your CV" asks for no CV writer.
 */
const WORK_PHRASES_BY_CONCEPT_ID: Record<string, string> = {
  photographer: `photo, picture, pics, shoot, photograph, صور, يصور`,
  "product-photography": `product pictures, shoot products, item photos, يصور بضاعه, صور بضاعه`,
  "food-photography": `food pictures, dish photos, shoot dishes, shoot menu, صور اطباق`,
  "video-editor": `edit video, cut video, يمنتج, يقص فيديو, يظبط فيديو`,
  "voice-over": `narrator, يسجل صوت`,
  "portrait-drawing": `draw portrait, يرسم بورتريه, يرسم صوره`,
  "room-design": `design flat, design villa, design room, design home, decorate flat,
    decorate home, redecorate, يصمم شقه, يصمم فيلا, يصمم اوضه, ديكور شقه`,
  translator: `translate, translated, يترجم, اترجم`,
  "document-translation": `translate certificate, translate document, translate papers`,
  "legal-translation": `translate contract`,
  "cv-writing": `cv, resume, سي في, السي في, سيفي, سيره ذاتيه`,
  proofreading: `proofread, check grammar, يراجع لغه`,
  website: `site, موقع, سايت`,
  "online-store": `sell online, ابيع اونلاين, ابيع اون لاين, ابيع النت`,
  "mobile-app": `application`,
  seo: `first page google, rank google, ranking google, google results, يظهر جوجل, يطلع جوجل`,
  "page-management": `run instagram, run facebook, run page, manage instagram, manage facebook,
    manage page, handle instagram, manage tiktok, يمسك page, يمسك انستجرام, يمسك انستا,
    يمسك فيسبوك, يمسك سوشيال, يمسك صفحتي, يدير صفحتي`,
  "paid-ads": `increase sales, boost sales, more customers, advertise, يزود مبيعات, ازود مبيعات,
    يجيب زباين, يجيب عملا`,
  bookkeeping: `my books, our books, the books, my accounts, our accounts, حساباتي, دفاتر`,
  "tax-return": `taxes, ضرايب, ضرائب`,
  "company-formation": `register company, set up company, incorporate, اسجل شركه, ااسس شركه,
    ياسس شركه, افتح شركه, سجل تجاري`,
  "trademark-registration": `trademark, علامه تجاريه`,
  "contract-drafting": `write contract, draft contract, review contract, يكتب عقد, يراجع عقد`,
  "electrical-repair": `lights, socket, power cut, fuse, breaker, short circuit, النور, فيشه, بريزه,
    قفله, ماس كهربا`,
  "wall-painting": `paint, repaint, painted`,
  "exam-preparation": `ielts, toefl, ايلتس, تويفل`,
  "personal-training": `lose weight, get fit, اخس`,
}

export const WORK_PHRASES = Object.entries(WORK_PHRASES_BY_CONCEPT_ID).flatMap(([id, phrases]) => {
  const entry = getConcept(id)
  if (!entry) throw new Error(`Concept id "${id}" is not in the vocabulary`)
  const value = { type: "concept" as const, entry, isAmbiguous: false }
  return splitPhrases(phrases).map((phrase) => ({ phrase, value }))
})

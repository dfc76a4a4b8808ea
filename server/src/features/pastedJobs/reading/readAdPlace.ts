import { maxBy } from "es-toolkit"
import { FOREIGN_PLACES } from "#features/jobs/workplace/worldRegions.ts"
import { findPlaces, type Place, readLocationField } from "#language/index.ts"
import { findInSource, normalizeText } from "#language/patterns.ts"

const CONTEXT_LENGTH = 56
const SCORES = { labelled: 4, afterPreposition: 3, mentioned: 2, incidental: 1 }

const LOCATION_LABEL =
  /^\P{L}*(?:(?:ال)?(?:مكان|عنوان|مقر|موقع|فرع|منطقه|محافظه|لوكيشن)(?: (?:العمل|الشغل|الشركه|المصنع))?(?!\p{L})|(?:job |work )?(?:location|office|address|territory|area|city|branch) ?:|el makan|📍)/u
const PREPOSITION_BEFORE =
  /(?:^|\s)(?:في|ف|فرع|ب?مدينه|ب?محافظه|ب?منطقه|in|at|our|f[ei]?l?|fe? el)\s(?:the )?$/u
const PLACE_SLOT = /(?<=(?:^| )(?:في|ف|فرع|in|f[ei]?l?|[-–|]) )\S+(?: \S+)?|(?<= )ب\S+/gu
// Where applicants live, where the bus starts or the interview is held, and streets' names.
const INCIDENTAL_BEFORE =
  /(?:(?:سكان|مقيم|مقيمين|مغتربين|مواصلات|انتقالات|باص|اتوبيس|خطوط|مقابله|مقابلات|انترفيو|residents?|transportation|bus(?:es)?|interviews?)(?!\p{L}).{0,40}|(?:جامعه|شارع|ش|طريق|بنك) )$/u
const WORK_ABROAD = new RegExp(
  String.raw`(?<!\p{L})(?:(?:في|الي|لدوله|بدوله|in|to|location:|المكان:) (?:the |دوله |المملكه العربيه )?|ب|ل(?=ل))(?:${FOREIGN_PLACES.replaceAll(/(?<=^|\|)ال/g, "ا?ل")})(?!\p{L})`,
  "u",
)

interface ScoredPlace extends Place {
  score: number
}

const scoreLinePlaces = (line: string): ScoredPlace[] => {
  const [label] = findInSource(line, LOCATION_LABEL)
  const places = findPlaces(line).map(({ start, end, ...place }) => {
    const before = normalizeText(line.slice(Math.max(0, start - CONTEXT_LENGTH), start)).text
    const hasPreposition =
      PREPOSITION_BEFORE.test(before) || /^(?:بال|فال)/.test(line.slice(start, end))
    if (INCIDENTAL_BEFORE.test(before)) return { ...place, score: SCORES.incidental }
    if (label) return { ...place, score: SCORES.labelled }
    return { ...place, score: hasPreposition ? SCORES.afterPreposition : SCORES.mentioned }
  })
  if (places.length > 0) return places

  // «المهندسين» is a place only where the sentence leaves room for nothing else.
  const slots = label ? [{ start: label.end, end: line.length }] : findInSource(line, PLACE_SLOT)
  const score = label ? SCORES.labelled : SCORES.incidental
  return slots
    .flatMap(({ start, end }) => readLocationField(line.slice(start, end)))
    .map((place) => ({ ...place, score }))
}

/** Returns the place in Egypt where the work is done, of the several that an ad may mention. */
export const readAdPlace = (text: string): Place | null => {
  const places = text.split("\n").flatMap(scoreLinePlaces)
  const best = maxBy(places, ({ score }) => score)
  if (!best) return null
  const town = places.find(
    ({ governorateId, townId }) => townId && governorateId === best.governorateId,
  )
  return { governorateId: best.governorateId, townId: best.townId ?? town?.townId ?? null }
}

/** Whether the work is abroad, in which case a place in Egypt is only the recruiter's office. */
export const isWorkAbroad = (text: string) => {
  const [abroad] = findInSource(text, WORK_ABROAD)
  return abroad !== undefined && !findPlaces(text.slice(0, abroad.start)).length
}

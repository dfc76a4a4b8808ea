import { toLatinDigits } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { findConcepts } from "#language/index.ts"
import type { SourceFields } from "../formats/sourceRecord.ts"
import { parseWebUrl } from "../webUrl.ts"
import { createFieldReader, type FieldReader } from "./fieldReader.ts"
import { toSingleLine } from "./plainText.ts"
import type { Posting, Arrangement } from "./posting.ts"
import { readDescription } from "./readDescription.ts"
import { readLocation } from "./readLocation.ts"
import { readPay } from "./readPay.ts"

const ARRANGEMENTS: [Arrangement, RegExp][] = [
  ["hybrid", /hybrid|partial|هجين|هايبرد|مختلط/i],
  ["on_site", /on.?site|office|not remote|^(?:false|no|none|n|0|لا)$|المقر|المكتب|حضوري/i],
  [
    "remote",
    /remote|telecommute|from home|^(?:true|yes|y|1|fully|نعم)$|عن بُ?عد|المنزل|البيت|ريموت/i,
  ],
]
const CLOSED_STATUS = /^(?:closed|expired|filled|inactive|cancel|مغلق|منته|ملغ)/i
const COMPANY_AND_TITLE = /^(?<company>[^:]{2,60}): (?<title>.+)$/
const ANNOUNCEMENT = /urgent|hiring|wanted|vacanc|\bjobs?\b|remote$|مطلوب|عاجل|وظيف|وظائف|فرص/i
const TRAILING_SEPARATOR = / ?[-–|·,]$/
const MONTH_AND_DAY = /^(\d\d?)[/-](\d\d?)\b/
const MAX_SKILL_COUNT = 50

const readArrangement = ({ getTexts }: FieldReader) => {
  const texts = [...getTexts("arrangement"), ...getTexts("employmentType")]
  return ARRANGEMENTS.find(([, pattern]) => texts.some((text) => pattern.test(text)))?.[0] ?? null
}

const readUrl = ({ getTexts }: FieldReader, baseUrl?: string) => {
  const urls = getTexts("url").map((text) => parseWebUrl(text, baseUrl))
  // An RSS guid or an Atom id is often the link.
  const refUrls = getTexts("ref").map((text) => parseWebUrl(text))
  return [...urls, ...refUrls].find(Boolean) ?? null
}

const readSkills = ({ getTexts }: FieldReader) => {
  const skills = getTexts("skills").flatMap((text) => text.split(/[,;|،؛·\n]/))
  return uniq(skills.map(toSingleLine).filter(Boolean)).slice(0, MAX_SKILL_COUNT)
}

/** Feeds have no field for the employer, so job boards write "Company: Title". */
const splitFeedTitle = (feedTitle: string) => {
  const { company, title } = COMPANY_AND_TITLE.exec(feedTitle)?.groups ?? {}
  if (!company || !title || ANNOUNCEMENT.test(company)) return null
  const namesRole = (text: string) =>
    findConcepts(text, "title").some(({ kind }) => kind === "occupation")
  return namesRole(company) && !namesRole(title) ? null : { company, title }
}

/** An employer's own feed is named after it, at nour.ats.example or careers.nour.example. */
const findFeedOwner = (feedTitle: string, url: URL | null) => {
  const [first, second, ...rest] = url?.hostname.replaceAll("-", "").split(".") ?? []
  const owner = first === "careers" || first === "career" ? second : first
  return rest.length > 0 && owner === feedTitle.toLowerCase().replace(/\W/g, "") ? feedTitle : null
}

interface RecordOrigin {
  feed?: { title: string }
  isMonthFirst?: boolean
  /** Relative links are resolved against it. */
  baseUrl?: string
}

export const toPosting = (
  fields: SourceFields,
  { feed, isMonthFirst, baseUrl }: RecordOrigin,
): Posting => {
  const reader = createFieldReader(fields)
  const url = readUrl(reader, baseUrl)
  const ref = reader.getLine("ref")
  const readDate = (field: "postedAt" | "expiresAt") => {
    const text = reader.getLine(field)
    return text && isMonthFirst ? text.replace(MONTH_AND_DAY, "$2/$1") : text
  }
  const posting = {
    ref: ref && toLatinDigits(ref),
    title: reader.getLine(reader.hasField("title") ? "title" : "titleOrAddress") ?? "",
    company: reader.getLine("company")?.replace(TRAILING_SEPARATOR, "") ?? null,
    location: readLocation(reader),
    description: readDescription(reader),
    url: url?.href ?? null,
    employmentType: toSingleLine(reader.getTexts("employmentType").join(", ")) || null,
    arrangement: readArrangement(reader),
    skills: readSkills(reader),
    postedText: readDate("postedAt"),
    expiresText: readDate("expiresAt"),
    isClosed: CLOSED_STATUS.test(reader.getLine("status") ?? ""),
  }
  const feedNames =
    feed && !posting.company
      ? (splitFeedTitle(posting.title) ?? { company: findFeedOwner(toSingleLine(feed.title), url) })
      : {}
  return { ...posting, ...feedNames, pay: readPay(reader, posting.description) }
}

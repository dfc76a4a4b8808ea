import type { Cheerio, CheerioAPI } from "cheerio"
import { attempt, isPlainObject } from "es-toolkit"
import { jsonrepair } from "jsonrepair"
import type { SourceFields } from "./sourceRecord.ts"

type Elements = ReturnType<Cheerio<never>["children"]>

const MAX_DEPTH = 8

const isJobPosting = (fields: SourceFields) =>
  [fields["@type"]].flat().some((type) => typeof type === "string" && type.endsWith("JobPosting"))

/** Finds schema.org JobPosting nodes, which may sit in a `@graph` or an ItemList. */
export const findJobPostings = (value: unknown, depth = 0): SourceFields[] => {
  if (typeof value !== "object" || value === null || depth > MAX_DEPTH) return []
  if (isPlainObject(value) && isJobPosting(value)) return [value]
  return Object.values(value).flatMap((child) => findJobPostings(child, depth + 1))
}

// Sites build JSON-LD from templates, so raw line breaks and bad escapes are common.
const parseJsonLd = (text: string) => attempt((): unknown => JSON.parse(jsonrepair(text)))[1]

const readMicrodata = ($: CheerioAPI, scope: Elements): SourceFields => {
  const properties = scope
    .find("[itemprop]")
    .toArray()
    .map((element) => $(element))
    .filter((property) => property.parent().closest("[itemscope]").is(scope))
  const readValue = (property: Elements) =>
    property.is("[itemscope]")
      ? readMicrodata($, property)
      : (property.attr("content") ??
        property.attr("datetime") ??
        property.filter("[itemprop=url]").attr("href") ??
        property.html())
  return Object.fromEntries(
    properties.map((property) => [property.attr("itemprop") ?? "", readValue(property)]),
  )
}

/** Returns the postings that a page declares in JSON-LD or, failing that, in microdata. */
export const findPagePostings = ($: CheerioAPI) => {
  const postings = $('script[type*="ld+json" i]')
    .toArray()
    .flatMap((script) => findJobPostings(parseJsonLd($(script).text())))
  if (postings.length > 0) return postings
  return $('[itemscope][itemtype$="JobPosting"]')
    .toArray()
    .map((scope) => readMicrodata($, $(scope)))
}

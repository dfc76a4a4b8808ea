import sax from "sax"
import { SOURCE_LIMITS } from "../limits.ts"
import { createTooLargeError, SourceError } from "../sourceError.ts"
import type { SourceRecord, TextChunks } from "./sourceRecord.ts"
import { getChildText, getText, toFields, type XmlElement } from "./xmlElement.ts"

const FEED_ITEM = /^(?:item|entry)$/
const POSTING = /^(?:item|entry|job|vacancy|position|posting|jobposting|offer|ad|row)$/
const SITEMAP_ROOT = /^(?:urlset|sitemapindex)$/
const MAX_DEPTH = 500

/** Keeps only the record being read in memory, so a document of any size streams. */
class XmlRecordParser {
  // Loose mode accepts the bare ampersands and HTML entities that real feeds have.
  private readonly parser = sax.parser(false, { lowercase: true, noscript: true })
  private readonly openElements: XmlElement[] = []
  private readonly records: SourceRecord[] = []
  private recordElement: XmlElement | null = null
  private recordEndOffset = 0
  private recordCount = 0
  private feedTitle = ""

  constructor() {
    this.parser.onopentag = (tag) => this.openElement(tag as sax.Tag)
    this.parser.onclosetag = () => this.closeElement()
    this.parser.ontext = (text) => this.addText(text)
    this.parser.oncdata = (text) => this.addText(text)
    this.parser.onerror = () => this.parser.resume()
  }

  get isInsideElement() {
    return this.openElements.length > 0
  }

  /** Returns the records that `chunk` completes. */
  parseChunk(chunk: string) {
    this.parser.write(chunk)
    if (this.parser.position - this.recordEndOffset > SOURCE_LIMITS.documentBytes) {
      throw createTooLargeError(SOURCE_LIMITS.documentBytes)
    }
    return this.records.splice(0)
  }

  private openElement({ name, attributes }: sax.Tag) {
    if (this.openElements.length > MAX_DEPTH) {
      throw new SourceError(`XML elements are nested more than ${MAX_DEPTH} deep`)
    }
    const element: XmlElement = { name: name.replace(/^.*:/, ""), attributes, children: [] }
    const parent = this.openElements.at(-1)
    // A record whose end tag is missing ends where the next one starts.
    if (element.name === this.recordElement?.name) this.finishRecord(this.recordElement)

    if (this.recordElement) parent?.children.push(element)
    else if (POSTING.test(element.name) || SITEMAP_ROOT.test(parent?.name ?? "")) {
      this.recordElement = element
    }
    this.openElements.push(element)
  }

  private addText(text: string) {
    const element = this.openElements.at(-1)
    if (this.recordElement || element?.name === "title") element?.children.push(text)
  }

  private closeElement() {
    const element = this.openElements.pop()
    if (element === this.recordElement) this.finishRecord(element)
    else if (!this.recordElement && element?.name === "title") this.feedTitle ||= getText(element)
  }

  private finishRecord(element: XmlElement) {
    const position = `record ${++this.recordCount}`
    if (POSTING.test(element.name)) {
      const feed = FEED_ITEM.test(element.name) ? { title: this.feedTitle } : undefined
      this.records.push({ kind: "posting", position, fields: toFields(element), feed })
    } else {
      this.records.push({
        kind: element.name === "sitemap" ? "sitemap" : "page",
        position,
        url: getChildText(element, "loc"),
        modifiedAt: getChildText(element, "lastmod"),
      })
    }
    this.recordElement = null
    this.recordEndOffset = this.parser.position
  }
}

/** Reads RSS, Atom, job XML of the Indeed kind, sitemaps and sitemap indexes. */
export async function* readXmlRecords(chunks: TextChunks): AsyncGenerator<SourceRecord> {
  const parser = new XmlRecordParser()
  for await (const chunk of chunks) yield* parser.parseChunk(chunk)
  if (parser.isInsideElement) throw new SourceError("the XML ends before its root element closes")
}

import { decodeHTMLStrict } from "entities"
import { compile, type HtmlToTextOptions } from "html-to-text"

const BULLET = "• "
const MARKUP = /<\/[a-z][a-z\d]*\s*>|<(?:br|p|li|hr)\s*\/?>|<[a-z]+\s+[a-z-]+\s*=/i
const ESCAPED_MARKUP = /&(?:amp;)?lt;(?:\/[a-z][a-z\d]*|br ?\/?)&(?:amp;)?gt;/i
const BLOCK_MARKUP = /<(?:p|br|div|li|h[1-6]|tr)\b/i
const INVISIBLE_CHARACTER = /[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu
const LIST_MARKER = /^(?:[-*–] |[•·●▪◦\uF0B7]\s*)+/gmu

const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "ul", options: { itemPrefix: BULLET } },
    { selector: "ol", format: "unorderedList", options: { itemPrefix: BULLET } },
    ...["img", "script", "style", "noscript", "svg", "iframe", "button"].map((selector) => ({
      selector,
      format: "skip",
    })),
    ...["h1", "h2", "h3", "h4", "h5", "h6", "hr", "blockquote"].map((selector) => ({
      selector,
      format: "paragraph",
    })),
    ...["td", "th", "dt", "dd", "li"].map((selector) => ({
      selector,
      format: "block",
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
}

const convertHtml = compile(OPTIONS)
const convertInlineHtml = compile({ ...OPTIONS, preserveNewlines: true })

const removeMarkup = (text: string): string => {
  if (MARKUP.test(text)) return (BLOCK_MARKUP.test(text) ? convertHtml : convertInlineHtml)(text)
  const decoded = decodeHTMLStrict(text)
  return ESCAPED_MARKUP.test(text) && decoded !== text ? removeMarkup(decoded) : decoded
}

/** Converts HTML, escaped HTML or text to a Job's description: paragraphs and "• " list items. */
export const toPlainText = (source: string) =>
  removeMarkup(source)
    .toWellFormed()
    .replace(/\r\n?|[\u2028\u2029\v]/g, "\n")
    .replace(INVISIBLE_CHARACTER, "")
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, " ")
    .replace(/(?<=[^\s•]) ?•/g, "\n•")
    .replace(/ \n ?|\n /g, "\n")
    .trim()
    .replace(LIST_MARKER, BULLET)
    .replace(/\n{3,}/g, "\n\n")

export const toSingleLine = (source: string) =>
  removeMarkup(source).toWellFormed().replace(/\s+/g, " ").replace(INVISIBLE_CHARACTER, "").trim()

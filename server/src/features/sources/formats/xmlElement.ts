import { escapeText } from "entities"
import { groupBy, mapValues } from "es-toolkit"
import type { SourceFields } from "./sourceRecord.ts"

export interface XmlElement {
  /** In lower case, without a namespace prefix. */
  name: string
  attributes: Record<string, string | undefined>
  children: (XmlElement | string)[]
}

const HTML_ELEMENT = /^(?:p|br|div|span|ul|ol|li|b|i|u|a|em|strong|h[1-6]|table|script)$/

const listChildElements = ({ children }: XmlElement) =>
  children.filter((child) => typeof child !== "string")

const toHtml = (node: XmlElement | string): string => {
  if (typeof node === "string") return escapeText(node)
  const content = node.children.map(toHtml).join("")
  return node.name === "br" ? `<br>${content}` : `<${node.name}>${content}</${node.name}>`
}

const toValue = (element: XmlElement): unknown => {
  const childElements = listChildElements(element)
  if (childElements.some(({ name }) => HTML_ELEMENT.test(name))) {
    return element.children.map(toHtml).join("")
  }
  if (childElements.length > 0) return toFields(element)

  const { href, rel = "alternate", term } = element.attributes
  return getText(element) || (rel === "alternate" ? (href ?? term) : undefined)
}

export const getText = ({ children }: XmlElement) =>
  children
    .filter((child) => typeof child === "string")
    .join("")
    .trim()

export const getChildText = (element: XmlElement, name: string) => {
  const child = listChildElements(element).find((candidate) => candidate.name === name)
  return child ? getText(child) : ""
}

/** Converts an element's children to fields. Each value is a list, because elements repeat. */
export const toFields = (element: XmlElement): SourceFields =>
  mapValues(
    groupBy(listChildElements(element), ({ name }) => name.replace(/^_+/, "")),
    (elements) => elements.map(toValue),
  )

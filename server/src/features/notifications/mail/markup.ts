import { escape } from "es-toolkit"

/** HTML whose interpolated values have been escaped. */
export interface Markup {
  html: string
}

type Interpolation = string | Markup | Markup[] | null | false

const toHtml = (value: Interpolation): string => {
  if (!value) return ""
  if (typeof value === "string") return escape(value)
  return Array.isArray(value) ? value.map(toHtml).join("") : value.html
}

/** A template tag that escapes every string, and renders null and false as nothing. */
export const markup = (strings: TemplateStringsArray, ...values: Interpolation[]): Markup => ({
  html: String.raw({ raw: strings }, ...values.map(toHtml)),
})

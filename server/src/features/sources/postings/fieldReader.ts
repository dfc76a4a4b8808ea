import { isPlainObject } from "es-toolkit"
import type { SourceFields } from "../formats/sourceRecord.ts"
import { type FieldName, resolveFieldName } from "./fieldNames.ts"
import { toSingleLine } from "./plainText.ts"

const PLACEHOLDER =
  /^(?:[-–—.?\s]*|#?n\/?a|nan|null|none|undefined|not specified|غير محدد|لا يوجد)$/i
const MAX_DEPTH = 8

/** Lists the texts in a value: a scalar, a list, or an object such as `{"name": "Nour"}`. */
export const listTexts = (value: unknown, depth = 0): string[] => {
  if (depth > MAX_DEPTH) return []
  if (typeof value === "string") return PLACEHOLDER.test(value.trim()) ? [] : [value.trim()]
  if (typeof value === "number" || typeof value === "boolean") return [String(value)]
  if (Array.isArray(value)) return value.flatMap((item) => listTexts(item, depth + 1))
  if (!isPlainObject(value)) return []
  const children = Object.values<unknown>(value)
  const onlyChild = children.length === 1 ? children[0] : undefined
  return listTexts(
    value.value ?? value["@value"] ?? value.name ?? value.label ?? value.rendered ?? onlyChild,
    depth + 1,
  )
}

/** Gives access to a record's values by what they mean, whatever their source calls them. */
export const createFieldReader = (fields: SourceFields) => {
  const entries = Object.entries(fields)
    .flatMap(([name, value]) => {
      const resolved = resolveFieldName(name)
      return resolved ? { field: resolved.field, rank: resolved.rank, name, value } : []
    })
    .sort((left, right) => left.rank - right.rank)

  const listEntries = (field: FieldName) => entries.filter((entry) => entry.field === field)
  const getValues = (field: FieldName) => listEntries(field).flatMap(({ value }) => value)
  const getTexts = (field: FieldName) => listTexts(getValues(field))

  return {
    getValues,
    getTexts,
    hasField: (field: FieldName) => listEntries(field).length > 0,
    getNames: (field: FieldName) => listEntries(field).map(({ name }) => name),
    /** Returns the best-named value as one line of text. */
    getLine: (field: FieldName) => toSingleLine(getTexts(field)[0] ?? "") || null,
  }
}

export type FieldReader = ReturnType<typeof createFieldReader>

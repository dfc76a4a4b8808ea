import { isPlainObject } from "es-toolkit"

/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
export const toStorableText = (text: string) => text.replaceAll("\0", "").toWellFormed()

const toStorableValue = (value: unknown) =>
  typeof value === "string" ? toStorableText(value) : value

/** A JSON.parse reviver that applies toStorableText to every string. */
export const reviveStorableText = (_key: string, value: unknown) => toStorableValue(value)

/** Applies toStorableText to the top-level fields of `input`, if it is an object. */
export const toStorableFields = (input: unknown) => {
  if (!isPlainObject(input)) return input
  // Unlike assignment, fromEntries does not let a "__proto__" field become the prototype.
  return Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, toStorableValue(value)]),
  )
}

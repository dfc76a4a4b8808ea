/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
export const toStorableText = (text: string) => text.replaceAll("\0", "").toWellFormed()

/** A JSON.parse reviver that applies toStorableText to every string. */
export const reviveStorableText = (_key: string, value: unknown) =>
  typeof value === "string" ? toStorableText(value) : value

import fc from "fast-check"
import { z } from "zod"

const NESTING_DEPTH = 2_000

const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString("base64url")

const hostileText = fc.constantFrom(
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "x\udc00",
  "%",
  "\\",
  "'; drop table users; --",
  "<script>",
  "__proto__",
  "constructor",
  "a & | ! (",
  "٠",
  "😀".repeat(40),
  "x".repeat(1_999),
  "0000-01-01",
  "9999-12-31",
  "1e999",
)
const hostileNumber = fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308)
const nestedArray = JSON.parse("[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH))

export const hostileValue = fc.oneof(
  hostileText,
  hostileNumber,
  fc.constantFrom(null, true, [], {}, [null], nestedArray),
)

const createCursor = (ids) => {
  const part = fc.oneof(
    hostileText,
    hostileNumber,
    fc.constantFrom(ids[0], "0000-01-01T00:00:00.000Z"),
  )
  return fc
    .oneof(part, fc.tuple(part, fc.constant(ids[0])), fc.array(part, { maxLength: 3 }))
    .map(encodeCursor)
}

const createString = ({ format }, ids) => {
  if (format === "uuid") return fc.constantFrom(...ids)
  return fc.oneof(hostileText, fc.constantFrom(format === "date" ? "2027-02-01" : "logo-design"))
}

const createConformingValue = (node, ids, definitions) => {
  const createChild = (child) =>
    fc.oneof(
      { weight: 12, arbitrary: createConformingValue(child, ids, definitions) },
      hostileValue,
    )
  const options = node.anyOf ?? node.oneOf
  if (node.$ref)
    return createConformingValue(definitions[node.$ref.split("/").at(-1)], ids, definitions)
  if (options) return fc.oneof(...options.map(createChild))
  if (node.enum || "const" in node) return fc.constantFrom(...(node.enum ?? [node.const]))

  switch (node.type) {
    case "object": {
      const fields = Object.entries(node.properties ?? {}).map(([name, child]) => [
        name,
        name === "cursor" ? createCursor(ids) : createChild(child),
      ])
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: node.required ?? [],
        noNullPrototype: true,
      })
    }
    case "array":
      return fc.array(createChild(node.items ?? {}), { maxLength: 2 })
    case "string":
      return createString(node, ids)
    case "number":
    case "integer":
      return fc.oneof(hostileNumber, fc.constantFrom(1, 5))
    default:
      return node.type === "boolean" ? fc.boolean() : fc.constant(null)
  }
}

/** Input that mostly has the shape of `schema`, so that it reaches the handler, with hostile leaves. */
export const createHostileInput = (schema, ids) => {
  if (!schema) return fc.constant(undefined)
  const root = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" })
  return createConformingValue(root, ids, root.$defs)
}

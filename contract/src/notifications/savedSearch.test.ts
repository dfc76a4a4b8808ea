import { describe, expect, it } from "vitest"
import { createJobQuery } from "../search/index.ts"
import { toSavedSearchKey } from "./savedSearch.ts"

const toKey = (fields = {}) =>
  toSavedSearchKey(createJobQuery({ concepts: ["accountant", "excel"], ...fields }))

describe("toSavedSearchKey", () => {
  it.each([
    { concepts: ["excel", "accountant"] },
    { wording: ["محاسب"] },
    { background: ["excel"] },
  ])("ignores %o", (fields) => {
    expect(toKey(fields)).toBe(toKey())
  })

  it.each([{ remote: false }, { cities: ["giza"] }])("changes with %o", (fields) => {
    expect(toKey(fields)).not.toBe(toKey())
  })
})

import ar from "./ar/index.ts"
import en from "./en/index.ts"

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
const ARABIC_PLURAL_FORMS = ["zero", "one", "two", "few", "many", "other"]

const listBaseKeys = (translations) =>
  [...new Set(Object.keys(translations).map((key) => key.replace(PLURAL_SUFFIX, "")))].sort()

const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+/g))].sort()

describe.each(Object.keys(en))("the %s translations", (namespace) => {
  it("have the same keys in both languages", () => {
    expect(listBaseKeys(ar[namespace])).toEqual(listBaseKeys(en[namespace]))
  })

  it("have all six Arabic forms of each plural", () => {
    const expectedKeys = listBaseKeys(en[namespace])
      .filter((key) => `${key}_one` in en[namespace] && `${key}_other` in en[namespace])
      .flatMap((key) => ARABIC_PLURAL_FORMS.map((form) => `${key}_${form}`))
    expect(expectedKeys.filter((key) => !(key in ar[namespace]))).toEqual([])
  })

  it("use the same placeholders in both languages", () => {
    const mismatchedKeys = Object.keys(en[namespace])
      .filter((key) => !PLURAL_SUFFIX.test(key) && key in ar[namespace])
      .filter(
        (key) =>
          listPlaceholders(en[namespace][key]).join() !==
          listPlaceholders(ar[namespace][key]).join(),
      )
    expect(mismatchedKeys).toEqual([])
  })
})

import { expect, test } from "vitest"
import { foldText } from "./fold.ts"
import { splitWords, tokenize } from "./tokenize.ts"

test.each([
  ["إسكندرية", "اسكندريه"],
  ["آلات", "الات"],
  ["محامى", "محامي"],
  ["مُحَاسِـــب", "محاسب"],
  ["٢٠٢٦", "2026"],
  ["Café", "cafe"],
])("folds %s to %s", (text, expected) => {
  expect(foldText(text)).toBe(expected)
})

test.each([
  ["C++, C# and .NET", ["c++", "c#", "and", ".net"]],
  ["ASP.NET", ["asp", ".net"]],
  ["UI/UX", ["ui", "ux"]],
  ["الـCV", ["ال", "cv"]],
  ["3ayez sho8l", ["3ayez", "sho8l"]],
  ["I don't", ["i", "dont"]],
])("splits %s", (text, expected) => {
  expect(splitWords(text)).toEqual(expected)
})

test("gives offsets into the original text", () => {
  const text = "عايز شُغل محاسب"

  expect(tokenize(text).map(({ start, end }) => text.slice(start, end))).toEqual(text.split(" "))
})

test("marks the tokens that follow punctuation", () => {
  const tokens = tokenize("sales, real-estate")

  expect(tokens.map((token) => token.startsClause)).toEqual([false, true, false])
})

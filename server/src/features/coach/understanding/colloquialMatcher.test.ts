import { expect, it } from "vitest"
import { createColloquialMatcher } from "./colloquialMatcher.ts"

const hasPhrase = (text, phrase) =>
  createColloquialMatcher([{ phrase, value: phrase }])(text).length > 0

it.each([
  ["الحنفية بتنقط", "ينقط"],
  ["حد يرسمهالي", "يرسم"],
  ["صفحتي", "صفحه"],
  ["the tap is dripping", "drip"],
  ["3ayez 7ad yersemha", "يرسم"],
])("reads %s as a form of %s", (text, phrase) => {
  expect(hasPhrase(text, phrase)).toBe(true)
})

it("does not take a similar word for a typo", () => {
  expect(hasPhrase("the waiter is here", "water")).toBe(false)
})

import fc from "fast-check"
import { expect, test } from "vitest"
import { findScamSigns } from "#features/scams/findScamSigns.ts"
import { MULTIPLE_ADS } from "../../../../../test/server/pastedAds/multipleAds.ts"
import { SCAM_ADS } from "../../../../../test/server/pastedAds/scamAds.ts"
import { SINGLE_ADS } from "../../../../../test/server/pastedAds/singleAds.ts"
import { readAd } from "./readAd.ts"

test.each(SINGLE_ADS)("reads one job from %j", (text, ...expected) => {
  const summaries = readAd(text).map(({ title, city, remote, budgetMin, budgetMax, currency }) => [
    title,
    city,
    remote,
    budgetMin && [budgetMin, budgetMax, currency],
  ])
  expect(summaries).toEqual([expected])
})

test.each(MULTIPLE_ADS)("splits %j", (text, expected) => {
  expect(readAd(text).map(({ title, city, budgetMin }) => [title, city, budgetMin])).toEqual(
    expected,
  )
})

test.each(SCAM_ADS)("tells pay from a demand for money in %j", (text, ...expected) => {
  const [job] = readAd(text)
  expect([findScamSigns(job.description)[0]?.kind ?? null, job.budgetMin]).toEqual(expected)
})

test.each([
  ["تعلن صيدليات الشفاء بسوهاج عن حاجتها لصيدلي", "صيدليات الشفاء"],
  ["مطلوب محاسب لشركة كبرى في طنطا", null],
  ["Nakhla Labs is hiring a Data Analyst", "Nakhla Labs"],
  ["Job title: Chemist\nCompany: Ibis Glass", "Ibis Glass"],
])("reads the company in %j", (text, expected) => {
  expect(readAd(text)[0].company).toBe(expected)
})

test.each([
  ["مطلوب للعمل من المنزل اعجابات على يوتيوب\nالربح 500 جنيه يوميا\nرسوم الاشتراك 200", "اعجابات"],
  ["الربح 500 جنيه يوميا\nلايكات تيك توك\nرسوم الاشتراك 200", "لايكات تيك توك"],
  ["Cost Accountant\nSalary 9,000 EGP", "Cost Accountant"],
])("never takes a line about money for the title in %j", (text, expected) => {
  expect(readAd(text)[0].title).toBe(expected)
})

test("each job of a list keeps the opening and the contact details, without the other jobs", () => {
  const [, job] = readAd("مطعم الصياد محتاج:\n1- كاشير\n2- طباخ\n3- ويتر\nللتواصل 01000000041")
  expect(job.description).toBe("مطعم الصياد محتاج:\n2- طباخ\nللتواصل 01000000041")
})

test("drops what the app that it was copied from added", () => {
  const [job] = readAd(
    "Forwarded\n[1/5/27, 4:10 PM] Aya: Nurse needed in Luxor\nLike · Comment · Share",
  )
  expect(job.description).toBe("Nurse needed in Luxor")
})

test.each(["ازيك عامل ايه", "12345", "😀"])("finds no job in %j", (text) => {
  expect(readAd(text)).toEqual([])
})

test("any mix of ads' lines gives short titles in the ad's own words", () => {
  const lines = [...SINGLE_ADS, ...MULTIPLE_ADS].flatMap(([text]) => text.split("\n"))
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.constantFrom(...lines), fc.string())), (parts) => {
      const text = parts.join("\n")
      return readAd(text).every(
        ({ title }) => title !== "" && title.length <= 60 && text.includes(title),
      )
    }),
    { seed: 1 },
  )
})

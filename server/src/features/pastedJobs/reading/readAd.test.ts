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

test.each([
  ["مصنع ملابس فاتح باب التعيين لعاملات خياطة", ["عاملات خياطة"]],
  ["مطلوب بنات لتجميع اقلام في البيت", ["بنات لتجميع اقلام"]],
  ["مطلوب محصل لحضانة ومدرسة في الهرم", ["محصل"]],
  ["مطلوب سكرتيرة / موظفة استقبال لمركز اشعة", ["سكرتيرة / موظفة استقبال"]],
  ["حد يعرف محاسب كويس؟ شركة في طنطا محتاجة واحد ضروري", ["محاسب"]],
  ["فرصة تعيين في البريد بقنا\nموظف شباك\nالمرتب 6000", ["موظف شباك"]],
  [
    "Mariam Adel • 2nd\nRecruiter at Paylink\n3h • Edited\nLooking for a DevOps Engineer\n#hiring #devops",
    ["DevOps Engineer"],
  ],
  ["مستشفى تطلب:\nأولاً: طبيب باطنة\nثانياً: فني أشعة", ["طبيب باطنة", "فني أشعة"]],
  ["وظائف في معمل تحاليل بقنا\nكيميائي: 7000\nسكرتيرة: 4000", ["كيميائي", "سكرتيرة"]],
  ["مطلوب لمستشفى\nعدد (2) فني معمل\nعدد (4) تمريض", ["فني معمل", "تمريض"]],
  ["مطلوب لمعرض اثاث 1- بائع 6000 2- سائق 7000", ["بائع", "سائق"]],
  ["مدرسة الرواد تطلب:\n* مدرس علوم\n* مدرسة رياض اطفال", ["مدرس علوم", "مدرسة رياض اطفال"]],
  [
    "gym f Heliopolis m7tag:\n- receptionist 5k\n- personal trainer 8k",
    ["receptionist", "personal trainer"],
  ],
  ["Hiring: Accountant, Storekeeper and Driver", ["Accountant", "Storekeeper", "Driver"]],
])("reads the titles in %j", (text, expected) => {
  expect(readAd(text).map(({ title }) => title)).toEqual(expected)
})

test.each([
  ["مطلوب محامي في العريش\n٢٥٠٠ والمواصلات", 2500],
  ["مطلوب محصل\nاجمالي الدخل يوصل 12000\nالاساسي 6000", 6000],
  ["مطلوب موظف استقبال 10000\nفقط 350ج دمغات", 10000],
  ["وظيفة عامل مسجد في الاوقاف\nالسعر 55 الف", null],
])("reads the pay in %j", (text, expected) => {
  expect(readAd(text)[0].budgetMin).toBe(expected)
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

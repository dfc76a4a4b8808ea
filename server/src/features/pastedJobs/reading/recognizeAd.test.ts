import { expect, test } from "vitest"
import { MULTIPLE_ADS } from "../../../../../test/server/pastedAds/multipleAds.ts"
import { SCAM_ADS } from "../../../../../test/server/pastedAds/scamAds.ts"
import { SINGLE_ADS } from "../../../../../test/server/pastedAds/singleAds.ts"
import { findPastedLink, isPastedJob } from "./recognizeAd.ts"

test("recognizes every sample ad", () => {
  const texts = [...SINGLE_ADS, ...MULTIPLE_ADS, ...SCAM_ADS].map(([text]) => text)
  expect(texts.filter((text) => !isPastedJob(text))).toEqual([])
})

test.each([
  "عايز شغل محاسب في القاهرة بمرتب 8000 وعندي خبرة سنتين",
  "مطلوب محاسب في المنصورة",
  "ايه الخبرة المطلوبة عشان اشتغل محاسب بمرتب 10 الاف؟",
  "who is hiring accountants in Cairo with no experience, salary above 8k?",
  "I'm looking for a remote job\n3 years of experience\nsalary 20k",
  "jobs in Node.js/React",
  "Node.js/React",
  "here is my portfolio https://folio.example/mona",
  "Omar Hassan\nomar@mail.example 01000000051\nObjective\nSeeking an accountant role\nEducation\nB.Com 2026\nExperience\nIntern at Delta Foods",
  "منى عادل\nواتساب 01000000052\nالبيانات الشخصية\nتاريخ الميلاد 2001\nالخبرات\nمصممة جرافيك خبرة سنتين",
])("does not take %j for an ad", (text) => {
  expect(isPastedJob(text)).toBe(false)
})

test.each([
  ["https://jobs.example/jobs/1", "https://jobs.example/jobs/1"],
  ["شوف الوظيفة دي https://jobs.example/jobs/1.", "https://jobs.example/jobs/1"],
  ["www.jobs.example/1", "https://www.jobs.example/1"],
  ["مطلوب محاسب خبرة سنة في طنطا للتقديم https://jobs.example/1", undefined],
])("finds the link to fetch in %j", (text, expected) => {
  expect(findPastedLink(text)?.href).toBe(expected)
})

import { expect, test } from "vitest"
import { isRemoteWork } from "./remoteWork.ts"

test.each([
  "محتاجين مودريتور اونلاين",
  "معلمات قرآن عن طريق زووم",
  "اشتغلي وانتي قاعدة في البيت",
  "Translator needed\nOnline, flexible hours",
])("reads remote work in %j", (text) => {
  expect(isRemoteWork(text)).toBe(true)
})

test.each([
  "ستور اونلاين محتاج عامل تغليف",
  "الشغل من المكتب مش اونلاين",
  "الانترفيو عن بعد",
  "ممرضة لرعاية مسن في البيت",
  "Packs online orders",
  "The interview is online",
])("reads no remote work in %j", (text) => {
  expect(isRemoteWork(text)).toBe(false)
})

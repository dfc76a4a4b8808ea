import fc from "fast-check"
import { expect, test } from "vitest"
import { findScamSigns } from "./findScamSigns.ts"

const SCAM_SENTENCES = [
  ["upfront_fee", "رسوم فتح الملف ١٥٠ جنيه"],
  ["upfront_fee", "الاستمارة بـ 75ج يوم المقابلة"],
  ["upfront_fee", "بدون خبرة ومصاريف التدريب 600"],
  ["upfront_fee", "مش هتدفع غير 200 جنيه"],
  ["upfront_fee", "لازم تاخد كورس تأهيلي بـ1200 جنيه قبل التعيين"],
  ["upfront_fee", "في تأمين خامات 350 جنيه بيرجعلك"],
  ["upfront_fee", "No experience needed, a one-time training fee applies"],
  ["upfront_fee", "Candidates must pay 300 EGP before the interview"],
  ["upfront_fee", "lazem tedfa3 200 geneh abl el interview"],
  ["upfront_fee", "الحضور بكره ومعاك صورتين و200ج"],
  ["upfront_fee", "فقط 350ج دمغات وتصريح امني"],
  ["upfront_fee", "عمولة المكتب 15 الف جنيه"],
  ["upfront_fee", "يلزم سداد قيمة الاستمارة"],
  ["upfront_fee", "You only cover the $60 shipping, reimbursed with your first paycheck"],
  ["upfront_fee", "Your seat is confirmed only after payment"],
  ["wallet_transfer", "حوّل 100 جنيه على اتصالات كاش"],
  ["wallet_transfer", "Transfer 250 EGP first to keep your slot"],
  ["wallet_transfer", "7awel 150 vodafone cash"],
  ["paid_likes", "هتعمل لايكات على فيديوهات وتكسب 400 جنيه في اليوم"],
  ["paid_likes", "كل لايك بـ 10 جنيه"],
  ["paid_likes", "Earn daily by liking YouTube videos"],
  ["paid_likes", "اشحن حسابك عشان تفتح المهام"],
  ["paid_likes", "تابع 20 حساب تيك توك وخد 10 جنيه"],
  ["paid_likes", "Get money for giving 5 stars to hotels"],
  ["paid_visa", "Work visa available for only $900"],
  ["paid_visa", "عقد عمل في الكويت بـ 60 ألف جنيه"],
  ["paid_visa", "تكلفة التأشيرة 25000 والنص مقدم"],
  ["paid_visa", "Pay for your work permit and fly next week"],
  ["paid_government_post", "تعيين في وزارة العدل مقابل ٨٠ ألف"],
  ["paid_government_post", "عقد دائم في شركة المياه عن طريق نائب"],
  ["paid_government_post", "وظيفة في المحكمة والمبلغ 90 الف على دفعتين"],
  ["blank_receipt", "مطلوب ضامن وشيك بدون تاريخ"],
  ["blank_receipt", "لازم تمضي إيصال أمانة على بياض"],
  ["blank_receipt", "New hires sign a blank cheque"],
  ["card_details", "ابعت صورة الفيزا وش وضهر"],
  ["card_details", "قولنا الكود اللي هيوصلك"],
  ["card_details", "Reply with your card number and CVV"],
  ["card_details", "هيوصلك رسالة فيها 6 ارقام ابعتهالنا"],
  ["card_details", "صوري الفيزا من الناحيتين"],
  ["network_marketing", "لازم تجيب 5 من صحابك يشتروا المنتج"],
  ["network_marketing", "Join with a 5,000 EGP product package"],
  ["network_marketing", "هتاخد عمولة على كل عضو جديد"],
  ["network_marketing", "Buy the starter kit and grow your team"],
]

test.each(SCAM_SENTENCES)("reports %s in %j", (kind, sentence) => {
  expect(findScamSigns(`مطلوب موظفين\n${sentence}\nكلمنا`)).toEqual([{ kind, quote: sentence }])
})

test.each([
  "التعيين بدون أي رسوم",
  "الشركة لا تتقاضى أي مبالغ أو رسوم تقديم",
  "مش هتدفع رسوم ولا هتمضي وصل أمانة",
  "رسوم التقديم: لا يوجد",
  "مصاريف التدريب والكشف الطبي على حساب الشركة",
  "رسوم التأشيرة تتحملها الشركة",
  "لو حد طلب منك رسوم تسجيل يبقى نصاب",
  "شغل مبيعات حقيقي مش تسويق شبكي",
  "تدريب بمرتب 4000 جنيه",
  "عقد عمل في السعودية براتب 3500 ريال",
  "تحويل المرتب 6000 على فودافون كاش",
  "مسؤول عن تحصيل رسوم الاشتراك من الأعضاء",
  "رسام رسوم متحركة 9000 جنيه",
  "تأمين صحي واجتماعي ومرتب 7000",
  "ابعت صورة البطاقة والمؤهل",
  "اعمل لايك وشير عشان غيرك يستفيد",
  "We will never ask you to share your OTP",
  "Visa fees are covered by the employer",
  "There is no application fee",
  "mafeesh rosoom ta2deem",
])("reports nothing in %j", (text) => {
  expect(findScamSigns(text)).toEqual([])
})

test.each([
  "التدريب 3 ايام بمقابل رمزي 400 جنيه",
  "قبل ما تنزل هتعمل تحليل في معملنا ب 450",
  "A mandatory safety certificate costs 1,500 EGP",
])("reports a small price that is a condition of the job in %j", (sentence) => {
  expect(findScamSigns(`المرتب 7000\n${sentence}`)).toEqual([
    { kind: "upfront_fee", quote: sentence },
  ])
})

test.each([
  "فترة التدريب اسبوع ب 1000 جنيه بتاخدهم كاش",
  "اول شهر تدريب ب 4000 جنيه",
  "وفي سلفة 1000 جنيه قبل ما تبدأ",
  "المقابلة يوم 25 في 120 شارع البحر",
  "ابعت ال CV واكتب كود 305",
  "هتبيعي كورسات سعر الكورس 1500 جنيه",
  "استلام العربون من النزلاء بالفيزا",
  "هتزودي اللايكات والتفاعل وهتاخدي حافز",
])("reports nothing in %j below the pay", (sentence) => {
  expect(findScamSigns(`المرتب 7000\n${sentence}`)).toEqual([])
})

test("takes no part's price in a project for a fee", () => {
  expect(findScamSigns("لوجو 1000 جنيه\nوالمنيو 200 جنيه ولازم يخلص قبل الخميس")).toEqual([])
})

test("shortens the quote of a long sentence around the phrase", () => {
  const filler = "شغل حلو ومريح جدا ".repeat(20)
  const [{ quote }] = findScamSigns(`${filler}رسوم التقديم 100 جنيه ${filler}`)
  expect(quote).toContain("رسوم التقديم 100 جنيه")
  expect(quote.length).toBeLessThan(140)
})

test("every quote is verbatim", () => {
  const sentence = fc.constantFrom(...SCAM_SENTENCES.map(([, text]) => text))
  const noise = fc.string({ unit: "grapheme" })
  fc.assert(
    fc.property(fc.array(fc.oneof(sentence, noise)), (parts) => {
      const text = parts.join(" ")
      return findScamSigns(text).every(({ quote }) => quote !== "" && text.includes(quote))
    }),
    { seed: 1 },
  )
})

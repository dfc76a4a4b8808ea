import { expect, test } from "./harness/fixtures.ts"

test.use({ serverOptions: { hasSamples: false } })

const ADS = {
  en: {
    single:
      "Sonbol Mills is hiring a Junior Accountant\nLocation: Talkha\nSalary 8,000 - 10,000 EGP\nRequirements:\n- Commerce degree\n- Good Excel\nSend your CV to hr@sonbol.example",
    list: "Our bakery in Heliopolis is hiring:\n1) Head Pastry Chef and Production Supervisor - 18k\n2) Cashier\nCall 01000000061",
    scam: "Data entry clerks wanted, work from home!\nSalary 15,000 EGP\nThe registration fee is 250 EGP.\nReply with your card number to get paid.",
  },
  ar: {
    single:
      "مطلوب محاسب لشركة مطاحن السنبلة في طلخا\nالمرتب من ٨ لـ ١٠ آلاف\nالشروط:\n- بكالوريوس تجارة\n- إجادة الإكسل\nللتواصل 01000000061",
    list: "مطعم الصياد في بورسعيد محتاج:\n1- شيف مأكولات بحرية ومشويات بمرتب 12 ألف\n2- كاشير\nللتواصل 01000000061",
    scam: "مطلوب مدخل بيانات من البيت\nالمرتب 15 ألف\nرسوم التسجيل 250 جنيه بس\nابعت صورة الفيزا عشان القبض",
  },
}

test("pasting a job", async ({ openApp, server, t, language, capture }) => {
  const page = await openApp(await server.signUp({ lang: language }), "/paste")
  const ads = ADS[language]
  const getButton = (name) => page.getByRole("button", { name, exact: true })
  const pasteText = async (text) => {
    await page.getByRole("textbox").fill(text)
    await getButton(t("pasted:paste_submit")).click()
  }
  const captureResult = async (text, count, scene) => {
    await pasteText(text)
    await expect(page.getByText(t("pasted:result_heading", { count }))).toBeVisible()
    await capture(page, scene)
  }

  await expect(page.getByRole("textbox")).toBeVisible()
  await capture(page, "empty")

  await pasteText("https://social.example/groups/jobs/posts/1")
  await expect(page.getByRole("alert")).toBeVisible()
  await capture(page, "unreadable-link")

  await captureResult(ads.list, 2, "several-jobs")
  await getButton(t("back")).click()
  await captureResult(ads.scam, 1, "scam-warning")
  await getButton(t("back")).click()
  await captureResult(ads.single, 1, "one-job")

  await page.getByRole("button", { name: t("pasted:correct_job", { title: "" }) }).click()
  await expect(page.getByRole("textbox", { name: t("pasted:edit_role") })).toBeVisible()
  await capture(page, "correct")

  await page.getByRole("textbox", { name: t("pasted:edit_pay_to") }).fill("500")
  await getButton(t("save")).click()
  await page
    .getByText(t("pasted:edit_original"))
    .evaluate((label) => label.scrollIntoView({ block: "center" }))
  await capture(page, "correct-pay")

  await getButton(t("back")).click()
  await getButton(t("back")).click()
  await page.getByRole("textbox").fill(ads.single)
  await page.context().setOffline(true)
  await expect(page.getByText(t("pasted:paste_offline"))).toBeVisible()
  await capture(page, "offline")
})

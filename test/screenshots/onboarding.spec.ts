import { createOnboardingSteps } from "../journeys/harness/onboardingSteps.ts"
import { expect, test } from "./harness/fixtures.ts"

test.use({ serverOptions: { hasSamples: false, hasRateLimits: true } })

test("onboarding", async ({ openApp, server, t, language, capture }) => {
  const page = await openApp()
  const steps = createOnboardingSteps(page, t, server)
  await expect(page.getByRole("heading", { name: t("tagline") })).toBeVisible()
  await capture(page, "welcome")

  await steps.pressButton("onboarding:welcome_start")
  await steps.fillBirthDate("23", "7", "2020")
  await steps.pressButton("continue")
  await capture(page, "underage")

  await steps.pressButton("onboarding:underage_action")
  await steps.fillBirthDate("23", "7", "2003")
  await capture(page, "birth-date")

  await steps.pressButton("continue")
  await capture(page, "sign-in")

  await steps.requestCode("01012345678")
  await steps.getField("code_label").fill("482")
  await capture(page, "code")

  await steps.enterLatestCode()
  await steps.getField("name_label").fill(language === "ar" ? "عمر حسن" : "Omar Hassan")
  await capture(page, "name-and-role")

  await steps.pressButton("continue")
  await steps.chooseGovernorate(language === "ar" ? "المنصورة" : "Mansoura")
  await capture(page, "governorate")

  await steps.pressButton("continue")
  await page.getByRole("switch").first().click()
  await capture(page, "consent")

  await steps.pressButton("onboarding:consent_action")
  await expect(page.getByRole("tablist")).toBeVisible()
  await capture(page, "first-screen")
})

import { expect, test } from "./harness/fixtures.ts"
import { answerPracticeQuestion, PRACTICE_QUESTION_COUNT } from "./harness/practiceSteps.ts"

const INTRODUCTION =
  "I graduated from Mansoura University in 2026 with a degree in accounting. During my internship I kept the supplier ledger, which is why I want this career."

test.use({ serverOptions: { hasSamples: false } })

test("a practice is left, resumed and finished, with feedback on each answer", async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await server.signUp())
  await page.getByRole("button", { name: t("coach:practise") }).click()
  await page.getByRole("textbox", { name: t("practice:role") }).fill("accountant")
  await page.getByRole("button", { name: t("practice:start") }).click()
  await answerPracticeQuestion(page, t, 1, INTRODUCTION)
  await expect(page.getByText("Question 2 of 7")).toBeVisible()

  await page.getByRole("button", { name: t("practice:finish_later") }).click()
  await page.getByRole("button", { name: t("coach:practise") }).click()
  await page.getByRole("button", { name: /Resume · 1 of 7/ }).click()
  for (let position = 2; position <= PRACTICE_QUESTION_COUNT; position++)
    await answerPracticeQuestion(page, t, position, "I don't know")

  const cards = page.getByTestId("feedback-card")
  await expect(cards).toHaveCount(PRACTICE_QUESTION_COUNT)
  await expect(cards.first()).toContainText("You gave your reason: “During my internship")
  await expect(page.getByText(t("practice:strengths"))).toHaveCount(1)
})

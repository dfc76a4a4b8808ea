import {
  answerPracticeQuestion,
  PRACTICE_QUESTION_COUNT,
} from "../journeys/harness/practiceSteps.ts"
import { expect, test } from "./harness/fixtures.ts"

const ANSWERS = {
  en: [
    "I graduated from Mansoura University in 2026 with a degree in accounting. During my internship I kept the supplier ledger.",
    "I work hard and do my best.",
  ],
  ar: [
    "اتخرجت من كلية تجارة جامعة المنصورة سنة 2026. في التدريب مسكت حسابات الموردين، وعشان كده حابب أكمّل في المجال.",
    "أنا مجتهد وبعمل اللي عليا.",
  ],
}

test("practice", async ({ server, openApp, t, language, capture }) => {
  const [strongAnswer, vagueAnswer] = ANSWERS[language]
  const page = await openApp(await server.signInAs("seeker"), "/practice")
  await page
    .getByRole("radio", { name: /Junior Accountant/ })
    .first()
    .click()
  await capture(page, "setup")

  await page.getByRole("button", { name: t("practice:start") }).click()
  for (let position = 1; position <= PRACTICE_QUESTION_COUNT; position++) {
    if (position === 4) await capture(page, "question")
    await answerPracticeQuestion(page, t, position, position === 1 ? strongAnswer : vagueAnswer)
  }
  const cards = page.getByTestId("feedback-card")
  await expect(cards.first()).toBeVisible()
  await capture(page, "feedback")

  await cards.nth(1).getByRole("button").click()
  await cards.nth(1).evaluate((card) => card.scrollIntoView())
  await capture(page, "feedback-outline")
})

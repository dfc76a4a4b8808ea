import { expect } from "@playwright/test"

export const PRACTICE_QUESTION_COUNT = 7

/** Answers the question at `position` (from 1) and moves on. */
export const answerPracticeQuestion = async (page, t, position, answer) => {
  await expect(
    page.getByText(t("practice:position", { position, total: PRACTICE_QUESTION_COUNT })),
  ).toBeVisible()
  await page.getByRole("textbox", { name: t("practice:your_answer") }).fill(answer)
  await page
    .getByRole("button", {
      name: t(position === PRACTICE_QUESTION_COUNT ? "practice:see_feedback" : "next"),
      exact: true,
    })
    .click()
}

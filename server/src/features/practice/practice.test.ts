import { afterAll, expect, it } from "vitest"
import { TRADE_FILES } from "#language/vocabulary/tradeFiles.ts"
import { addJob } from "../../../../test/server/addJob.ts"
import { startScriptedModel } from "../../../../test/server/scriptedModel.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { listTradeQuestions } from "./questions/questionBank.ts"

const scripted = await startScriptedModel()
const server = setUpTestServer({ ports: { model: scripted.model } })
afterAll(scripted.stop)

const ODOO_STORY =
  "During my internship I built the supplier report in Odoo, and as a result closing took two days less."

const startPractice = async (body = undefined, existingUser = undefined) => {
  const user = existingUser ?? (await server.signUp())
  const job = await addJob(server, {
    description:
      "Responsibilities:\n• Prepare the weekly bank reconciliations\nRequirements:\n• Experience with Odoo",
  })
  const practice = await user.call("startPractice", { body: body ?? { job_id: job.id } })
  const params = { id: practice.thread_id }
  const answer = (text, index = undefined) =>
    user.request("answerPracticeQuestion", { params, body: { text, index } })
  const finish = async (text = "I don't know") => {
    let latest = practice
    while (latest.question) latest = (await answer(text)).body
    return latest.feedback
  }
  return { user, practice, params, answer, finish }
}

it("asks about the posting's own requirements and duties", async () => {
  const questions = (await (await startPractice()).finish()).map(({ q }) => q).join("\n")
  expect(questions).toMatch(/(Odoo|reconciliation)[^]*“Prepare the weekly bank reconciliations”/)
})

it.each(["سواق", "dragon tamer"])("asks five to eight questions for the role %s", async (role) => {
  expect([5, 6, 7, 8]).toContain((await startPractice({ role })).practice.total)
})

it("repeats no question on a second go", async () => {
  const first = await startPractice({ role: "accountant" })
  const feedback = [
    ...(await first.finish()),
    ...(await (await startPractice({ role: "accountant" }, first.user)).finish()),
  ]
  expect(new Set(feedback.map(({ q }) => q)).size).toBe(feedback.length)
})

it("gives Arabic feedback on English questions", async () => {
  const [{ q, improve }] = await (
    await startPractice({ role: "nurse", question_lang: "en", feedback_lang: "ar" })
  ).finish()
  expect([q, improve[0]]).toEqual([
    expect.stringMatching(/^[A-Z]/),
    expect.stringContaining("بتقفل الكلام"),
  ])
})

it("resumes with a revised answer in place of the old one", async () => {
  const { user, params, answer } = await startPractice()
  await answer("First try", 0)
  await answer("Second try", 0)
  expect((await user.call("getPractice", { params })).answered).toMatchObject([
    { answer: "Second try" },
  ])
})

it("refuses an answer after the end", async () => {
  const { answer, finish } = await startPractice()
  await finish()
  expect((await answer("One more thing")).status).toBe(409)
})

it("keeps the feedback in the thread", async () => {
  const { user, params, finish } = await startPractice()
  const feedback = await finish()
  expect(feedback).toMatchObject((await user.call("getCoachThread", { params })).interview_feedback)
})

it("gives another account 404", async () => {
  const { params } = await startPractice()
  expect((await (await server.signUp()).request("getPractice", { params })).status).toBe(404)
})

it("adds a model's advice only to answers that earned praise", async () => {
  scripted.answerWith({
    advice: Array.from({ length: 7 }, (_, index) => ({ index, text: "Name the module." })),
  })
  const feedback = await (await startPractice({ role: "Odoo" })).finish(ODOO_STORY)
  const advised = feedback.filter(({ improve }) => improve.includes("Name the module."))
  expect(advised).not.toEqual([])
  expect(advised).toEqual(feedback.filter(({ strengths }) => strengths.length > 0))
})

it("still gives feedback when the model fails", async () => {
  scripted.answerWithText("{")
  const { practice, finish } = await startPractice({ role: "Odoo" })
  expect(await finish(ODOO_STORY)).toHaveLength(practice.total)
})

it("has questions for every trade that has occupations", () => {
  const uncovered = TRADE_FILES.filter(
    ({ id, occupations }) => occupations.length > 0 && listTradeQuestions(id).length < 2,
  )
  expect(uncovered.map(({ id }) => id)).toEqual([])
})

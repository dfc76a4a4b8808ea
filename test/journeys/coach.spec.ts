import { randomUUID } from "node:crypto"
import { createCoachSteps } from "./harness/coachSteps.ts"
import { expect, test } from "./harness/fixtures.ts"

const OPEN_QUESTION = "is it wise to tell my boss that I am unhappy?"

test.describe("in Arabic", () => {
  test.use({ language: "ar" })

  test("a graduate asks for work, narrows it down and gets a plan", async ({
    server,
    openApp,
    t,
  }) => {
    const page = await openApp(await server.signUp({ lang: "ar" }))
    const coach = createCoachSteps(page, t)

    await coach.ask("عايز شغل محاسب في القاهرة")
    await expect(
      page.getByRole("button", { name: t("remove_item", { name: "القاهرة" }) }),
    ).toBeVisible()
    await coach.ask("في المنصورة بس")
    await expect(coach.cards.first()).toContainText("المنصورة")
    await coach.cards
      .first()
      .getByRole("button", { name: t("jobs:make_plan") })
      .click()

    await expect(page.getByRole("checkbox").nth(4)).toBeAttached()
  })
})

test("removing a chip widens the search", async ({ server, openApp, t }) => {
  const page = await openApp(await server.signUp())
  const coach = createCoachSteps(page, t)

  await coach.ask("flutter developer in Aswan")
  await page.getByRole("button", { name: "Remove Aswan" }).click()

  await expect(coach.cards.first()).toContainText(/flutter/i)
})

test("Coach resumes its thread after a restart, until the thread is deleted", async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await server.signUp())
  const coach = createCoachSteps(page, t)
  await coach.ask("graphic designer")
  await expect(coach.cards.first()).toBeVisible()

  await page.getByRole("button", { name: t("coach:history") }).click()
  await expect(page.getByRole("button", { name: "Delete graphic designer" })).toBeVisible()

  await page.goto(new URL("/coach", page.url()).href)
  await expect(coach.cards.first()).toBeVisible()

  await page.getByRole("button", { name: t("coach:history") }).click()
  await page.getByRole("button", { name: "Delete graphic designer" }).click()
  await page.getByRole("button", { name: t("delete"), exact: true }).click()
  await page.getByRole("button", { name: t("coach:history_empty_action") }).click()
  await expect(page.getByText(t("coach:prompt"))).toBeVisible()
})

test.describe("with a model that invents an id", () => {
  const generate = async ({ data }) => ({
    job_title: "",
    answer: "Moon Bank is hiring.",
    job_ids: [randomUUID(), data.jobs[0].id],
  })
  test.use({ serverOptions: { ports: { model: { generate } } } })

  test("a job id that does not exist gets no card", async ({ server, openApp, t }) => {
    const page = await openApp(await server.signUp())
    const coach = createCoachSteps(page, t)
    await coach.ask("accountant")
    await expect(coach.cards).toHaveCount(10)

    await coach.ask(OPEN_QUESTION)

    await expect(coach.cards).toHaveCount(1)
    await expect(page.getByText("Moon Bank")).toHaveCount(0)
  })
})

test.describe("with a model that fails", () => {
  test.use({
    serverOptions: {
      ports: { model: { generate: () => Promise.reject(new Error("Model is down")) } },
    },
    expectedProblem: /503/,
  })

  test("Coach says it is busy, keeps the text and still searches", async ({
    server,
    openApp,
    t,
  }) => {
    const page = await openApp(await server.signUp())
    const coach = createCoachSteps(page, t)

    await coach.ask(OPEN_QUESTION)
    await expect(page.getByRole("alert")).toContainText("Coach is busy, try again")
    await expect(coach.composer).toHaveValue(OPEN_QUESTION)

    await coach.ask("accountant")
    await expect(coach.cards).toHaveCount(10)
  })
})

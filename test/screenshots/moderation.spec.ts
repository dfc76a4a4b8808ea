import { createSafetySteps } from "../journeys/harness/safetySteps.ts"
import { applyToJob, postJob } from "../server/hiring.ts"
import { decideReport, MODERATOR_NOTE } from "../server/moderation.ts"
import { expect, test } from "./harness/fixtures.ts"

test("reporting", async ({ server, openApp, t, language, capture }) => {
  const hirer = await server.signInAs("hirer")
  const { id } = await server.signInAs("freelancer")
  const page = await openApp(hirer, `/freelancers/${id}`)
  const steps = createSafetySteps(page, t)
  await steps.openReportSheet()
  await capture(page, "report-reasons")
  await steps.chooseReason("fake_profile")
  await capture(page, "report-details")

  const text = { en: "accountant in Mansoura", ar: "محاسب في المنصورة" }[language]
  const reply = await hirer.call("sendCoachMessage", { body: { text } })
  await page.goto(`/coach?threadId=${reply.thread_id}`)
  await steps.pressButton("report_coach_reply")
  await steps.chooseReason("misleading")
  await capture(page, "report-reply")

  await page.goto(`/jobs/${reply.jobs.find(({ source }) => source === "external").id}`)
  await steps.pressButton("report_job")
  await capture(page, "report-job")
})

test("queue", async ({ server, openApp, t, capture }) => {
  const moderator = await server.signInAs("moderator")
  const { items: reports } = await moderator.call("listReports")
  const page = await openApp(moderator, "/account")
  const steps = createSafetySteps(page, t)
  await expect(steps.getText("queue_overdue_count", { total: 1 })).toBeVisible()
  await capture(page, "account")
  await steps.pressButton("queue_title")
  await expect(page.getByTestId("report-card").first()).toBeVisible()
  await capture(page, "queue")

  for (const { id, item } of reports) {
    await page.goto(`/moderation/${id}`)
    await expect(steps.getText("evidence_title")).toBeVisible()
    await capture(page, `evidence-${item.type}`)
  }
  await steps.pressButton("decide")
  await capture(page, "decision-menu")
  await steps.fillDecision("warn", MODERATOR_NOTE)
  await capture(page, "decision-form")

  const [chatReport, ...otherReports] = reports
  await decideReport(moderator, chatReport, "suspend")
  for (const report of otherReports) await decideReport(moderator, report, "dismiss")
  await page.goto(`/moderation/${chatReport.id}`)
  await expect(steps.getText("decide_reverse")).toBeVisible()
  await capture(page, "resolved")
  await page.goto("/moderation")
  await expect(steps.getText("queue_open_empty_title")).toBeVisible()
  await capture(page, "queue-empty")
})

test("further evidence and the outcome", async ({ server, openApp, t, capture }) => {
  const [hirer, moderator] = [await server.signUp(), await server.signInAs("moderator")]
  const application = await applyToJob(await server.signInAs("freelancer"), await postJob(hirer))
  const reply = await hirer.call("sendCoachMessage", { body: { text: "CV" } })
  const page = await openApp(moderator)

  for (const item of [
    { type: "application", id: application.id },
    { type: "coach_reply", id: reply.id },
  ]) {
    const report = await hirer.call("createReport", {
      body: { item, reason: "other", details: MODERATOR_NOTE },
    })
    await page.goto(`/moderation/${report.id}`)
    await expect(createSafetySteps(page, t).getText("evidence_title")).toBeVisible()
    await capture(page, `evidence-${item.type}`)
    await decideReport(moderator, report, "dismiss")
  }

  const {
    items: [outcome],
  } = await hirer.call("listNotifications")
  const inbox = await openApp(hirer, "/notifications")
  await inbox.getByText(outcome.title).first().click()
  await expect(inbox.getByRole("dialog")).toBeVisible()
  await capture(inbox, "report-outcome")
})

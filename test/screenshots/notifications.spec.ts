import { moveToTomorrowMorning } from "../../dev/server/actions/moveToTomorrowMorning.ts"
import { publishSampleJobs } from "../../dev/server/actions/publishSampleJobs.ts"
import { getLatestDigest, listMail } from "../server/digests.ts"
import { expect, test } from "./harness/fixtures.ts"

const getButton = (page, name) => page.getByRole("button", { name }).first()

const receiveTomorrowsDigest = async (server, loginName) => {
  const user = await server.signInAs(loginName)
  await publishSampleJobs.run(server.context)
  await moveToTomorrowMorning.run(server.context, server.clock)
  return user
}

test("inbox and digest", async ({ server, openApp, capture, t }) => {
  const user = await receiveTomorrowsDigest(server, "seeker")
  const page = await openApp(user)
  await page.clock.setSystemTime(server.clock.now())
  await getButton(page, t("notifications:inbox_title")).click()
  await expect(getButton(page, t("notifications:mark_all_read"))).toBeVisible()
  await capture(page, "inbox")

  const { jobs } = await getLatestDigest(user)
  const digestRow = getButton(page, t("notifications:digest_job_count", { count: jobs.length }))
  await digestRow.click()
  await expect(getButton(page, t("notifications:not_for_me"))).toBeVisible()
  await capture(page, "digest")

  await getButton(page, t("notifications:not_for_me")).click()
  await page.getByRole("checkbox").last().click()
  await capture(page, "digest-not-for-me")

  await getButton(page, t("notifications:searches_title")).click()
  await expect(page.getByText(t("notifications:muted_title"))).toBeVisible()
  await capture(page, "searches")

  await getButton(page, t("back")).click()
  await getButton(page, t("notifications:history_title")).click()
  await expect(
    getButton(page, t("notifications:history_job_count", { count: jobs.length })),
  ).toBeVisible()
  await capture(page, "digest-history")
})

test("empty states and settings", async ({ server, openApp, capture, t }) => {
  const user = await server.signUp({ identifier: "+201012345678", digest_on: true })
  const page = await openApp(user, "/notifications")
  await expect(page.getByText(t("notifications:inbox_empty_title"))).toBeVisible()
  await capture(page, "inbox-empty")

  await getButton(page, t("notifications:inbox_empty_action")).click()
  await capture(page, "settings")

  await getButton(page, t("notifications:digest_time")).click()
  await capture(page, "settings-hour")
  await page.getByRole("checkbox").first().click()

  await getButton(page, t("notifications:email_add")).click()
  await page.getByRole("textbox").fill("nour.samir@example.com")
  await capture(page, "settings-email")
  await getButton(page, t("notifications:email_send_code")).click()
  await expect(getButton(page, t("notifications:email_confirm"))).toBeVisible()
  await capture(page, "settings-email-code")
  await getButton(page.getByRole("dialog"), t("close")).click()

  await getButton(page, t("notifications:history_title")).click()
  await expect(page.getByText(t("notifications:history_empty_title"))).toBeVisible()
  await capture(page, "digest-history-empty")

  await getButton(page, t("notifications:search_add")).click()
  await expect(page.getByText(t("notifications:searches_empty_title"))).toBeVisible()
  await capture(page, "searches-empty")

  await getButton(page, t("notifications:search_add")).click()
  await capture(page, "searches-new")
})

test("mail", async ({ server, page, capture }) => {
  const user = await receiveTomorrowsDigest(server, "freelancer")
  await page.setContent(listMail(server, user)[0].html)
  await capture(page, "mail-digest")

  const [job] = (await getLatestDigest(user)).jobs
  await user.call("createTracker", { body: { job_id: job.id, stage: "interview" } })
  await server.advanceClock({ hours: 25 })
  await page.setContent(listMail(server, user)[0].html)
  await capture(page, "mail-checkin")

  await page.getByRole("link").last().click()
  await expect(page.getByRole("button")).toBeVisible()
  await capture(page, "mail-unsubscribe")
})

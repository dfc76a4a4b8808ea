import { addJob } from "../server/addJob.ts"
import { listMail, moveToCairoTime, sendDigests, signUpFollower } from "../server/digests.ts"
import { postJob } from "../server/hiring.ts"
import { expect, test } from "./harness/fixtures.ts"

test.use({ serverOptions: { hasSamples: false } })
test.beforeEach(({ server }) => moveToCairoTime(server, "12:00"))

const getButton = (page, name) => page.getByRole("button", { name })

test("a second matching job on the same day brings no second digest, and comes in tomorrow's", async ({
  server,
  openApp,
}) => {
  const [seeker, hirer] = [await signUpFollower(server, "logo design"), await server.signUp()]
  await postJob(hirer, { title: "Logo for a bookshop" })
  await server.advanceClock({ minutes: 5 })

  await postJob(hirer, { title: "Logo for a bakery" })
  await server.advanceClock({ hours: 3 })

  const page = await openApp(seeker, "/notifications")
  const digestRows = getButton(page, "1 new job for you")
  await expect(digestRows).toHaveText([/Logo for a bookshop/])
  expect(listMail(server, seeker)).toHaveLength(1)

  await server.advanceClock({ days: 1 })
  await expect(digestRows.filter({ hasText: "Logo for a bakery" })).toBeVisible()
})

test("a search followed in Coach rings the bell, and its digest can be saved from and tuned", async ({
  server,
  openApp,
  t,
}) => {
  const seeker = await server.signUp()
  await addJob(server, { title: "Cost Accountant", company: "Nile Pharma" })
  await addJob(server, { title: "Tax Accountant" })
  const { thread_id: threadId } = await seeker.call("sendCoachMessage", {
    body: { text: "accountant in Cairo" },
  })
  const page = await openApp(seeker, `/coach?threadId=${threadId}`)

  await getButton(page, t("notifications:follow")).click()
  await expect(getButton(page, t("notifications:following"))).toBeEnabled()
  await sendDigests(server)
  await getButton(page, "Notifications, 1 unread").click()
  await getButton(page, "2 new jobs for you").click()
  await expect(page.getByText("Because you follow Accountant in Cairo")).toBeVisible()

  await getButton(page, "Not for me: Cost Accountant").click()
  await page.getByRole("checkbox", { name: "Nile Pharma" }).click()
  await getButton(page, /^Save/).click()

  await expect
    .poll(() => seeker.call("listTrackers"))
    .toMatchObject({ items: [{ job: { title: "Tax Accountant" } }] })
  await expect
    .poll(() => seeker.call("listMutedJobTraits"))
    .toMatchObject({ items: [{ label: "Nile Pharma" }] })
})

test("tapping a check-in opens Coach on that job", async ({ server, openApp }) => {
  const seeker = await server.signUp({ checkins_consent: true })
  const job = await addJob(server, { title: "Cost Accountant" })
  await seeker.call("createTracker", { body: { job_id: job.id, stage: "interview" } })
  for (const stage of ["applied", "interview"])
    await seeker.call("claimCelebration", { params: { stage } })
  await server.advanceClock({ hours: 25 })
  const page = await openApp(seeker, "/notifications")

  await getButton(page, "How did the interview go?").click()

  await expect(
    page.getByText(/interview.*(Cost Accountant|Delta Foods)/).filter({ visible: true }),
  ).toBeVisible()
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible()
  await expect(
    page.getByRole("tablist", { includeHidden: true }).filter({ hasText: "My jobs" }),
  ).toHaveCount(1)
})

test("someone who signed in by phone adds an e-mail address, gets the digest there and unsubscribes", async ({
  server,
  openApp,
  t,
}) => {
  const seeker = await signUpFollower(server, "accountant", { identifier: "+201012345678" })
  const identifier = "nour@example.com"
  const page = await openApp(seeker, "/notifications/settings")

  await getButton(page, t("notifications:email_add")).click()
  await page
    .getByRole("textbox", { name: t("notifications:email_label") })
    .fill("Nour@Example.com ")
  await getButton(page, t("notifications:email_send_code")).click()
  const codeField = page.getByRole("textbox", { name: t("onboarding:code_label") })
  await codeField.waitFor()
  await codeField.fill(server.inbox.list(identifier)[0].code)
  await getButton(page, t("notifications:email_confirm")).click()
  await expect(page.getByText(/also go to .nour@example.com/)).toBeVisible()

  await addJob(server)
  await sendDigests(server)
  await page.goto("about:blank")
  await page.setContent(listMail(server, { identifier })[0].html)
  await page.getByRole("link", { name: "Unsubscribe" }).click()
  await getButton(page, "Unsubscribe").click()

  await expect(page.getByRole("heading")).toHaveText("Your daily job digest is off")
  expect((await seeker.call("getMe")).digest_on).toBe(false)
})

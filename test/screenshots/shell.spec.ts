import { randomUUID } from "node:crypto"
import { expect, test } from "./harness/fixtures.ts"

test.use({ serverOptions: { hasSamples: false } })

const openInbox = (page, t) =>
  page.getByRole("button", { name: t("notifications:inbox_title") }).click()

const openJobsTab = (page) => page.getByRole("tab").nth(1).click()

const routeJobSearch = (page, server, handler) =>
  page.route((url) => url.origin === server.origin && url.pathname.endsWith("/jobs"), handler)

const leavePending = () => {}

test("launch", async ({ server, openApp, capture }) => {
  const page = await openApp(await server.signUp(), "about:blank")
  await page.route(`${server.origin}/**`, leavePending)
  await page.goto("/")
  await capture(page, "launch")
})

test("loading and offline", async ({ server, openApp, t, capture }) => {
  const page = await openApp(await server.signUp())
  await routeJobSearch(page, server, leavePending)
  await openJobsTab(page)
  await capture(page, "loading")

  await page.context().setOffline(true)
  await openInbox(page, t)
  await capture(page, "offline")
})

test.describe(() => {
  test.use({ expectedProblem: /404|500/ })

  test("failed requests", async ({ server, openApp, t, capture }) => {
    const page = await openApp(await server.signUp(), `/jobs/${randomUUID()}`)
    await expect(page.getByText(t("not_found_title"))).toBeVisible()
    await capture(page, "not-found")

    await routeJobSearch(page, server, (route) => route.fulfill({ status: 500, json: {} }))
    await page.goto("/jobs")
    await expect(page.getByText(t("error_title"))).toBeVisible()
    await capture(page, "error")
  })
})

test.describe(() => {
  test.use({ expectedProblem: /Error/ })

  test("crash", async ({ server, openApp, t, capture }) => {
    const page = await openApp(await server.signUp())
    await routeJobSearch(page, server, (route) => route.fulfill({ json: { items: [null] } }))
    await openJobsTab(page)
    await expect(page.getByText(t("shell:crash_title"))).toBeVisible()
    await capture(page, "crash")
  })
})

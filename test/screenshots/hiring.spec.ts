import { postJob } from "../server/hiring.ts"
import { expect, test } from "./harness/fixtures.ts"
import { closeSheet, scrollToTop } from "./harness/pageActions.ts"

const NEEDS = {
  en: {
    cafe: "A logo and menu photos for a café in Alexandria by Thursday",
    unmet: "A plumber in Luxor",
  },
  ar: { cafe: "عايز لوجو وتصوير منيو لكافيه في اسكندرية قبل الخميس", unmet: "سباك في الأقصر" },
}

const press = (page, name) => page.getByRole("button", { name, exact: true }).first().click()

const sendNeed = async (page, t, text) => {
  await page.getByRole("textbox").fill(text)
  await press(page, t("send"))
  await expect(page.getByTestId("need-section").first()).toBeVisible()
}

test("assistant and draft", async ({ openApp, server, t, language, capture }) => {
  const page = await openApp(await server.signInAs("hirer"), "/assistant")
  await expect(page.getByText(t("hiring:example_logo"))).toBeVisible()
  await capture(page, "assistant")

  await sendNeed(page, t, NEEDS[language].unmet)
  await capture(page, "assistant-nobody")
  await press(page, t("coach:new_thread"))
  await sendNeed(page, t, NEEDS[language].cafe)
  await capture(page, "assistant-results")
  await scrollToTop(page.getByTestId("need-section").last())
  await capture(page, "assistant-second-need")

  await press(page, t("hiring:draft_post"))
  await expect(page.getByText(t("hiring:posting_is_free"))).toBeVisible()
  await capture(page, "post-job")
  await scrollToTop(page.getByText(t("hiring:field_place")))
  await capture(page, "post-job-terms")
  await press(page, t("hiring:preview"))
  await capture(page, "post-preview")
  await closeSheet(page, t)

  await press(page, t("back"))
  await press(page, t("hiring:draft_post"))
  await capture(page, "draft-choice")
  await closeSheet(page, t)
  await press(page, t("coach:history"))
  await capture(page, "assistant-history")
  await page.goto("/my-posts")
  await expect(page.getByTestId("post-card").first()).toBeVisible()
  await capture(page, "my-posts")
  await press(page, t("hiring:delete_draft"))
  await capture(page, "delete-draft")
})

test("applications", async ({ openApp, server, t, capture }) => {
  const page = await openApp(await server.signInAs("hirer"), "/my-posts")
  await press(page, t("hiring:options_for", { name: "Logo for a café" }))
  await capture(page, "post-menu")
  await press(page, t("hiring:close_post"))
  await capture(page, "close-post")
  await closeSheet(page, t)

  await page.getByRole("link", { name: "Logo for a café" }).click()
  await expect(page.getByTestId("application-card").first()).toBeVisible()
  await capture(page, "applications")
  await press(page, t("hiring:options_for", { name: "Karim Nabil" }))
  await capture(page, "applicant-menu")
  await closeSheet(page, t)
  await scrollToTop(page.getByTestId("application-card").nth(1))
  await capture(page, "applications-scrolled")
  await press(page, t("hiring:decide_shortlisted"))
  await expect(page.getByTestId("application-intro")).toBeVisible()
  await capture(page, "shortlisted-chat")
})

test("applying", async ({ openApp, server, t, capture }) => {
  const { items: posts } = await (await server.signInAs("hirer")).call("listJobPosts")
  const page = await openApp(await server.signInAs("freelancer"), `/jobs/${posts[0].id}`)
  await press(page, t("more_options"))
  await capture(page, "hirer-post-menu")
  await closeSheet(page, t)
  await press(page, t("hiring:apply"))
  await page.getByRole("textbox", { name: t("hiring:your_price"), exact: true }).fill("1500")
  await capture(page, "apply")
  await page.getByRole("checkbox").first().click()
  await press(page, t("hiring:send_application"))
  await scrollToTop(page.getByText(t("hiring:hirer_questions")))
  await capture(page, "apply-errors")

  for (const question of posts[0].questions)
    await page.getByRole("textbox", { name: question }).fill("3")
  await press(page, t("hiring:send_application"))
  await expect(page.getByText(t("hiring:status_submitted_message"))).toBeVisible()
  await capture(page, "application-sent")
  await press(page, t("hiring:withdraw"))
  await capture(page, "withdraw")
})

test("empty states", async ({ openApp, server, t, capture }) => {
  const hirer = await server.signUp({ role_flags: ["hirer"] })
  const page = await openApp(hirer, "/my-posts")
  await expect(page.getByText(t("hiring:posts_empty_title"))).toBeVisible()
  await capture(page, "my-posts-empty")
  await press(page, t("hiring:post_job"))
  await press(page, t("hiring:publish_post"))
  await capture(page, "post-job-errors")

  await page.goto(`/jobs/${(await postJob(hirer)).id}/applications`)
  await expect(page.getByText(t("hiring:applications_empty_message"))).toBeVisible()
  await capture(page, "applications-empty")
  await page.goto(`/jobs/${(await postJob(await server.signUp())).id}/apply`)
  await expect(page.getByText(t("hiring:add_profile"))).toBeVisible()
  await capture(page, "apply-without-profile")
})

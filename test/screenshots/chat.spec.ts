import { range } from "es-toolkit"
import { agreeDeal, sendText, startChat } from "../server/conversations.ts"
import { expect, test } from "./harness/fixtures.ts"

const findConversation = async (user, dealState) =>
  (await user.call("listConversations")).items.find(
    ({ deal_state, job_id }) => deal_state === dealState && !job_id,
  )

const clickButton = (page, name) => page.getByRole("button", { name }).first().click()

test("list", async ({ server, openApp, capture, language, t }) => {
  const page = await openApp(
    await server.signInAs(language === "ar" ? "freelancer" : "hirer"),
    "/chats",
  )
  await expect(page.getByText(t("chat:deal_agreed"))).toBeVisible()
  await capture(page, "01-list")
  await page.getByRole("textbox").fill("zzz")
  await expect(page.getByText(t("chat:no_match_title"))).toBeVisible()
  await capture(page, "02-list-no-match")

  const emptyPage = await openApp(await server.signUp(), "/chats")
  await expect(emptyPage.getByText(t("chat:empty_title"))).toBeVisible()
  await capture(emptyPage, "03-list-empty")
})

test("proposal", async ({ server, openApp, capture, t }) => {
  const user = await server.signInAs("hirer")
  const page = await openApp(user, `/chats/${(await findConversation(user, "proposed")).id}`)
  await expect(page.getByRole("button", { name: t("chat:agree_deal") })).toBeVisible()
  await capture(page, "04-proposal")
  await clickButton(page, t("chat:change_deal"))
  await capture(page, "05-terms")
  await page.getByLabel(t("chat:deal_scope")).fill("Logo, 010 6543 2198")
  await clickButton(page, t("chat:send_proposal"))
  await capture(page, "06-terms-with-contact")
})

test("agreed deal", async ({ server, openApp, capture, language, t }) => {
  const user = await server.signInAs(language === "ar" ? "freelancer" : "seeker")
  const page = await openApp(user, `/chats/${(await findConversation(user, "agreed")).id}`)
  await expect(page.getByText(t("chat:payment_notice"))).toBeVisible()
  await capture(page, "07-agreed")
  await clickButton(page, t("chat:deal_agreed"))
  await capture(page, "08-deal-details")
  await clickButton(page.getByRole("dialog"), t("chat:mark_finished"))
  await capture(page, "09-finish")
  await clickButton(page, t("cancel"))
  await clickButton(page, t("more_options"))
  await capture(page, "10-menu")
  await clickButton(page, t("chat:leave_review"))
  await capture(page, "11-review-locked")
})

test("finished deal", async ({ server, openApp, capture, t }) => {
  const user = await server.signInAs("hirer")
  const page = await openApp(user, `/chats/${(await findConversation(user, "finished")).id}`)
  await expect(page.getByText(t("chat:payment_notice"))).toBeVisible()
  await capture(page, "12-finished")
  await clickButton(page, t("chat:leave_review"))
  await page.getByRole("radio").nth(3).click()
  await page.getByLabel(t("chat:review_comment")).fill("شغل نضيف وخلص في ميعاده")
  await capture(page, "13-review")
  await clickButton(page, t("chat:submit_review"))
  await expect(page.getByText(t("chat:review_thanks"))).toBeVisible()
  await capture(page, "14-review-submitted")
  await page.getByRole("button", { name: t("done"), exact: true }).click()
  await clickButton(page, t("chat:work_again"))
  await expect(page.getByText(t("chat:deal_none"))).toBeVisible()
  await capture(page, "15-new-chat")
})

test("reviews", async ({ server, openApp, capture, t }) => {
  const freelancer = await server.signInAs("freelancer")
  const page = await openApp(await server.signInAs("hirer"), `/reviews/freelancer/${freelancer.id}`)
  await expect(page.getByText(t("chat:review_count", { count: 23 }))).toBeVisible()
  await capture(page, "16-reviews")
})

test("interruptions", async ({ server, openApp, capture, t }) => {
  const hirer = await server.signUp({ name: "Abdelrahman Mohamed Abdelmaksoud El Sharkawy" })
  const chat = await startChat(server, { hirer })
  for (const index of range(30))
    await sendText(server, chat, index % 3 ? hirer : chat.freelancer, t("chat:opener_hirer"))
  await sendText(
    server,
    chat,
    chat.freelancer,
    "ابعتلي على mona@example.com او 01065432198 وهرد بسرعة",
  )
  const page = await openApp(chat.freelancer, `/chats/${chat.id}`)
  await expect(page.getByText(t("chat:hidden_email"))).toBeVisible()
  await page.context().setOffline(true)
  await page.getByLabel(t("chat:write_message")).fill(t("chat:opener_freelancer"))
  await clickButton(page, t("send"))
  await capture(page, "17-send-failed")

  await page.context().setOffline(false)
  await agreeDeal(chat)
  const hirerPage = await openApp(hirer, `/chats/${chat.id}`)
  await hirerPage.getByRole("button", { name: t("add"), exact: true }).click()
  await capture(hirerPage, "18-add-phone")

  await hirer.call("blockUser", { body: { user_id: chat.freelancer.id } })
  await expect(page.getByText(t("chat:read_only"))).toBeVisible()
  await page.getByTestId("message-list").evaluate((list) => list.scrollBy(0, -600))
  await capture(page, "19-read-only")
})

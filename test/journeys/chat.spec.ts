import { range } from "es-toolkit"
import { agreeDeal, sendText, startChat } from "../server/conversations.ts"
import { expect, restartOffline, test } from "./harness/fixtures.ts"

test.use({ serverOptions: { hasSamples: false } })

const FREELANCER_PHONE = /010\s0123\s4567/

const getButton = (page, name) => page.getByRole("button", { name, exact: true })
const getText = (page, text) => page.getByText(text).filter({ visible: true })

const sendMessage = async (page, text) => {
  await page.getByRole("textbox", { name: "Write a message" }).fill(text)
  await getButton(page, "Send").click()
}

const openBothSides = (openApp, { id, hirer, freelancer }) =>
  Promise.all([hirer, freelancer].map((user) => openApp(user, `/chats/${id}`)))

test("a number sent before a deal is masked and the profile's contacts stay hidden", async ({
  server,
  openApp,
}) => {
  const [hirerPage, freelancerPage] = await openBothSides(openApp, await startChat(server))

  await sendMessage(freelancerPage, "call 01012345678")

  await expect(getText(hirerPage, "number hidden")).toBeVisible()
  await expect(hirerPage.locator("body")).not.toContainText("01012345678")
  await expect(getText(freelancerPage, "Numbers show once you both agree the deal.")).toBeVisible()
  await expect(freelancerPage.getByRole("img", { name: "Read", exact: true })).toBeVisible()

  await hirerPage.getByRole("button", { name: "Mona Adel" }).click()
  await expect(
    getText(hirerPage, "Phone and socials show once you both agree a deal"),
  ).toBeVisible()
  await expect(getText(hirerPage, FREELANCER_PHONE)).toHaveCount(0)
})

test("phone and socials show on the profile once both confirm a deal", async ({
  server,
  openApp,
}) => {
  const chat = await startChat(server)
  await sendText(server, chat, chat.freelancer, "call 01012345678")
  const [hirerPage, freelancerPage] = await openBothSides(openApp, chat)

  await getButton(freelancerPage, "Agree deal").click()
  await freelancerPage.getByRole("textbox", { name: "Price" }).fill("2,500")
  await freelancerPage.getByRole("textbox", { name: "What's included" }).fill("A logo and a menu")
  await getButton(freelancerPage, "Send proposal").click()
  await getButton(hirerPage, "Change").click()
  await hirerPage.getByRole("textbox", { name: "Price" }).fill("٢٢٠٠")
  await getButton(hirerPage, "Send proposal").click()
  await expect(getText(freelancerPage, "Hany proposed a deal")).toBeVisible()
  await getButton(freelancerPage, "Agree deal").click()

  await expect(hirerPage.getByRole("link", { name: "01012345678" })).toBeVisible()
  await expect(getButton(hirerPage, "WhatsApp")).toBeVisible()
  await getButton(hirerPage, "Add").click()
  await hirerPage.getByRole("textbox", { name: "Phone number" }).fill("01223456789")
  await getButton(hirerPage, "Save").click()
  await expect(getText(hirerPage, "Add your number")).toHaveCount(0)

  await hirerPage.getByRole("button", { name: "Mona Adel" }).click()
  await expect(getText(hirerPage, FREELANCER_PHONE)).toBeVisible()
  await expect(getText(hirerPage, "social.example/mona")).toBeVisible()
})

test("a review is disabled until the deal is finished, then accepted once", async ({
  server,
  openApp,
}) => {
  const chat = await startChat(server)
  await agreeDeal(chat)
  const [hirerPage, freelancerPage] = await openBothSides(openApp, chat)

  await getButton(hirerPage, "More options").click()
  await getButton(hirerPage, "Leave a review").click()
  await expect(getText(hirerPage, "Reviews open once the job is marked finished.")).toBeVisible()
  await expect(getButton(hirerPage, "Submit review")).toBeDisabled()

  await getButton(freelancerPage, "Mark finished").click()
  await getButton(freelancerPage, "Yes, it's finished").click()
  await hirerPage.getByRole("radio", { name: "5 stars" }).click()
  await hirerPage.getByRole("textbox", { name: "Comment" }).fill("Fast and careful")
  await getButton(hirerPage, "Submit review").click()
  await getButton(hirerPage, "Done").click()

  await getButton(hirerPage, "Your review").click()
  await expect(getText(hirerPage, "Fast and careful")).toBeVisible()
  await expect(getButton(hirerPage, "Submit review")).toHaveCount(0)
})

test("a long chat loads its history on scroll and jumps back to the latest", async ({
  server,
  openApp,
}) => {
  const chat = await startChat(server)
  for (const index of range(1, 71)) await sendText(server, chat, chat.hirer, `Line ${index}.`)
  const page = await openApp(chat.freelancer, `/chats/${chat.id}`)
  const list = page.getByTestId("message-list")
  await expect(list.getByText("Line 70.")).toBeInViewport()

  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, -1000))
    await expect(list.getByText("Line 1.")).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [100] })

  await sendText(server, chat, chat.hirer, "One more thing")
  await getButton(page, "Jump to the latest message").click()
  await expect(list.getByText("One more thing")).toBeInViewport()
})

test.describe("without a connection", () => {
  test.use({ expectedProblem: /ERR_INTERNET_DISCONNECTED/ })

  test("a chat stays readable, keeps unsent text and catches up afterwards", async ({
    server,
    openApp,
  }) => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "Are you free?")
    const page = await openApp(chat.freelancer, "/chats")
    await page.getByRole("button", { name: "1 unread message" }).click()
    const list = page.getByTestId("message-list")
    const composer = page.getByRole("textbox", { name: "Write a message" })
    await expect(list.getByText("Are you free?")).toBeVisible()
    await composer.fill("From Monday")

    await restartOffline(page)
    await expect(list.getByText("Are you free?")).toBeVisible()
    await getButton(page, "Send").click()
    await expect(getText(page, "That didn't send")).toBeVisible()
    await expect(composer).toHaveValue("From Monday")

    await sendText(server, chat, chat.hirer, "It is for a café")
    await page.context().setOffline(false)
    await expect(list.getByText("It is for a café")).toBeVisible()
    await getButton(page, "Send").click()
    await expect(list.getByRole("img", { name: "Sent", exact: true })).toBeVisible()
    await expect(composer).toHaveValue("")
  })
})

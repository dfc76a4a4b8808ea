import { load } from "cheerio"
import { beforeEach, describe, expect, it } from "vitest"
import { addJob } from "../../../../../test/server/addJob.ts"
import {
  getLatestDigest,
  listMail,
  moveToCairoTime,
  resetDigestState,
  sendDigests,
  signUpFollower,
} from "../../../../../test/server/digests.ts"
import { setUpTestServer } from "../../../../../test/server/testServer.ts"
import { mailDigestTask } from "./mailDigestTask.ts"

const server = setUpTestServer()
beforeEach(() => resetDigestState(server))

const receiveMail = async ({ account = {}, job = {} } = {}) => {
  const user = await signUpFollower(server, "accountant", account)
  await addJob(server, job)
  await sendDigests(server)
  return { user, mail: listMail(server, user)[0] }
}

describe("the digest mail", () => {
  const PAY = { budgetMin: 8000, budgetMax: 10_000, currency: "EGP", payPeriod: "month" }

  it.each([
    ["en", "Accountant\nDelta Foods · Cairo · EGP 8,000–10,000 a month"],
    ["ar", "Accountant\nDelta Foods · القاهرة · 8,000–10,000 ج.م في الشهر"],
  ])("lists each job in the account's language (%s)", async (lang, expectedText) => {
    const { mail } = await receiveMail({ account: { lang }, job: PAY })

    expect(mail.text).toContain(expectedText)
  })

  it("is laid out right to left in Arabic", async () => {
    const { mail } = await receiveMail({ account: { lang: "ar" } })

    expect(load(mail.html)("table").attr("dir")).toBe("rtl")
  })

  it("shows markup in a job's title as text", async () => {
    const title = 'Accountant <b>"A&B"</b>'
    const { mail } = await receiveMail({ job: { title } })

    expect(load(mail.html)("a").first().text()).toBe(title)
  })

  it("links to a page that opens the digest in the app", async () => {
    const { user, mail } = await receiveMail()

    const page = await fetch(load(mail.html)("a:contains('Open today')").attr("href"))

    const { id } = await getLatestDigest(user)
    expect(load(await page.text())("a").attr("href")).toBe(`sekka://digests/${id}`)
  })

  it("is not sent as a text message to an account that has only a mobile", async () => {
    const { mail } = await receiveMail({ account: { identifier: "+201012345678" } })

    expect(mail).toBeUndefined()
  })

  it("goes to an address that was added to such an account", async () => {
    const user = await signUpFollower(server, "accountant", { identifier: "+201112345678" })
    const identifier = "added@example.com"
    await user.call("requestSignInCode", { body: { identifier } })
    await user.call("addIdentity", {
      body: { identifier, code: server.inbox.list(identifier)[0].code },
    })
    await addJob(server)

    await sendDigests(server)

    expect(listMail(server, { identifier })).toHaveLength(1)
  })
})

describe("a retried mail task", () => {
  const retryTask = async (user) => {
    const { id } = await getLatestDigest(user)
    await mailDigestTask.run(server.context, { digestId: id, userId: user.id })
  }

  it("reuses the Message-ID", async () => {
    const { user, mail } = await receiveMail()

    await retryTask(user)

    const messageId = mail.headers["Message-ID"]
    expect(listMail(server, user).map(({ headers }) => headers["Message-ID"])).toEqual([
      messageId,
      messageId,
    ])
  })

  it.each([
    ["in the quiet hours", () => moveToCairoTime(server, "22:00")],
    ["on the next day", () => moveToCairoTime(server, "09:00", 1)],
    [
      "after the digest is turned off",
      (user) => user.call("updateMe", { body: { digest_on: false } }),
    ],
  ])("sends nothing %s", async (_case, arrange) => {
    const { user } = await receiveMail()
    await arrange(user)

    await retryTask(user)

    expect(listMail(server, user)).toHaveLength(1)
  })
})

describe("unsubscribing", () => {
  const getUnsubscribeUrl = (mail) => mail.headers["List-Unsubscribe"].slice(1, -1)
  const postOneClick = (url, mail) =>
    fetch(url, { method: "POST", body: new URLSearchParams(mail.headers["List-Unsubscribe-Post"]) })

  it("turns off the digest, and only the digest, on a one-click POST", async () => {
    const { user, mail } = await receiveMail({ account: { checkins_consent: true } })

    await postOneClick(getUnsubscribeUrl(mail), mail)

    expect(await user.call("getMe")).toMatchObject({ digest_on: false, checkins_consent: true })
  })

  it("only asks on a GET", async () => {
    const { user, mail } = await receiveMail()

    const page = await fetch(getUnsubscribeUrl(mail))

    expect(load(await page.text())("form[method=post] button").text()).toBe("Unsubscribe")
    expect((await user.call("getMe")).digest_on).toBe(true)
  })

  it("refuses a link whose user id was changed", async () => {
    const { user, mail } = await receiveMail()
    const other = await server.signUp({ digest_on: true })

    const response = await postOneClick(getUnsubscribeUrl(mail).replace(user.id, other.id), mail)

    expect(response.status).toBe(404)
    expect((await other.call("getMe")).digest_on).toBe(true)
  })

  it("explains a truncated link", async () => {
    const { mail } = await receiveMail()

    const page = await fetch(getUnsubscribeUrl(mail).slice(0, -10))

    expect(load(await page.text())("h1").text()).toBe("This link doesn't work")
  })
})

import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { sessions, signInCodes } from "./tables.ts"

const server = setUpTestServer({
  hasRateLimits: true,
  settings: {
    rateLimits: {
      codesPerIdentifier: { count: 3, windowSeconds: 86_400 },
      smsOverall: { count: 2, windowSeconds: 86_400 },
    },
  },
})

const askForCode = (identifier) =>
  server.visitor.request("requestSignInCode", { body: { identifier } })

const receiveCode = async (identifier = `${randomUUID()}@example.com`) => {
  await askForCode(identifier).expect(200)
  return { identifier, code: server.inbox.list()[0].code }
}

const submitCode = (body) =>
  server.visitor.request("createSession", {
    body: { birth_date: "1998-04-12", lang: "en", ...body },
  })

const toWrongCode = (code) => (code === "000000" ? "111111" : "000000")

describe("sign-in codes", () => {
  it("creates an account with notifications off until consent is given", async () => {
    const { body } = await submitCode(await receiveCode()).expect(200)
    expect(body.user).toMatchObject({
      checkins_consent: false,
      digest_on: false,
      role_flags: ["seeker"],
    })
  })

  it("reaches one account from any spelling of a mobile number", async () => {
    const first = await submitCode(await receiveCode("٠١٠ ١٢٣٤ ٥٦٧٨"))
    const second = await submitCode(await receiveCode("+20 101-234-5678"))
    expect(second.body.user).toMatchObject({
      id: first.body.user.id,
      identifiers: ["+201012345678"],
    })
  })

  it("accepts a code once, even when requests race", async () => {
    const verification = await receiveCode()
    const responses = await Promise.all([1, 2, 3, 4].map(() => submitCode(verification)))
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422])
  })

  it("refuses a code after ten minutes", async () => {
    const verification = await receiveCode()
    server.clock.advance({ minutes: 10 })
    expect((await submitCode(verification)).body.error.code).toBe("code_expired")
  })

  it.each([
    [4, 200],
    [5, 422],
  ])("after %i wrong tries answers the right code with %i", async (wrongCount, expectedStatus) => {
    const { identifier, code } = await receiveCode()
    await Promise.all(
      Array.from({ length: wrongCount }, () => submitCode({ identifier, code: toWrongCode(code) })),
    )
    expect((await submitCode({ identifier, code })).status).toBe(expectedStatus)
  })

  it("stores neither the code, its recipient nor the token", async () => {
    const { body } = await submitCode(await receiveCode())
    const { identifier, code } = await receiveCode()
    const { db } = server.context
    const stored = JSON.stringify([
      await db.select().from(signInCodes),
      await db.select().from(sessions),
    ])
    for (const secret of [`"${code}"`, identifier, body.token]) expect(stored).not.toContain(secret)
  })

  it("answers a member and a stranger alike", async () => {
    const member = await server.signUp()
    const [known, unknown] = await Promise.all([
      askForCode(member.identifier),
      askForCode("nobody@example.com"),
    ])
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body])
  })
})

describe("limits on sending codes", () => {
  it("refuses a resend until the timer ends", async () => {
    const { identifier } = await receiveCode()
    expect((await askForCode(identifier)).status).toBe(429)
    server.clock.advance({ seconds: 60 })
    expect((await askForCode(identifier)).status).toBe(200)
  })

  it("caps codes per identifier and keeps the last one usable", async () => {
    let verification
    for (let count = 0; count < 3; count++) {
      verification = await receiveCode("capped@example.com")
      server.clock.advance({ seconds: 60 })
    }
    expect((await askForCode("capped@example.com")).status).toBe(429)
    expect((await submitCode(verification)).status).toBe(200)
  })

  it("points to e-mail once the SMS budget is spent", async () => {
    server.clock.advance({ days: 1 })
    await receiveCode("01100000001")
    await receiveCode("01100000002")
    expect((await askForCode("01100000003")).body.error.code).toBe("sms_unavailable")
  })
})

describe("the age rule", () => {
  it("refuses a 17-year-old in their language", async () => {
    const { body } = await submitCode({
      ...(await receiveCode()),
      birth_date: "2010-01-01",
      lang: "ar",
    })
    expect(body.error).toMatchObject({ code: "underage", message: "سِكّة للي عندهم 18 سنة أو أكتر" })
  })

  it("admits someone whose birthday has begun in Cairo but not in UTC", async () => {
    server.clock.moveTo("2027-02-28T22:30:00Z")
    expect((await submitCode({ ...(await receiveCode()), birth_date: "2009-03-01" })).status).toBe(
      200,
    )
  })

  it("keeps the code usable while it asks a new account for a birth date", async () => {
    const verification = await receiveCode()
    expect((await submitCode({ ...verification, birth_date: undefined })).body.error.code).toBe(
      "birth_date_required",
    )
    expect((await submitCode(verification)).status).toBe(200)
  })
})

import { describe, expect, it } from "vitest"
import { freelancersFeature } from "#features/freelancers/feature.ts"
import { findProfile } from "#features/freelancers/profiles.ts"
import { agreeDeal, finishDeal, startChat } from "../../../../test/server/conversations.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { setReviewHidden } from "./reviews.ts"

const server = setUpTestServer()

const startFinishedChat = async (users = {}) => {
  const chat = await startChat(server, users)
  await finishDeal(chat)
  return chat
}

const review = (author, { params }, fields = {}) =>
  author.request("createReview", {
    params,
    body: { stars: 5, comment: "Fast and careful", ...fields },
  })

const getProfile = ({ hirer, freelancer }) =>
  hirer.call("getFreelancer", { params: { user_id: freelancer.id } })

const listReviews = async (viewer, subject, role = "freelancer") =>
  (await viewer.call("listReviews", { params: { id: subject.id }, query: { role } })).items

describe("writing", () => {
  it("is refused until the deal is finished", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    expect((await review(chat.hirer, chat)).body.error.code).toBe("deal_not_finished")
  })

  it("accepts one of two simultaneous reviews by the same author", async () => {
    const chat = await startFinishedChat()
    const responses = await Promise.all([review(chat.hirer, chat), review(chat.hirer, chat)])
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409])
  })

  it("is refused to someone who took no part", async () => {
    expect((await review(await server.signUp(), await startFinishedChat())).status).toBe(404)
  })

  it.each([
    ["stars", 6],
    ["stars", 4.5],
    ["comment", "a".repeat(301)],
    ["comment", "Great, call her on 01012345678"],
  ])("refuses invalid %s (%#)", async (field, value) => {
    const chat = await startFinishedChat()
    const { body } = await review(chat.hirer, chat, { [field]: value })
    expect(Object.keys(body.error.fields)).toEqual([field])
  })

  it("works across a block, with the author unnamed to the blocker", async () => {
    const chat = await startFinishedChat()
    await chat.freelancer.call("blockUser", { body: { user_id: chat.hirer.id } })
    await review(chat.hirer, chat, { stars: 1 })
    expect(await listReviews(chat.freelancer, chat.freelancer)).toMatchObject([
      { stars: 1, author: null },
    ])
  })
})

describe("ratings", () => {
  it("are exact after simultaneous reviews", async () => {
    const first = await startFinishedChat()
    const { freelancer } = first
    const chats = [
      first,
      await startFinishedChat({ freelancer }),
      await startFinishedChat({ freelancer }),
    ]
    await Promise.all(
      chats.map((chat, index) => review(chat.hirer, chat, { stars: [5, 5, 3][index] })),
    )

    const expected = { rating_avg: 13 / 3, review_count: 3 }
    expect(await getProfile(first)).toMatchObject(expected)
    expect(await first.hirer.call("getReputation", { params: { id: freelancer.id } })).toEqual({
      ...expected,
      star_counts: [0, 0, 1, 0, 2],
      finished_count: 3,
    })
  })

  it("leave out a review while it is hidden", async () => {
    const chat = await startFinishedChat()
    const { body } = await review(chat.hirer, chat)
    await setReviewHidden(server.context, body.id, true)
    expect(await getProfile(chat)).toMatchObject({ rating_avg: null, review_count: 0 })
    expect(await listReviews(chat.hirer, chat.freelancer)).toEqual([])

    await setReviewHidden(server.context, body.id, false)
    expect(await getProfile(chat)).toMatchObject({ rating_avg: 5, review_count: 1 })
  })

  it("keep reviews earned as a hirer apart", async () => {
    const chat = await startFinishedChat()
    await review(chat.freelancer, chat, { stars: 2 })
    expect(await listReviews(chat.freelancer, chat.hirer, "hirer")).toMatchObject([{ stars: 2 }])
    expect(await chat.hirer.call("getOwnProfile")).toMatchObject({ review_count: 0 })
  })

  it.each(["listReviews", "getReputation"])(
    "are hidden from a blocked viewer by %s",
    async (endpointName) => {
      const { hirer, freelancer } = await startChat(server)
      await freelancer.call("blockUser", { body: { user_id: hirer.id } })
      expect((await hirer.request(endpointName, { params: { id: freelancer.id } })).status).toBe(
        404,
      )
    },
  )
})

it("does not recreate the profile of an erased freelancer who is reviewed", async () => {
  const chat = await startChat(server)
  await finishDeal(chat)
  await freelancersFeature.erasePersonalData(server.context, chat.freelancer.id)

  await chat.hirer.call("createReview", { params: chat.params, body: { stars: 5 } })

  expect(await findProfile(server.context, chat.freelancer.id)).toBeUndefined()
})

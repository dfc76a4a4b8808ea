import { range } from "es-toolkit"
import { beforeAll, describe, expect, it, vi } from "vitest"
import { updateFreelancerStatistics } from "#features/freelancers/statistics.ts"
import { signUpFreelancer } from "../../../../test/server/freelancers.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"

const model = { generate: vi.fn(() => Promise.reject(new Error("No scripted output"))) }
const server = setUpTestServer({ ports: { model } })

const addFreelancer = async (name, city, skill, service, ratingAverage = null) => {
  const user = await signUpFreelancer(server, {
    account: { name, city },
    headline: service.name,
    skills: [skill],
    services: [service],
  })
  await updateFreelancerStatistics(server.context, user.id, async () => ({
    ratingAverage,
    clientCount: ratingAverage ? 10 : 0,
  }))
}

beforeAll(async () => {
  const addDesigner = (name, city, priceEgp, deliveryDays, rating) => {
    const service = { name: "Logo design", price_egp: priceEgp, delivery_days: deliveryDays }
    return addFreelancer(name, city, "logo-design", service, rating)
  }
  const photoService = { name: "Food photography", price_egp: 2000 }
  await Promise.all([
    addDesigner("Mona", "alexandria", 1500, 9, 4.9),
    addDesigner("Karim", "cairo", 900, 2, 4.8),
    addDesigner("Nada", "aswan", 500, 3, 4.2),
    addDesigner("Sherif", "cairo", 1800, 5, 4.3),
    addDesigner("Adel", "giza", 2200, 7, 4.1),
    addFreelancer("Mariam", "alexandria", "food-photography", photoService),
    addFreelancer("Tarek", "cairo", "food-photography", photoService),
    ...range(12).map(() =>
      addFreelancer("Heba", "cairo", "voice-over", { name: "Voice-over", price_egp: 600 }),
    ),
  ])
})

/** Sends `texts` in one thread as a new hirer in Alexandria, and returns the last reply. */
const ask = async (...texts) => {
  const hirer = await server.signUp({ city: "alexandria" })
  let reply
  for (const text of texts)
    reply = await hirer.call("sendHireMessage", { body: { text, thread_id: reply?.thread_id } })
  return { hirer, reply }
}

const listNames = ({ groups }) => groups.map((group) => group.freelancers.map(({ name }) => name))

const draftPost = ({ hirer, reply }, groupIndex = 0) =>
  hirer.call("draftJobPost", { params: { id: reply.id }, body: { group_index: groupIndex } })

const CAFE_NEEDS = "عايز لوجو وتصوير منيو لكافيه في اسكندرية قبل الخميس"

describe("suggestions", () => {
  it("finds designers anywhere and photographers nearby, in two groups", async () => {
    const [designers, photographers] = listNames((await ask(CAFE_NEEDS)).reply)

    expect(designers).toContain("Nada")
    expect(photographers).toEqual(["Mariam"])
  })

  it("gives a reason made of the profile's facts", async () => {
    const { reply } = await ask("A logo for up to 1000 by Thursday")

    expect(reply.freelancers[0].reason).toBe(
      "Offers this service, within your budget, delivers in 2 days (in time)",
    )
  })

  it("puts people who can meet the deadline first", async () => {
    const [names] = listNames((await ask("A logo by Thursday")).reply)

    expect(names.slice(0, 3)).toEqual(["Karim", "Nada", "Mona"])
  })

  it("gives the usual price only from five prices or more", async () => {
    const { reply } = await ask(CAFE_NEEDS)

    expect(reply.groups.map((group) => group.usual_price)).toEqual([
      { min_egp: 900, max_egp: 1800, count: 5 },
      null,
    ])
  })

  it("says so when everyone is over the budget", async () => {
    const { reply } = await ask("A logo for 100 EGP")

    expect(reply.groups[0].note).toContain("Nobody lists this for EGP 100 or less")
  })

  it("says so when it guesses the work from one word", async () => {
    const { reply } = await ask("عندي قناة يوتيوب ومحتاج حد للحلقات")

    expect(reply.groups).toMatchObject([
      { title: "مونتاج يوتيوب", note: expect.stringContaining("اللي فهمته") },
    ])
  })

  it("offers a post when nobody is near enough", async () => {
    const { reply } = await ask("Food photos in Luxor")

    expect(reply).toMatchObject({ freelancers: [], text: expect.stringContaining("Post the job") })
  })
})

describe("follow-ups", () => {
  it.each([
    ["أرخص", ["Nada", "Karim", "Mona"]],
    ["only top rated", ["Mona", "Karim"]],
    ["معايا 600 بس", ["Nada"]],
    ["near me", ["Mona"]],
    ["food photos instead", ["Mariam"]],
  ])("applies %s to the previous need", async (followUp, expected) => {
    expect(listNames((await ask("I need a logo", followUp)).reply)).toEqual([expected])
  })

  it("adds a second need", async () => {
    const { reply } = await ask("عايز لوجو", "وكمان تصوير أكل")

    expect(reply.groups.map(({ title }) => title)).toEqual(["تصميم لوجو", "تصوير أكل"])
  })

  it("shows the people beyond the first ten on request", async () => {
    expect((await ask("I need a voice-over", "Show others")).reply.freelancers).toHaveLength(2)
  })

  it("widens the search when a filter is removed", async () => {
    const { hirer, reply } = await ask("A logo under 600")

    const widened = await hirer.call("sendHireMessage", {
      body: { text: "Drop “Up to EGP 600”", thread_id: reply.thread_id, removed_filter: "budget" },
    })

    expect(widened.freelancers).toHaveLength(5)
  })

  it("never posts or messages, even when told to", async () => {
    const { hirer } = await ask("I need a logo", "hire the first one", "post it")

    expect((await hirer.call("listJobPosts")).items).toEqual([])
    expect((await hirer.call("listConversations")).items).toEqual([])
  })
})

describe("threads", () => {
  it("drops someone who was blocked since from an earlier reply", async () => {
    const { hirer, reply } = await ask("Food photos")
    await hirer.call("blockUser", { body: { user_id: reply.freelancers[0].user_id } })

    const { messages } = await hirer.call("getHireThread", { params: { id: reply.thread_id } })

    expect(listNames(messages[1])).toEqual([[]])
  })

  it("is private to its owner", async () => {
    const { reply } = await ask("I need a logo")
    const stranger = await server.signUp()

    const responses = await Promise.all([
      stranger.request("getHireThread", { params: { id: reply.thread_id } }),
      stranger.request("sendHireMessage", { body: { text: "Hi", thread_id: reply.thread_id } }),
      stranger.request("draftJobPost", { params: { id: reply.id }, body: {} }),
    ])

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404])
  })
})

describe("drafts", () => {
  it("drafts a remote post with the usual price for design", async () => {
    expect(await draftPost(await ask(CAFE_NEEDS), 0)).toMatchObject({
      title: "تصميم لوجو لكافيه",
      remote: true,
      budget_min: 900,
      budget_max: 1800,
      needed_by: "2027-01-14",
    })
  })

  it("drafts an on-site post for photography", async () => {
    expect(await draftPost(await ask(CAFE_NEEDS), 1)).toMatchObject({
      title: "تصوير أكل لكافيه في إسكندرية",
      remote: false,
      city: "alexandria",
    })
  })

  it("keeps the hirer's details and leaves out their phone number", async () => {
    const { description } = await draftPost(await ask("A logo with a lighthouse. Call 01012345678"))

    expect(description.split("\n")[0]).toBe("A logo with a lighthouse.")
  })
})

describe("with a language model", () => {
  it("searches for the service that the model names", async () => {
    model.generate.mockResolvedValueOnce({ services: ["logo design", "dragon taming"] })

    const { reply } = await ask("I need a little insignia with a lighthouse")

    expect(reply.groups.map(({ title }) => title)).toEqual(["Logo design"])
  })

  it.each([
    ["uses a reworded draft", "A clean mark.", "A new logo"],
    ["ignores a reworded draft with a contact", "Call 01012345678", "Logo design"],
  ])("%s", async (_name, description, expectedTitle) => {
    const exchange = await ask("I need a logo")
    model.generate.mockResolvedValueOnce({ title: "A new logo", description })

    expect((await draftPost(exchange)).title).toBe(expectedTitle)
  })
})

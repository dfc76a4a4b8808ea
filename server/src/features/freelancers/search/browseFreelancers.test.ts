import { range } from "es-toolkit"
import { beforeAll, beforeEach, describe, expect, test } from "vitest"
import { addSample, signUpFreelancer } from "../../../../../test/server/freelancers.ts"
import { setUpTestServer } from "../../../../../test/server/testServer.ts"
import { updateFreelancerStatistics } from "../statistics.ts"
import { freelancerProfiles, freelancerTerms } from "../tables.ts"
import { reindexStaleProfiles } from "./indexProfile.ts"

const PLUMBER = { headline: "سباك", skills: ["plumber"] }

const server = setUpTestServer()
let hirer

beforeAll(async () => {
  hirer = await server.signUp()
})

beforeEach(async () => {
  await server.context.db.delete(freelancerProfiles)
})

const addFreelancer = async (
  name,
  { city = "cairo", rating, clientCount = 10, reviewCount = clientCount, ...profile } = {},
) => {
  const user = await signUpFreelancer(server, { account: { name, city }, ...profile })
  if (rating)
    await updateFreelancerStatistics(server.context, user.id, async () => ({
      ratingAverage: rating,
      clientCount,
      reviewCount,
    }))
  return user
}

const browse = (query) => hirer.call("browseFreelancers", { query })
const findNames = async (query) => (await browse(query)).items.map((item) => item.name)

describe("text", () => {
  test.each(["logo designer", "مصمم لوجو", "3ayez mosamem logo", "لوجو لمحل حلويات"])(
    "%s finds an Arabic profile that sells logos",
    async (q) => {
      await addFreelancer("Karim", {
        headline: "رسام",
        skills: ["illustrator"],
        services: [{ name: "تصميم شعار", price_egp: 900 }],
      })
      await addFreelancer("Sayed", PLUMBER)
      expect(await findNames({ q })).toEqual(["Karim"])
    },
  )

  test.each([
    ["Mona Adel", "منى عادل"],
    ["كريم النجار", "Karim El Naggar"],
    ["علي", "Aly Samir"],
  ])("%s finds %s by name", async (q, name) => {
    await addFreelancer(name)
    await addFreelancer("Hassan", { headline: "نجار", skills: ["carpenter"] })
    expect(await findNames({ q })).toEqual([name])
  })

  test("a given name wins over the work that it resembles", async () => {
    await addFreelancer("طارق حجازي")
    await addFreelancer("Dina", { skills: ["translator", "turkish"] })
    expect(await findNames({ q: "Tarek" })).toEqual(["طارق حجازي"])
  })

  test("work in Franco wins over a family name", async () => {
    await addFreelancer("Karim El Naggar")
    await addFreelancer("Hassan", { headline: "نجار", skills: ["carpenter"] })
    expect(await findNames({ q: "naggar" })).toEqual(["Hassan"])
  })

  test("a word outside the vocabulary matches services", async () => {
    await addFreelancer("Rawya", { services: [{ name: "Khayamiya cushions", price_egp: 400 }] })
    await addFreelancer("Mona")
    expect(await findNames({ q: "khayamiya" })).toEqual(["Rawya"])
  })

  test("a half-typed word finds the work", async () => {
    await addFreelancer("Tarek", { headline: "مصور", skills: ["photographer"] })
    expect(await findNames({ q: "photogr" })).toEqual(["Tarek"])
  })

  test("nonsense finds nobody", async () => {
    await addFreelancer("Mona")
    expect(await findNames({ q: "zzqqxx" })).toEqual([])
  })

  test("a typed place filters, and can be removed from the text", async () => {
    await addFreelancer("Ibrahim", { ...PLUMBER, city: "alexandria" })
    await addFreelancer("Sayed", PLUMBER)
    expect(await browse({ q: "سباك اسكندرية" })).toMatchObject({
      items: [{ name: "Ibrahim" }],
      recognized: [{ id: "plumber" }, { id: "alexandria", remaining_text: "سباك" }],
    })
  })
})

describe("cards and filters", () => {
  test("a card leads with the sample that shows the work", async () => {
    const mona = await addFreelancer("Mona", { skills: ["logo-design", "menu-design"] })
    await addSample(mona, { caption: "Logo for a café" })
    await addSample(mona, { caption: "تصميم منيو" })
    const { items } = await browse({ skill: "menu-design" })
    expect(items[0].portfolio.map(({ caption }) => caption)).toEqual([
      "تصميم منيو",
      "Logo for a café",
    ])
  })

  test("the price filter reads the matching service before the rate", async () => {
    await addFreelancer("Mona", {
      rate_egp: 1500,
      services: [{ name: "Menu design", price_egp: 800 }],
    })
    await addFreelancer("Karim", { rate_egp: 1500, skills: ["menu-design"] })
    expect((await browse({ skill: "menu-design", max_price: 1000 })).items).toMatchObject([
      { name: "Mona", matching_service: { price_egp: 800 } },
    ])
  })

  test("a card prices the very service asked for, not a cheaper kind of it", async () => {
    const services = [
      { name: "Landing page", price_egp: 1800 },
      { name: "Website", price_egp: 5000 },
    ]
    await addFreelancer("Mahmoud", { skills: ["website"], services })
    expect((await browse({ skill: "website" })).items[0].matching_service.price_egp).toBe(5000)
  })

  test("the rating filter compares the rating as shown", async () => {
    await addFreelancer("Shown as 4.5", { rating: 4.46 })
    await addFreelancer("Shown as 4.4", { rating: 4.44 })
    await addFreelancer("Unrated")
    expect(await findNames({ min_rating: 4.5 })).toEqual(["Shown as 4.5"])
  })

  test("an empty governorate offers its neighbors and remote workers", async () => {
    await addFreelancer("Neighbor", { city: "giza" })
    await addFreelancer("Distant", { city: "aswan" })
    const query = { skill: "logo-design", city: "cairo" }
    expect(await browse(query)).toMatchObject({ items: [], alternatives: { nearby: 1, remote: 2 } })
    expect(await findNames({ ...query, area: "nearby" })).toEqual(["Neighbor"])
  })

  test("work that needs a visit is not offered remotely", async () => {
    await addFreelancer("Distant", { ...PLUMBER, city: "aswan" })
    expect((await browse({ q: "plumber in Cairo" })).alternatives).toEqual({
      city: "cairo",
      nearby: 0,
      remote: 0,
    })
  })
})

describe("ranking", () => {
  test("fit comes before rating", async () => {
    await addFreelancer("Generalist", {
      headline: "Graphic designer",
      skills: ["graphic-designer"],
      rating: 5,
    })
    await addFreelancer("Specialist", { rating: 4.2 })
    expect(await findNames({ skill: "logo-design" })).toEqual(["Specialist", "Generalist"])
  })

  test.each(["match", "rating"])(
    "by %s, forty clients at 4.9 beat one client's fifty five-star reviews",
    async (sort) => {
      await addFreelancer("One client", { rating: 5, clientCount: 1, reviewCount: 50 })
      await addFreelancer("Forty clients", { rating: 4.9, clientCount: 40 })
      expect(await findNames({ sort })).toEqual(["Forty clients", "One client"])
    },
  )

  test("a fitting newcomer is third, however many are rated higher", async () => {
    await Promise.all(range(5).map(() => addFreelancer("Rated", { rating: 5 })))
    await addFreelancer("Newcomer")
    expect((await findNames({ skill: "logo-design" })).indexOf("Newcomer")).toBe(2)
  })

  test("sorting by price starts with the cheapest", async () => {
    await addFreelancer("Expensive", { rate_egp: 900, rating: 5 })
    await addFreelancer("Cheap", { rate_egp: 200 })
    expect(await findNames({ sort: "price" })).toEqual(["Cheap", "Expensive"])
  })

  test("paging through ties lists everyone exactly once in every order", async () => {
    const freelancers = await Promise.all(
      range(45).map((index) =>
        addFreelancer("Designer", {
          rating: [undefined, 3.2, 4.8][index % 3],
          rate_egp: 100 + (index % 2),
          skills: [index % 4 ? "logo-design" : "graphic-designer"],
        }),
      ),
    )
    for (const sort of ["match", "rating", "price"]) {
      const listedIds = []
      let cursor
      do {
        const page = await browse({ skill: "logo-design", sort, cursor })
        listedIds.push(...page.items.map((item) => item.user_id))
        cursor = page.next_cursor
      } while (cursor)
      expect(listedIds.toSorted()).toEqual(freelancers.map(({ id }) => id).toSorted())
    }
  })
})

describe("the index", () => {
  test("follows a change of name and governorate", async () => {
    const user = await addFreelancer("Mona")
    await user.call("updateMe", { body: { name: "Farida", city: "aswan" } })
    expect(await findNames({ q: "فريدة", city: "aswan" })).toEqual(["Farida"])
  })

  test("is rebuilt after the vocabulary changes", async () => {
    await addFreelancer("Mona")
    await server.context.db.delete(freelancerTerms)
    await server.context.db.update(freelancerProfiles).set({ indexVersion: "outdated" })
    await reindexStaleProfiles(server.context)
    expect(await findNames({ skill: "logo-design" })).toEqual(["Mona"])
  })
})

import { jobPostInputSchema } from "@sekka/contract"
import { beforeAll, describe, expect, it } from "vitest"
import { seedTestUsers } from "../../dev/server/seed/sampleAccounts.ts"
import { seedFreelancers } from "../../dev/server/seed/seedFreelancers.ts"
import { setUpTestServer } from "./testServer.ts"

const SEED_TIMEOUT_MS = 120_000

/** Each need, with the sample freelancers who fit it. The hirer lives in Cairo. */
const NEEDS = [
  ["عايز لوجو لكافيه في حدود ١٠٠٠ جنيه", ["Karim Nabil", "ندى السيد"]],
  ["عندي مطعم في اسكندرية وعايز حد يصور الأكل", ["مريم الشاذلي"]],
  ["أنا دكتور أسنان ومحتاج موقع للعيادة", ["محمود سعد", "محمد عبد العال"]],
  ["التكييف مش بيسقع، عايز حد يجي يشوفه في المعادي", ["أشرف حلمي"]],
  ["محتاجة حد يفصلي فستان سواريه في طنطا", ["سمر البنا"]],
  ["ابني ضعيف في الانجليزي وعايزة حد يديله دروس", ["Reem Anwar"]],
  ["عايز اسجل علامة تجارية", ["نهى المصري"]],
  ["me7tag mosawer le fara7y fel mansoura", ["أحمد الجمل"]],
  ["3ayez sabak fel haram, el 7anafeya betna2at", ["سيد رجب"]],
  ["3ayza 7ad yemsek el page beta3t el brand", ["رنا حمدي"]],
  ["7ad ye3melly montage le reels b 300", ["مينا جرجس"]],
  ["3ayez mo7aseb ye3mel el e2rar el dareeby", ["هشام قنديل"]],
  ["3ayza torta le 3eed milad fe eskendereya", ["Sara Naguib"]],
  ["Someone to take photos of my products", ["Tarek Hegazy"]],
  ["I need an app like Talabat for my restaurant", ["Youssef Kamel"]],
  ["translate my birth certificate into English", ["Dina Wahba"]],
  ["The lights in my living room keep flickering, I'm in Heliopolis", ["وليد فتحي"]],
  ["need my CV rewritten asap", ["آية محمود"]],
  ["I'd like to sell my candles online", ["Nourhan Ezzat"]],
  ["Who can make a pitch deck for investors by Thursday?", ["Sherif Lotfy"]],
]

const server = setUpTestServer()
let hirer

beforeAll(async () => {
  await seedFreelancers(server.context, await seedTestUsers(server.context))
  hirer = await server.signUp({ city: "cairo" })
}, SEED_TIMEOUT_MS)

describe.each(NEEDS)("%s", (text, fittingNames) => {
  let reply

  beforeAll(async () => {
    reply = await hirer.call("sendHireMessage", { body: { text } })
  })

  it("puts a fitting freelancer in the top three", () => {
    const topNames = reply.groups[0].freelancers.slice(0, 3).map(({ name }) => name)

    expect(topNames).toContainEqual(expect.toBeOneOf(fittingNames))
  })

  it("drafts a post that can be published unchanged", async () => {
    const draft = await hirer.call("draftJobPost", { params: { id: reply.id }, body: {} })

    expect(jobPostInputSchema.safeParse(draft).error).toBeUndefined()
  })
})

it("offers no teacher of another subject for physics", async () => {
  const reply = await hirer.call("sendHireMessage", { body: { text: "physics teacher" } })

  expect(reply.freelancers).toEqual([])
})

import { EMPTY_ABOUT_ME } from "@sekka/contract"
import { describe, expect, it } from "vitest"
import { coachStateSchema } from "../turn.ts"
import { findListPosition } from "./findListPosition.ts"
import { understandMessage } from "./understandMessage.ts"

const understand = (text, state = {}) =>
  understandMessage({
    text,
    user: {},
    aboutMe: EMPTY_ABOUT_ME,
    state: coachStateSchema.parse(state),
  })

describe("a request for work that resembles something else", () => {
  it.each([
    "hi, I want an accountant job",
    "sales job with a good salary",
    "call center job, interview this week",
    "CV writer jobs",
    "production planning engineer",
    "payroll specialist",
    "contract administrator",
    "night shift nurse",
    "bus driver",
    "medical insurance approvals",
    "remote job with a company in Saudi",
    "I have no experience and want to work in HR",
    "what can I apply for with a law degree",
    "which jobs suit me? I studied pharmacy",
    "I'm fed up with telesales, want marketing instead",
    "I applied everywhere with no reply, I need a data entry job",
    "عايز اقدم على شغل سواق",
    "شغل في التجمع الخامس",
    "لسه متخرج من هندسة مدني",
    "محتاجة شغل سكرتارية بمرتب كويس",
    "اترفدت من الشغل ومحتاج شغل سواق",
    "I quit my job last month, looking for something in marketing",
    "I know how to edit videos, any job for that?",
    "CS agent",
    "بعمل بوستات",
    "بعمل انترفيوهات وبفرز سيفيهات",
    "linkedin ads specialist",
    "gap analysis consultant",
    "salam 3alekom 3ayez shoghl cashier",
  ])("is a search: %s", async (text) => {
    expect((await understand(text)).type).toBe("search")
  })
})

describe("questions", () => {
  it.each([
    ["how do I write a CV?", "cv"],
    ["ezay akteb cv", "cv"],
    ["أستعد للانترفيو إزاي؟", "interview"],
    ["how do I negotiate my salary in the interview", "negotiation"],
    ["ايه الورق المطلوب للتعيين؟", "papers"],
    ["طلبوا مني فلوس، ده نصب؟", "scams"],
    ["I have no experience, what should I do?", "no_experience"],
  ])("%s asks for advice on %s", async (text, topic) => {
    expect(await understand(text)).toEqual({ type: "advice", topic })
  })

  it.each([
    ["صباح الخير", "small_talk"],
    ["what should I do next?", "next_steps"],
    ["قدملي انت", "act_for_me"],
    ["عايز اتمرن على انترفيو محاسب", "practice"],
    ["plan the second one", "missing_job"],
    ["what's the weather in Cairo today?", "unknown"],
    ["ازاي اعمل كشري", "unknown"],
    ["عايز اشتغل في السعودية", "small_talk"],
    ["notify me about new accountant jobs", "follow"],
    ["عملت الانترفيو وكان وحش", "outcome"],
    ["start over", "start_search"],
  ])("%s is %s", async (text, type) => {
    expect((await understand(text)).type).toBe(type)
  })
})

describe("common questions", () => {
  it.each([
    ["what should I wear?", "smarter"],
    ["I got laid off last week", "your dues"],
    ["ولو عايز اسيب شغلي اعمل ايه", "notice period"],
    ["ينفع اشتغل وانا لسه ماخلصتش الجيش؟", "military status"],
    ["how much should I charge for a logo?", "your hours"],
    ["مديري بيهيني قدام الناس", "isn't your fault"],
    ["ana khayfa mn el interview", "That's normal"],
  ])("%s gets its own answer", async (text, expected) => {
    expect((await understand(text)).question.answer.en).toContain(expected)
  })

  it.each(["I applied two weeks ago and heard nothing", "should I call them?"])(
    "%s is about following up",
    async (text) => {
      expect(await understand(text)).toEqual({ type: "advice", topic: "no_reply" })
    },
  )
})

it("does not search for the work that someone is leaving", async () => {
  const { query } = await understand("I want to switch from teaching to HR")

  expect(query.concepts).not.toContain("teacher")
})

describe("the answer to a check-in", () => {
  it.each([
    ["it went really well", "went_well"],
    ["not bad actually", "went_well"],
    ["it didn't go well", "went_badly"],
    ["مكانتش حلوة", "went_badly"],
    ["الحمد لله كانت كويسة", "went_well"],
    ["kanet we7sha", "went_badly"],
    ["it went well but they rejected me", "rejected"],
    ["no offer yet", "waiting"],
    ["قالوا هيكلموني", "waiting"],
    ["جالي عرض!", "offered"],
    ["لسه مقدمتش", "not_applied"],
    ["I haven't applied", "not_applied"],
    ["اتأجلت للأسبوع الجاي", "postponed"],
  ])("%s means %s", async (text, outcome) => {
    expect(await understand(text, { pendingQuestion: "job_outcome" })).toEqual({
      type: "outcome",
      outcome,
    })
  })
})

describe("findListPosition", () => {
  it.each([
    ["the third one", 2],
    ["رقم ٤", 3],
    ["أول واحدة", 0],
    ["الأخيرة", -1],
    ["lel awlaneya", 0],
    ["number 10", 9],
    ["قول تاني", undefined],
  ])("reads %s as index %s", (text, index) => {
    expect(findListPosition(text)?.index).toBe(index)
  })
})
